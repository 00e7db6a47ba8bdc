import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import { logFailure } from '@/utils/logFailure';

/** One entry per view, since a reply thread gains focus before its conversation loses it. */
const openViews = new Set<{ conversationId: string }>();

/** True while the user is looking at the conversation. */
export function isConversationOpen(conversationId: string | null): boolean {
  return (
    focusManager.isFocused() &&
    [...openViews].some((view) => view.conversationId === conversationId)
  );
}

/** While the screen is focused, clears the conversation's notifications and suppresses new ones. */
export function useNotificationSuppression(conversationId: string): void {
  const { notificationDisplay } = useDeviceAdapters();

  useFocusEffect(
    useCallback(() => {
      function clearNotifications(): void {
        notificationDisplay
          .cancelConversationNotifications(conversationId)
          .catch(logFailure('Clearing notifications'));
      }

      const view = { conversationId };
      openViews.add(view);
      clearNotifications();
      const unsubscribe = focusManager.subscribe((isFocused) => isFocused && clearNotifications());
      return () => {
        openViews.delete(view);
        unsubscribe();
      };
    }, [conversationId, notificationDisplay]),
  );
}
