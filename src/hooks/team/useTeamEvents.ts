/** Applies team events to the cache. Mounted once while signed in. */
export function useTeamEvents(): void {}
