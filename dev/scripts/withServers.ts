/**
 * Usage: withServers.ts [COMMAND [ARGUMENT...]]
 *
 * Runs COMMAND with the development servers up, stops those that it started, and exits with
 * COMMAND's exit code. Without COMMAND, it keeps them running for other commands to reuse.
 */
import { spawn } from 'node:child_process';

import { startEmulators } from './emulators';
import { readPortOffset } from './portOffset';
import { getRelayEnvironment, startRelay } from './relay';
import { getSignalExitCode, runScript } from './runScript';
import type { RunningServer } from './serverProcess';

function runCommand(command: string, args: string[], servers: RunningServer[]): Promise<number> {
  const child = spawn(command, args, { stdio: 'inherit' });
  const exitCode = new Promise<number>((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', (code, signal) => resolve(signal ? getSignalExitCode(signal) : (code ?? 1)));
  });
  servers.push({
    async stop() {
      child.kill('SIGINT');
      await Promise.allSettled([exitCode]);
    },
  });
  return exitCode;
}

runScript(async (servers) => {
  const [command, ...args] = process.argv.slice(2);
  const portOffset = readPortOffset();
  servers.push(await startRelay(portOffset));
  servers.push(await startEmulators(portOffset, getRelayEnvironment(portOffset)));
  if (command === undefined) {
    console.log('The servers are ready. Press Ctrl-C to stop them.');
    return new Promise<never>(() => {});
  }
  return runCommand(command, args, servers);
});
