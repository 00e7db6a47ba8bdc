import { useIsFocused } from '@react-navigation/native';

const REFETCH_INTERVAL_MS = 60_000;

/** The `refetchInterval` of a screen's query. It repairs a lost event while the screen is visible. */
export function useVisibleRefetchInterval(): number | false {
  return useIsFocused() ? REFETCH_INTERVAL_MS : false;
}
