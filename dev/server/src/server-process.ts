import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { ROOT } from './build';

export interface ServerProcess {
  url: string;
  /** Every line that it has written, to either stream. */
  log: string[];
  /** Resolves to the exit code, or null if the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the built server, and waits until it listens. If it stops instead, the error holds its output. */
export async function spawnServer(
  settings: NodeJS.ProcessEnv,
  [program, ...args]: [string, ...string[]] = [process.execPath, 'server/dist/main.js'],
): Promise<ServerProcess> {
  const child = spawn(program, args, { cwd: ROOT, env: { PATH: process.env.PATH, ...settings } });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const log: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.push(line);
        const address = /Server listening at (http:[^"]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    exited.then((code) => reject(new Error(`The server exited with ${code}:\n${log.join('\n')}`)), reject);
  });

  return {
    url,
    log,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
