import { constants } from 'node:os';

import type { RunningServer } from './serverProcess';

/** The shell's convention for a process that a signal ended. */
export function getSignalExitCode(signal: NodeJS.Signals): number {
  return 128 + constants.signals[signal];
}

/**
 * Runs `main`, which adds what it starts to `servers`. When `main` settles or a signal arrives,
 * it stops them in reverse order and exits with `main`'s result. An error prints only its message.
 */
export function runScript(main: (servers: RunningServer[]) => Promise<number>): void {
  const servers: RunningServer[] = [];
  const signalExitCode = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
      process.on(signal, () => resolve(getSignalExitCode(signal)));
    }
  });
  const mainExitCode = main(servers).catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    return 1;
  });

  void Promise.race([mainExitCode, signalExitCode]).then(async (exitCode) => {
    for (const server of [...servers].reverse()) {
      await server.stop();
    }
    process.exit(exitCode);
  });
}
