/** `npm run dev`: runs the relay, the Firebase emulators, Metro and the preview until Ctrl-C. */
import path from 'node:path';

import { getDevPorts, LOOPBACK_HOST } from '../config';
import { startEmulators } from './emulators';
import { startMetro } from './metro';
import { readPortOffset } from './portOffset';
import { getRelayEnvironment, startRelay } from './relay';
import { runScript } from './runScript';
import { isPortOpen, type RunningServer, startServerProcess } from './serverProcess';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

async function requireFreePort(port: number): Promise<void> {
  if (await isPortOpen(port)) {
    throw new Error(`Port ${port} is in use. Stop its process, or set PORCHLIGHT_PORT_OFFSET.`);
  }
}

function startPreview(): Promise<RunningServer> {
  return startServerProcess({
    command: 'vite',
    args: ['--config', 'dev/preview/vite.config.mts'],
    readyPattern: /ready in/,
    workingDirectory: PROJECT_DIRECTORY,
  });
}

runScript(async (servers) => {
  const portOffset = readPortOffset();
  const ports = getDevPorts(portOffset);
  await requireFreePort(ports.preview);
  await requireFreePort(ports.metro);

  console.log('Starting the Firebase emulators, Metro and the preview. This can take a minute.');
  servers.push(await startRelay(portOffset));
  servers.push(await startEmulators(portOffset, getRelayEnvironment(portOffset)));
  servers.push(await startMetro(ports.metro));
  // An open preview tab reloads as soon as Vite responds, and then needs the emulators.
  servers.push(await startPreview());

  console.log(`
  Preview     http://localhost:${ports.preview}/
  One phone   http://localhost:${ports.preview}/phone.html?device=NAME
  Metro       http://${LOOPBACK_HOST}:${ports.metro}  (for npm run android and npm run ios)
  Auth        http://${LOOPBACK_HOST}:${ports.auth}
  Firestore   http://${LOOPBACK_HOST}:${ports.firestore}
  Functions   http://${LOOPBACK_HOST}:${ports.functions}

Press Ctrl-C to stop.`);
  return new Promise<never>(() => {});
});
