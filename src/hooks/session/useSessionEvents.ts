import { useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import type { CurrentUser } from '@/api/types';
import { useSessionActions } from '@/contexts/SessionContext';
import { useSocketEvent } from '@/hooks/common/useSocketEvent';
import { fetchCurrentUser, updateCurrentUser } from '@/services/session.service';
import { logFailure } from '@/utils/logFailure';

/** The server schedules due-soon notices and quiet hours in the time zone that it has stored. */
async function synchronizeTimeZone(user: CurrentUser): Promise<CurrentUser> {
  const timeZone = getCalendars()[0]?.timeZone;
  if (!timeZone || timeZone === user.timeZone) {
    return user;
  }
  return (await updateCurrentUser({ timeZone }).catch(logFailure('Saving the time zone'))) ?? user;
}

/** Keeps the signed-in user current, and signs out when the server ends the session. */
export function useSessionEvents(): void {
  const { updateUser, expireSession } = useSessionActions();

  // A query, so that it is refetched with all others after a reconnect.
  useQuery({
    queryKey: ['currentUser'],
    async queryFn() {
      const user = await synchronizeTimeZone(await fetchCurrentUser());
      updateUser(user);
      return user;
    },
    meta: { isPersisted: false },
  });

  useSocketEvent('me.updated', updateUser);
  useSocketEvent('session.ended', expireSession);
  useSocketEvent('connection.unauthorized', expireSession);
}
