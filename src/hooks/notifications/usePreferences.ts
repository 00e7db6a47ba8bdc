import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useOptimisticMutation } from '@/hooks/common/useOptimisticMutation';
import { useSocketEvent } from '@/hooks/common/useSocketEvent';
import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import {
  disconnectTelegram,
  fetchPreferences,
  type Preferences,
  updatePreferences,
} from '@/services/notifications.service';

export interface PreferenceChanges {
  channels?: Partial<Preferences['channels']>;
  topics?: Partial<Preferences['topics']>;
  topicChannels?: Preferences['topicChannels'];
  quietHours?: Partial<Preferences['quietHours']>;
}

const preferencesQuery = queryOptions({ queryKey: ['prefs'], queryFn: fetchPreferences });
const { queryKey } = preferencesQuery;

function applyChanges(preferences: Preferences, changes: PreferenceChanges): Preferences {
  return {
    ...preferences,
    channels: { ...preferences.channels, ...changes.channels },
    topics: { ...preferences.topics, ...changes.topics },
    topicChannels: preferences.topicChannels.map(
      (pair) =>
        changes.topicChannels?.find(
          ({ channel, topic }) => channel === pair.channel && topic === pair.topic,
        ) ?? pair,
    ),
    quietHours: { ...preferences.quietHours, ...changes.quietHours },
  };
}

export function usePreferences(): UseQueryResult<Preferences> {
  const queryClient = useQueryClient();

  useSocketEvent('prefs.updated', (preferences) => {
    const { isTelegramConnected } = preferences;
    // The event of an earlier change would switch a newer, optimistic one back.
    queryClient.setQueryData(queryKey, (cached) =>
      cached && queryClient.isMutating() ? { ...cached, isTelegramConnected } : preferences,
    );
  });

  return useQuery({ ...preferencesQuery, refetchInterval: useVisibleRefetchInterval() });
}

export function useUpdatePreferences(): (changes: PreferenceChanges) => void {
  const queryClient = useQueryClient();
  return useOptimisticMutation({
    mutationFn: (changes: PreferenceChanges) => updatePreferences(changes),
    getQueryKeys: () => [queryKey],
    updateCache: (changes) =>
      queryClient.setQueryData(queryKey, (cached) => cached && applyChanges(cached, changes)),
  }).mutate;
}

export function useDisconnectTelegram(): () => void {
  const queryClient = useQueryClient();
  return useOptimisticMutation({
    mutationFn: disconnectTelegram,
    getQueryKeys: () => [queryKey],
    updateCache: () =>
      queryClient.setQueryData(
        queryKey,
        (cached) => cached && { ...cached, isTelegramConnected: false },
      ),
  }).mutate;
}
