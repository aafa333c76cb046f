import type { ConnectionType, NetworkMonitor } from '@/platform/NetworkMonitor';

import { subscribeToEvents } from './subscribeToEvents';

function getConnectionType(): ConnectionType {
  return navigator.onLine ? 'wifi' : 'none';
}

/** Desktop browsers do not report whether a connection is metered, so each counts as `wifi`. */
export function createBrowserNetworkMonitor(): NetworkMonitor {
  return {
    getConnectionType,
    subscribe: (listener) =>
      subscribeToEvents([window], ['online', 'offline'], () => listener(getConnectionType())),
  };
}
