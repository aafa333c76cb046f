import type { AppConfig } from '@/models/config';

import { createDevConfig, getDevPorts } from '../config';

/** Defined in vite.config.mts. */
declare const PORCHLIGHT_PORT_OFFSET: number;

export const FIRESTORE_ORIGIN = `http://preview.localhost:${getDevPorts(PORCHLIGHT_PORT_OFFSET).firestore}`;

/**
 * Each call names the emulators by a new loopback host. They speak HTTP/1.1, and a browser opens
 * at most six connections to one host, which a third Firestore client would exhaust.
 */
export function createPreviewConfig(): AppConfig {
  const host = `${crypto.randomUUID()}.localhost`;
  return createDevConfig({ host, portOffset: PORCHLIGHT_PORT_OFFSET });
}
