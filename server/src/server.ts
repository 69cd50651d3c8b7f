import { setHomeRegion } from '@frostlane/core';
import { openDatabase } from './db/connect';
import { createApi } from './http/api';
import { closeHttpApp, createHttpApp, type HttpOptions } from './http/app';
import { limitSockets } from './http/floods';
import { serveOpenApi } from './http/openapi';
import { createJobRunner, type JobRunner } from './jobs/runner';
import { openPeers } from './realtime/peers';
import { openSockets } from './realtime/sockets';
import type { Services, Surroundings } from './services';
import { subjects } from './subjects';
import { openFleet } from './tracking/fleet';

export interface Server {
  services: Services;
  jobs: JobRunner;
  /** Every route that it serves, such as "GET /orders/:id". */
  routes: string[];
  /** Resolves to the address that it listens on. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

export async function buildServer(surroundings: Surroundings, options: HttpOptions = {}): Promise<Server> {
  const { settings, clock } = surroundings;
  setHomeRegion(settings.PHONE_REGION);

  const app = await createHttpApp(surroundings, options);
  const warn = (error: Error): void => app.log.warn({ err: error }, 'Database connection failed');
  const { db } = await openDatabase(settings.DATABASE_URL, warn);
  const databaseUrl = settings.DATABASE_URL;
  const { sockets, closeSockets } = openSockets(app.server, { db, databaseUrl, clock, onError: warn });
  limitSockets(sockets);
  const peers = await openPeers({ db, settings, log: app.log });
  const basics = { ...surroundings, db, sockets, peers, log: app.log };
  const services: Services = { ...basics, fleet: openFleet(basics) };
  const jobs = createJobRunner(services);

  const routes: string[] = [];
  app.addHook(
    'onRoute',
    ({ method, url }) => void routes.push(...[method].flat().map((each) => `${each} ${url}`)),
  );
  await serveOpenApi(app, settings.PUBLIC_URL);
  const api = createApi(app, services, jobs);
  for (const serve of subjects) serve(api);
  app.addHook('preClose', closeSockets);
  await app.ready();
  await jobs.scheduleRecurring();

  return {
    services,
    jobs,
    routes,
    listen: () => app.listen({ host: settings.HOST, port: settings.PORT }),
    async close() {
      // Waiting pings are stored without waiting for a slow job.
      await Promise.all([jobs.stop(), closeHttpApp(app).then(services.fleet.close)]);
      await peers.close();
      await db.destroy();
    },
  };
}
