export type BrowserProblem = 'insecure' | 'browser';

/** Returns why the client cannot run here. Phones' browsers lack `getDisplayMedia`. */
export function findBrowserProblem(): BrowserProblem | null {
  if (!isSecureContext) return 'insecure';
  const hasRequiredApis =
    ['indexedDB', 'Notification', 'RTCPeerConnection'].every((name) => name in window) &&
    ['locks', 'mediaDevices', 'permissions'].every((name) => name in navigator) &&
    'getDisplayMedia' in navigator.mediaDevices;
  return hasRequiredApis ? null : 'browser';
}
