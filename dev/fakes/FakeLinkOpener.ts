import type { LinkOpener } from '@/platform/LinkOpener';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];

  openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    return Promise.resolve();
  }
}
