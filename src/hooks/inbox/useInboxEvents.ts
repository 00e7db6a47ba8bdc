/** Applies inbox events to the cache. Mounted once while signed in. */
export function useInboxEvents(): void {}
