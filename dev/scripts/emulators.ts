/** Runs the Firebase emulators for Auth, Firestore and Functions without any network access. */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { context as createBuildContext } from 'esbuild';

import firebaseConfig from '../../firebase.json';
import { FUNCTIONS_BUILD_OPTIONS } from '../../scripts/functionsBuildOptions';
import { DEV_PROJECT_ID, DEV_TURN_SECRET, getDevPorts, LOOPBACK_HOST } from '../config';
import type { DevPorts } from '../config';
import { requireCommand } from './prerequisites';
import { isPortOpen, REUSED_SERVER, startServerProcess } from './serverProcess';
import type { RunningServer } from './serverProcess';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const FUNCTIONS_DIRECTORY = path.join(PROJECT_DIRECTORY, firebaseConfig.functions.source);

/**
 * Starts the emulators, unless they already run at `portOffset`. They reload the rules and the
 * functions on every change. The functions can read `environment` from `process.env`.
 */
export async function startEmulators(
  portOffset: number,
  environment: Record<string, string> = {},
): Promise<RunningServer> {
  writeSecretFile();
  const ports = getDevPorts(portOffset);
  const portStates = await Promise.all(
    [ports.auth, ports.firestore, ports.functions].map(isPortOpen),
  );
  if (portStates.every(Boolean)) {
    return REUSED_SERVER;
  }
  requireCommand('firebase', 'the Firebase CLI (npm install --global firebase-tools)');
  requireCommand('java', 'Java, for the Firestore emulator');

  const workingDirectory = path.join(PROJECT_DIRECTORY, 'build', `emulators-${portOffset}`);
  writeJsonFile(
    path.join(workingDirectory, 'firebase.json'),
    createEmulatorConfig(ports, workingDirectory),
  );
  // A recent `motd.fetched` stops the CLI from requesting its message of the day.
  writeJsonFile(path.join(workingDirectory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });

  // The CLI keeps one file per project id in TMPDIR, which other users and checkouts would share.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-'));
  process.once('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }));

  const functionsBuild = await createBuildContext(FUNCTIONS_BUILD_OPTIONS);
  await functionsBuild.rebuild();
  const emulators = await startServerProcess({
    command: 'firebase',
    args: ['emulators:start', '--only', 'auth,firestore,functions', '--project', DEV_PROJECT_ID],
    readyPattern: /All emulators ready/,
    workingDirectory,
    logFilePath: path.join(workingDirectory, 'output.log'),
    environment: {
      ...environment,
      TMPDIR: temporaryDirectory,
      XDG_CONFIG_HOME: workingDirectory,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      // The CLI otherwise asks the npm registry for the latest version of firebase-functions.
      npm_config_offline: 'true',
      // At a development load, the optimising compiler and concurrent GC cost more than they save.
      // The benchmarks, which transfer gigabytes, set this variable to an empty value.
      JAVA_TOOL_OPTIONS:
        process.env.JAVA_TOOL_OPTIONS ?? '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
      // Discovery of the functions otherwise binds a random port and times out after 10 seconds.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: workingDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '180',
    },
  });
  await functionsBuild.watch();

  return {
    async stop() {
      await Promise.all([emulators.stop(), functionsBuild.dispose()]);
    },
  };
}

/** The CLI reads ports only from firebase.json, so each port offset gets a generated copy. */
function createEmulatorConfig(ports: DevPorts, workingDirectory: string): object {
  const host = LOOPBACK_HOST;
  return {
    firestore: { rules: path.join(PROJECT_DIRECTORY, firebaseConfig.firestore.rules) },
    functions: {
      ...firebaseConfig.functions,
      source: path.relative(workingDirectory, FUNCTIONS_DIRECTORY),
    },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
    },
  };
}

/** Without this file, the Functions emulator requests the secret from Google's Secret Manager. */
function writeSecretFile(): void {
  writeFileSync(
    path.join(FUNCTIONS_DIRECTORY, '.secret.local'),
    `PORCHLIGHT_TURN_SECRET=${DEV_TURN_SECRET}\n`,
  );
}

function writeJsonFile(filePath: string, value: object): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(value, null, 2));
}
