export interface ShareSheet {
  /** Opens the system share sheet. Resolves also when the user cancels. */
  shareText(text: string): Promise<void>;
}
