import cors from '@fastify/cors';
import { staffCustomerRoutes, staffDriverRoutes } from '@frostlane/core';
import Fastify from 'fastify';
import type { z } from 'zod';
import { type Link, openLink } from '../link';
import { type LocalServer, LOOPBACK_PAGES, type SignedIn } from '../local-server';
import type { Mailbox } from '../mailbox';
import { STAFF_LOGIN, TEST_LOGINS } from '../sample/logins';
import { deskRoutes, type DeskState } from './routes';
import { readBusiness } from './state';

const describeLink = ({ url, state }: Link): DeskState['links']['driver'] => ({
  url,
  connected: state() === 'up',
});

/** The workbench's side of the development server. It takes three ports from `firstPort`, or any three. */
export async function openDesk(
  server: LocalServer,
  mailbox: Mailbox,
  firstPort?: number,
): Promise<{ url: string; close(): Promise<void> }> {
  const port = (offset: number): number => (firstPort ? firstPort + offset : 0);
  const links = {
    customer: await openLink(server.url, port(0)),
    driver: await openLink(server.url, port(1)),
  };
  let staff: SignedIn | undefined;
  const asStaff = async (): Promise<SignedIn> => (staff ??= await server.signInStaff(STAFF_LOGIN));

  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors, { origin: LOOPBACK_PAGES });

  function act<Body>(
    { path, body }: { path: string; body: z.ZodType<Body> },
    run: (body: Body) => Promise<object | void>,
  ): void {
    app.post(path, async (request) => (await run(body.parse(request.body))) ?? {});
  }

  app.get(deskRoutes.state.path, async (): Promise<DeskState> => ({
    ...(await readBusiness(server)),
    officeUrl: `${server.url}/office/?email=${STAFF_LOGIN}`,
    links: { customer: describeLink(links.customer), driver: describeLink(links.driver) },
    logins: Object.values(TEST_LOGINS).map(({ email, title, about, profile }) => ({
      id: email,
      title,
      about,
      phone: profile.role,
    })),
    letters: mailbox.letters.slice(-8).reverse(),
  }));
  act(deskRoutes.signIn, async ({ email }) => ({ token: (await server.signIn(email)).token }));
  act(deskRoutes.connect, async ({ phone, connected }) => links[phone].set(connected ? 'up' : 'cut'));
  act(deskRoutes.approve, async ({ id }) => (await asStaff()).call(staffDriverRoutes.approve, { id }));
  act(deskRoutes.credit, async ({ id }) =>
    (await asStaff()).call(staffCustomerRoutes.credit, {
      id,
      amount: '100.00',
      reference: `Transfer ${Date.now()}`,
    }),
  );

  return {
    url: await app.listen({ host: '127.0.0.1', port: port(2) }),
    async close() {
      Object.values(links).forEach((link) => link.close());
      await app.close();
    },
  };
}
