import type { Unsubscribe } from './Unsubscribe';

/** `wifi` stands for any unmetered connection, and `cellular` for any other. */
export type ConnectionType = 'none' | 'wifi' | 'cellular';

export interface NetworkMonitor {
  getConnectionType(): ConnectionType;
  subscribe(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}
