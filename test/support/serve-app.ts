import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import staticFiles from '@fastify/static';
import { expoCommand } from '@frostlane/dev-server/expo';
import Fastify from 'fastify';

const PROJECT = fileURLToPath(new URL('../../dev/browser', import.meta.url));

/** Builds the app for the browser and serves it, unless APP_URL names one that already runs. */
export default async function serveApp() {
  if (process.env.APP_URL) return undefined;
  // This build never ships, and minifying would nearly double its time.
  await promisify(execFile)(...expoCommand(PROJECT, ['export', '--platform', 'web', '--no-minify']));
  const server = Fastify().register(staticFiles, { root: join(PROJECT, 'dist') });
  process.env.APP_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return () => server.close();
}
