import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { ConnectionType, NetworkMonitor } from '@/platform/NetworkMonitor';

/** Ignores `isInternetReachable`, which is always false on iOS without the reachability probe. */
function classifyConnection({ isConnected, details }: NetInfoState): ConnectionType {
  if (isConnected === false) {
    return 'none';
  }
  return details?.isConnectionExpensive === false ? 'wifi' : 'cellular';
}

export function createNativeNetworkMonitor(): NetworkMonitor {
  // The first listener starts a periodic request to google.com unless this call precedes it.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // The first report is asynchronous. Until then, `cellular` permits messages but not backups.
  const store = createStore<ConnectionType>(() => 'cellular');
  NetInfo.addEventListener((state) => store.setState(classifyConnection(state)));

  return {
    getConnectionType: store.getState,
    subscribe: (listener) => store.subscribe((connectionType) => listener(connectionType)),
  };
}
