import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expoCommand } from '@frostlane/dev-server';
import { preview } from 'vite';

const PROJECT = fileURLToPath(new URL('../../dev/browser', import.meta.url));

/** Builds the app for the browser and serves it, unless APP_URL names one that already runs. */
export default async function serveApp() {
  if (process.env.APP_URL) return undefined;
  await promisify(execFile)(...expoCommand(PROJECT, ['export', '--platform', 'web']));
  const server = await preview({ root: PROJECT, configFile: false, preview: { host: '127.0.0.1', port: 0 } });
  process.env.APP_URL = server.resolvedUrls.local[0];
  return () => server.close();
}
