import { createI18n } from '@/locales/createI18n';
import { BrowserVideoView } from '@/platform/browser/BrowserVideoView';
import { createBrowserCallAudio } from '@/platform/browser/createBrowserCallAudio';
import { createBrowserCaptureDevices } from '@/platform/browser/createBrowserCaptureDevices';
import { createBrowserClipboard } from '@/platform/browser/createBrowserClipboard';
import { createBrowserErrorSource } from '@/platform/browser/createBrowserErrorSource';
import { createBrowserLifecycle } from '@/platform/browser/createBrowserLifecycle';
import { createBrowserNetworkMonitor } from '@/platform/browser/createBrowserNetworkMonitor';
import { createBrowserNotifier } from '@/platform/browser/createBrowserNotifier';
import { createBrowserPermissions } from '@/platform/browser/createBrowserPermissions';
import { createBrowserScreenCapture } from '@/platform/browser/createBrowserScreenCapture';
import { createBrowserSecretStore } from '@/platform/browser/createBrowserSecretStore';
import { createBrowserSystemPreferences } from '@/platform/browser/createBrowserSystemPreferences';
import { createBrowserWebRtc } from '@/platform/browser/createBrowserWebRtc';
import { createIndexedDbStore } from '@/platform/browser/createIndexedDbStore';
import { createNobleCrypto } from '@/platform/browser/createNobleCrypto';
import { createSystemClock } from '@/platform/shared/createSystemClock';

import type { DesktopAdapters } from '../services/DesktopAdapters';
import { getDeviceName } from './getDeviceName';

/** `storageName` prefixes the names of the IndexedDB databases. */
export function createDesktopAdapters(storageName: string): DesktopAdapters {
  return {
    callAudio: createBrowserCallAudio(),
    captureDevices: createBrowserCaptureDevices(),
    clipboard: createBrowserClipboard(),
    clock: createSystemClock(),
    crypto: createNobleCrypto(),
    deviceName: getDeviceName(createI18n(navigator.languages).t, navigator.userAgent),
    // A computer has no vibration motor.
    haptics: { playEffect() {} },
    keyValueStore: createIndexedDbStore(`${storageName}/records`),
    lifecycle: createBrowserLifecycle(),
    network: createBrowserNetworkMonitor(),
    notifier: createBrowserNotifier('/icon-192.png'),
    permissions: createBrowserPermissions(),
    screenCapture: createBrowserScreenCapture(),
    secretStore: createBrowserSecretStore(`${storageName}/keychain`),
    systemPreferences: createBrowserSystemPreferences(),
    uncaughtErrors: createBrowserErrorSource(),
    VideoView: BrowserVideoView,
    webRtc: createBrowserWebRtc(),
  };
}
