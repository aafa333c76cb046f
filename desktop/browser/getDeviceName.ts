import type { TFunction } from 'i18next';

/** Display names by user agent token. The order matters: Edge also claims Chrome, and Chrome Safari. */
const BROWSER_NAMES = {
  Edg: 'Edge',
  OPR: 'Opera',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEM_NAMES = { Windows: 'Windows', Macintosh: 'Mac', CrOS: 'Chromebook', Linux: 'Linux' };

function findName(names: Record<string, string>, userAgent: string): string | undefined {
  return Object.entries(names).find(([token]) => userAgent.includes(token))?.[1];
}

/** Returns a suggestion such as "Firefox on Linux", which the user can edit on the phone. */
export function getDeviceName(t: TFunction, userAgent: string): string {
  const browser = findName(BROWSER_NAMES, userAgent);
  const system = findName(SYSTEM_NAMES, userAgent);
  return browser && system
    ? t('desktopClient.deviceName', { browser, system })
    : t('desktopClient.unknownDeviceName');
}
