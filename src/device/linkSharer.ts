export interface LinkSharer {
  /** Shows the share sheet. Resolves also when the user dismisses it. */
  shareLink(url: string): Promise<void>;
}
