export interface LinkOpener {
  /** Passes `url` to the browser or the mail app. Rejects with `link_unsupported` if there is none. */
  openUrl(url: string): Promise<void>;
}
