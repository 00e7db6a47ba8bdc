import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate } from '@/utils/calendarDate';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** The `YYYY-MM-DD` date in the device's time zone. It changes at midnight on an open screen. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}
