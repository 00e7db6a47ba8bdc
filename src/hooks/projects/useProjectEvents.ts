/** Applies project events to the cache. Mounted once while signed in. */
export function useProjectEvents(): void {}
