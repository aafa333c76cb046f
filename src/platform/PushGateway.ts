import type { Unsubscribe } from './Unsubscribe';

/** The notification that Android requires while the app stays connected. */
export interface ConnectionTexts {
  channelName: string;
  title: string;
  text: string;
}

/** Gets the app running while it is not open, so that its inbox listener can deliver. */
export interface PushGateway {
  /** Lasts across reboots and updates. Calling it again replaces `texts`. */
  register(texts: ConnectionTexts): Promise<void>;
  unregister(): void;
  /** A wake can be what starts the process, so subscribe while the entry point is evaluated. */
  onWake(handler: () => void): Unsubscribe;
}
