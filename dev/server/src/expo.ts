import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Expo otherwise calls its own services and downloads its debugger. */
const STAY_LOCAL = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** The arguments of `spawn` or `execFile` that run Expo's command line in a project. */
export function expoCommand(
  project: string,
  args: string[],
  settings: NodeJS.ProcessEnv = {},
): [string, string[], { cwd: string; env: NodeJS.ProcessEnv }] {
  return [
    process.execPath,
    [EXPO_CLI, ...args],
    { cwd: project, env: { ...process.env, ...STAY_LOCAL, ...settings } },
  ];
}

/** Runs `expo start` for as long as this process lives. If it fails, so does this process. */
export function startBundler(
  project: string,
  args: string[],
  settings: NodeJS.ProcessEnv,
  output: 'ignore' | 'inherit' = 'ignore',
): void {
  const [node, command, options] = expoCommand(project, ['start', ...args], settings);
  const bundler = spawn(node, command, { ...options, stdio: ['ignore', output, 'inherit'] });
  process.on('exit', () => bundler.kill());
  bundler.on('exit', (code) => code && process.exit(code));
}
