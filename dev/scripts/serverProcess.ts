/** Starts and stops a development server as a child process. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createConnection } from 'node:net';

import { LOOPBACK_HOST } from '../config';

const STARTUP_TIMEOUT_MS = 300_000;
const MAX_OUTPUT_LENGTH = 4000;

export interface RunningServer {
  /** Resolves when the process has exited. Does nothing for a server that was already running. */
  stop(): Promise<void>;
}

export const REUSED_SERVER: RunningServer = { stop: () => Promise.resolve() };

interface ServerProcessOptions {
  command: string;
  args: string[];
  /** Matches the output that the server prints once it accepts requests. */
  readyPattern: RegExp;
  workingDirectory?: string;
  environment?: Record<string, string>;
  /** Receives the server's output. Each start replaces the file. */
  logFilePath?: string;
}

export function isPortOpen(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = createConnection(port, LOOPBACK_HOST, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

/** Resolves when the server is ready. It is stopped at the latest when this process exits. */
export function startServerProcess(options: ServerProcessOptions): Promise<RunningServer> {
  const child = spawn(options.command, options.args, {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    // In its own process group, the server gets one signal from us and none from the terminal.
    // A second signal would make the Firebase CLI exit and leave its Java process running.
    detached: true,
  });
  if (options.logFilePath !== undefined) {
    const logFile = createWriteStream(options.logFilePath);
    for (const stream of [child.stdout, child.stderr]) stream.pipe(logFile, { end: false });
  }
  const sendStopSignal = (): void => {
    if (!child.killed) {
      child.kill('SIGTERM');
    }
  };
  process.once('exit', sendStopSignal);

  async function stop(): Promise<void> {
    if (child.exitCode === null && child.signalCode === null) {
      sendStopSignal();
      await once(child, 'exit');
    }
  }

  return new Promise((resolve, reject) => {
    let output = '';
    const failStartup = (reason: string): void => {
      clearTimeout(timer);
      sendStopSignal();
      reject(new Error(`${output}\n${options.command} ${reason}.`.trim()));
    };
    const timer = setTimeout(
      () => failStartup(`was not ready within ${STARTUP_TIMEOUT_MS} ms`),
      STARTUP_TIMEOUT_MS,
    );
    const handleOutput = (chunk: Buffer): void => {
      output = output.slice(-MAX_OUTPUT_LENGTH) + chunk.toString();
      if (options.readyPattern.test(output)) {
        clearTimeout(timer);
        resolve({ stop });
      }
    };
    child.stdout.on('data', handleOutput);
    child.stderr.on('data', handleOutput);
    child.once('error', (error) => failStartup(`failed to start: ${error.message}`));
    child.once('close', (exitCode) => failStartup(`exited with code ${exitCode} during startup`));
  });
}
