/** Applies task events to the cache. Mounted once while signed in. */
export function useTaskEvents(): void {}
