/** Runs coturn on loopback, as the TURN relay of development and test calls. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { DEV_TURN_SECRET, getDevPorts, LOOPBACK_HOST } from '../config';
import { findCommand } from './prerequisites';
import { isPortOpen, REUSED_SERVER, type RunningServer, startServerProcess } from './serverProcess';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const MISSING_RELAY_REASON = 'coturn is not installed: no "turnserver" command is on PATH.';

export function isRelayInstalled(): boolean {
  return findCommand('turnserver') !== undefined;
}

/** The setting that `getIceServers` reads in the Functions emulator. */
export function getRelayEnvironment(portOffset: number): Record<string, string> {
  const url = `turn:${LOOPBACK_HOST}:${getDevPorts(portOffset).turn}`;
  return { PORCHLIGHT_TURN_URLS: isRelayInstalled() ? url : '' };
}

/** Starts coturn, unless it is not installed or already runs at `portOffset`. */
export async function startRelay(portOffset: number): Promise<RunningServer> {
  const ports = getDevPorts(portOffset);
  if (!isRelayInstalled()) {
    console.warn(`${MISSING_RELAY_REASON} Calls are direct only.`);
    return REUSED_SERVER;
  }
  if (await isPortOpen(ports.turn)) return REUSED_SERVER;

  const workingDirectory = path.join(PROJECT_DIRECTORY, 'build', `relay-${portOffset}`);
  mkdirSync(workingDirectory, { recursive: true });
  return startServerProcess({
    command: 'turnserver',
    args: [
      '-n',
      `--listening-ip=${LOOPBACK_HOST}`,
      `--listening-port=${ports.turn}`,
      `--relay-ip=${LOOPBACK_HOST}`,
      `--min-port=${ports.turnRelayMin}`,
      `--max-port=${ports.turnRelayMax}`,
      '--allow-loopback-peers',
      '--realm=porchlight.test',
      '--use-auth-secret',
      `--static-auth-secret=${DEV_TURN_SECRET}`,
      '--relay-threads=1',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--log-file=stdout',
      '--pidfile=turnserver.pid',
      '--userdb=turndb',
    ],
    readyPattern: /Relay ports initialization done/,
    workingDirectory,
  });
}
