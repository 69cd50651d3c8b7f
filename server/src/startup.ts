import { SECOND } from '@frostlane/core';

/** Within the 30 s that most supervisors allow before they kill. */
const STOP_DEADLINE_MS = 25 * SECOND;

/** A fault that whoever starts the program can fix. Its message says how. */
export class StartupError extends Error {}

export async function runProgram(program: () => Promise<void>): Promise<void> {
  try {
    await program();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), STOP_DEADLINE_MS);
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
