/**
 * Runs Metro with React Native's middleware for reloading and debugging. `react-native start` does
 * the same, but at every launch it also asks GitHub for releases and downloads a debugger app.
 */
import { EventEmitter, once } from 'node:events';
import type { Socket } from 'node:net';
import path from 'node:path';

import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import { createDevMiddleware } from '@react-native/dev-middleware';
import { loadConfig, runServer } from 'metro';

import { LOOPBACK_HOST } from '../config';
import type { RunningServer } from './serverProcess';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
/** The middleware refuses any other `Origin`, and React Native's tools use this name. */
const METRO_HOSTNAME = 'localhost';

export async function startMetro(port: number): Promise<RunningServer> {
  const config = await loadConfig({ cwd: PROJECT_DIRECTORY, port });
  const reloading = createDevServerMiddleware({
    host: METRO_HOSTNAME,
    port,
    watchFolders: config.watchFolders,
  });
  const debugging = createDevMiddleware({
    serverBaseUrl: `http://${METRO_HOSTNAME}:${port}`,
    // React Native DevTools then opens in the browser.
    unstable_experiments: { enableStandaloneFuseboxShell: false },
  });
  const events = new EventEmitter();
  const { httpServer } = await runServer(config, {
    host: LOOPBACK_HOST,
    onClose: () => events.emit('close'),
    unstable_extraMiddleware: [reloading.middleware, debugging.middleware],
    websocketEndpoints: { ...reloading.websocketEndpoints, ...debugging.websocketEndpoints },
  });
  const sockets = new Set<Socket>();
  httpServer.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  return {
    /** Waits until Metro has written its file cache, which an earlier exit would truncate. */
    async stop() {
      httpServer.close();
      // `closeAllConnections` would leave a connected phone's WebSockets open.
      sockets.forEach((socket) => socket.destroy());
      await once(events, 'close');
    },
  };
}
