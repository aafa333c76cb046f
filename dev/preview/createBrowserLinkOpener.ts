import type { LinkOpener } from '@/platform/LinkOpener';

export function createBrowserLinkOpener(): LinkOpener {
  return {
    openUrl(url) {
      window.open(url, '_blank', 'noopener,noreferrer');
      return Promise.resolve();
    },
  };
}
