import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';

import { navigationRef } from './navigationRef';
import type { RootStackParams } from './routes';

export const DEEP_LINK_PREFIX = 'crewline://';

export const deepLinkConfig: NonNullable<LinkingOptions<RootStackParams>['config']> = {
  // Keeps the tabs beneath a screen that a link opens from a cold start.
  initialRouteName: 'Tabs',
  screens: {
    SignIn: 'sign-in',
    TaskDetail: 'tasks/:taskId',
    Conversation: 'conversations/:conversationId',
    ReplyThread: 'conversations/:conversationId/replies/:parentId',
    WikiPage: 'wiki/:pageId',
  },
};

/** Returns undefined for a path that names no screen or has malformed percent-encoding. */
export function parseDeepLinkPath(path: string): ReturnType<typeof getStateFromPath> {
  try {
    return getStateFromPath(path, deepLinkConfig);
  } catch {
    return undefined;
  }
}

/** Opens a `crewline://` URL, or its path, in the app. Returns false if it names no screen. */
export function openDeepLink(url: string): boolean {
  const state = parseDeepLinkPath(url.replace(DEEP_LINK_PREFIX, ''));
  const action = state && getActionFromState(state, deepLinkConfig);
  if (action) {
    navigationRef.dispatch(action);
  }
  return action !== undefined;
}
