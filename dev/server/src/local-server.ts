import { authRoutes, type Clock, userRoutes } from '@frostlane/core';
import {
  addStaff,
  buildServer,
  type Geo,
  readSettings,
  type Server,
  settingsSchema,
  smtpMailer,
} from '@frostlane/server';
import { apiClient, type CallApi } from './client';
import type { Mailbox } from './mailbox';

export interface SignedIn {
  id: string;
  email: string;
  token: string;
  call: CallApi;
}

export interface LocalServer extends Server {
  url: string;
  /** Through the real code flow. */
  signIn(email: string): Promise<SignedIn>;
  signInStaff(email: string, role?: 'staff' | 'admin'): Promise<SignedIn>;
}

export interface LocalParts {
  databaseUrl: string;
  mailbox: Mailbox;
  clock: Clock;
  geo: Geo;
  settings?: NodeJS.ProcessEnv;
}

export const LOOPBACK_PAGES = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** For a server on a free port of loopback. */
export const localSettings = (databaseUrl: string, mailbox: Mailbox): NodeJS.ProcessEnv => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: mailbox.smtpUrl,
  MAIL_FROM: 'Frostlane <hello@frostlane.test>',
  PUBLIC_URL: 'http://localhost',
  PORT: '0',
  // Everyone here signs in from loopback, and a script does a week's work in seconds.
  CODES_PER_CLIENT_HOUR: '1000000',
  REQUESTS_PER_USER_MINUTE: '1000000',
});

export async function signInAt(url: string, mailbox: Mailbox, email: string): Promise<SignedIn> {
  await apiClient(url)(authRoutes.start, { email });
  const { token } = await apiClient(url)(authRoutes.verify, { email, code: mailbox.codeFor(email) });
  const call = apiClient(url, token);
  const { id } = await call(userRoutes.me, undefined);
  return { id, email, token, call };
}

/** The real server on real PostgreSQL, with its e-mail and texts going to a mailbox. */
export async function startLocalServer({
  databaseUrl,
  mailbox,
  clock,
  geo,
  ...given
}: LocalParts): Promise<LocalServer> {
  const settings = readSettings(settingsSchema, {
    ...localSettings(databaseUrl, mailbox),
    LOG_LEVEL: 'error',
    ...given.settings,
  });
  const server = await buildServer(
    { settings, clock, geo, mailer: smtpMailer(settings), sms: mailbox.sms },
    { allowedOrigins: [LOOPBACK_PAGES] },
  );
  const url = await server.listen();
  const signIn = (email: string): Promise<SignedIn> => signInAt(url, mailbox, email);

  return {
    ...server,
    url,
    signIn,
    async signInStaff(email, role = 'admin') {
      await addStaff({ db: server.services.db, now: clock.now() }, email, role);
      return signIn(email);
    },
  };
}
