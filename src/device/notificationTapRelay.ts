type TapHandler = (url: string) => void;

/** Passes taps to the subscribers, and holds the latest tap while there is none. */
export class NotificationTapRelay {
  private readonly handlers = new Set<TapHandler>();
  private pendingUrl: string | null = null;

  publishTap(url: string): void {
    if (this.handlers.size === 0) {
      this.pendingUrl = url;
    }
    this.handlers.forEach((handler) => handler(url));
  }

  addHandler(handler: TapHandler): () => void {
    this.handlers.add(handler);
    const url = this.pendingUrl;
    this.pendingUrl = null;
    if (url !== null) {
      handler(url);
    }
    return () => void this.handlers.delete(handler);
  }
}
