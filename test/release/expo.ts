import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expoCommand } from '@frostlane/dev-server';

const APP = fileURLToPath(new URL('../../app', import.meta.url));

export const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.frostlane.test',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.from-the-build-settings',
  EXPO_NO_DOTENV: '1',
  NODE_ENV: 'production',
};

/** Runs Expo's command line on the release app, and gives what it printed. */
export async function expo(args, settings = {}) {
  const { stdout } = await promisify(execFile)(...expoCommand(APP, args, { ...SETTINGS, ...settings }));
  return stdout;
}
