/** Applies message events to the cache. Mounted once while signed in. */
export function useMessageEvents(): void {}
