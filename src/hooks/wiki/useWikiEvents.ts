/** Applies wiki events to the cache. Mounted once while signed in. */
export function useWikiEvents(): void {}
