import type { AppLifecycle } from '@/platform/AppLifecycle';

import { subscribeToEvents } from './subscribeToEvents';

function isForeground(): boolean {
  return document.visibilityState === 'visible';
}

export function createBrowserLifecycle(): AppLifecycle {
  return {
    isForeground,
    subscribe: (listener) =>
      subscribeToEvents([document], ['visibilitychange'], () => listener(isForeground())),
  };
}
