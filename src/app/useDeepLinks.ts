import type { LinkingOptions } from '@react-navigation/native';
import { getInitialURL } from 'expo-linking';
import { useEffect, useRef } from 'react';

import { useSessionState } from '@/contexts/SessionContext';
import {
  DEEP_LINK_PREFIX,
  deepLinkConfig,
  openDeepLink,
  parseDeepLinkPath,
} from '@/navigation/deepLinks';
import type { RootStackParams } from '@/navigation/routes';

/** Returns the container's linking options. A link opened while signed out waits for sign-in. */
export function useDeepLinks(): LinkingOptions<RootStackParams> {
  const { session } = useSessionState();
  const hasWorkspace = Boolean(session?.user.workspace);
  const pendingPathRef = useRef<string | null>(null);

  useEffect(() => {
    if (hasWorkspace && pendingPathRef.current !== null) {
      openDeepLink(pendingPathRef.current);
      pendingPathRef.current = null;
    }
  }, [hasWorkspace]);

  return {
    prefixes: [DEEP_LINK_PREFIX],
    config: deepLinkConfig,
    getInitialURL,
    getStateFromPath(path) {
      const state = parseDeepLinkPath(path);
      if (state?.routes.at(-1)?.name === 'SignIn') {
        return session ? undefined : state;
      }
      if (state && !hasWorkspace) {
        pendingPathRef.current = path;
        return undefined;
      }
      return state;
    },
  };
}
