import { BUNDLED_REGION, loadRegion, readSettings, settingsSchema, StartupError } from '@frostlane/server';
import { buildWorkspace } from './build';
import { DEV_DATABASE_URL, ensureDevDatabase } from './databases';
import { type LocalServer, startLocalServer } from './local-server';
import { type Mailbox, openMailbox } from './mailbox';
import { addSampleWeek } from './sample/week';

export function explainBusyPort(error: NodeJS.ErrnoException & { port?: number }): never {
  if (error.code !== 'EADDRINUSE') throw error;
  throw new StartupError(
    `Port ${error.port} is in use. Stop what uses it, or set PORT to the first of five free ports.`,
  );
}

/** The server on the development database, with its sample data and its timers running. */
export async function startDevServer(
  host: string = '127.0.0.1',
): Promise<{ server: LocalServer; mailbox: Mailbox; port: number }> {
  await ensureDevDatabase();
  const { PORT } = readSettings(settingsSchema.pick({ PORT: true }), process.env);
  const mailbox = await openMailbox();
  const parts = { databaseUrl: DEV_DATABASE_URL, mailbox, geo: await loadRegion(BUNDLED_REGION) };
  await Promise.all([addSampleWeek(parts), buildWorkspace('office')]);

  const clock = { now: () => new Date() };
  const server = await startLocalServer({
    ...parts,
    clock,
    settings: { HOST: host, PORT: String(PORT) },
  }).catch(explainBusyPort);
  await server.jobs.start();
  return { server, mailbox, port: PORT };
}
