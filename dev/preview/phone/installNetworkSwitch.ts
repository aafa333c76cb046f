import type { NetworkMonitor } from '@/platform/NetworkMonitor';

/**
 * Cuts this page's traffic to other origins while `network` reports no connection. Browsers offer
 * that only for a whole tab, so this wraps the three APIs through which the Firebase SDK sends.
 */
export function installNetworkSwitch(network: NetworkMonitor): void {
  const isOffline = (): boolean => network.getConnectionType() === 'none';
  let connection = new AbortController();
  network.subscribe(() => {
    if (isOffline()) {
      connection.abort(createOfflineError());
      connection = new AbortController();
    }
  });

  const browserFetch = window.fetch.bind(window);
  window.fetch = (input, init) => {
    const url = new URL(input instanceof Request ? input.url : input, location.href);
    if (url.protocol === 'data:' || url.origin === location.origin) {
      return browserFetch(input, init);
    }
    if (isOffline()) {
      return Promise.reject(createOfflineError());
    }
    const signals = init?.signal ? [connection.signal, init.signal] : [connection.signal];
    return browserFetch(input, { ...init, signal: AbortSignal.any(signals) });
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    /** An offline request is dropped, and ends with its caller's timeout. */
    override send(body?: Document | XMLHttpRequestBodyInit | null): void {
      if (!isOffline()) {
        super.send(body);
      }
    }
  };

  const sendBrowserBeacon = navigator.sendBeacon.bind(navigator);
  navigator.sendBeacon = (url, data) => isOffline() || sendBrowserBeacon(url, data);
}

function createOfflineError(): TypeError {
  return new TypeError('Failed to fetch: the simulated connectionType is "none".');
}
