import type { Unsubscribe } from './Unsubscribe';

export interface DeepLinkSource {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}
