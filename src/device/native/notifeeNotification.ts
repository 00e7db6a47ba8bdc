import {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotification } from '../notificationDisplay';

/** The drawable that plugins/withNotificationIcon.js adds to the Android project. */
const SMALL_ICON_NAME = 'ic_notification';

/** notifee parses titles and bodies as HTML on Android, and shows them verbatim on iOS. */
function encodeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

export function buildNotification(
  { id, conversationId, channelId, title, body, url, createdAt }: LocalNotification,
  accentColor: string,
): Notification {
  const encodedBody = encodeText(body);
  // notifee's validators reject keys whose value is undefined, hence the conditional spreads.
  return {
    id,
    title: encodeText(title),
    body: encodedBody,
    data: { url, createdAt, ...(conversationId && { conversationId }) },
    android: {
      channelId,
      smallIcon: SMALL_ICON_NAME,
      color: accentColor,
      importance: AndroidImportance.HIGH,
      pressAction: { id: 'default' },
      onlyAlertOnce: true,
      timestamp: Date.parse(createdAt),
      showTimestamp: true,
      ...(encodedBody && { style: { type: AndroidStyle.BIGTEXT, text: encodedBody } }),
      ...(conversationId && {
        groupId: conversationId,
        groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
      }),
    },
    ios: { sound: 'default', ...(conversationId && { threadId: conversationId }) },
  };
}

export function getGroupSummaryId(conversationId: string): string {
  return `conversation:${conversationId}`;
}

/** Android shows a group only under a summary; this one repeats the group's newest member. */
export function buildGroupSummary(member: Notification, conversationId: string): Notification {
  return {
    ...member,
    id: getGroupSummaryId(conversationId),
    android: { ...member.android, groupSummary: true },
  };
}
