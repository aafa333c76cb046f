import { Emitter } from '@/models/Emitter';
import type { DeepLinkSource } from '@/platform/DeepLinkSource';

/** `emit(url)` delivers a link to the running app. */
export class FakeDeepLinkSource extends Emitter<string> implements DeepLinkSource {
  initialUrl: string | null = null;

  getInitialUrl(): Promise<string | null> {
    return Promise.resolve(this.initialUrl);
  }
}
