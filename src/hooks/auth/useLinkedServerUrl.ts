import { useEffect, useState } from 'react';

import { useSessionActions, useSessionState } from '@/contexts/SessionContext';
import { parseServerUrl } from '@/utils/serverUrl';

/**
 * Applies the server address of a sign-in link. Returns true while that address replaces another
 * one: anyone can send such a link, so the screen must say where the password will go.
 */
export function useLinkedServerUrl(linkParameter: string | undefined): boolean {
  const { serverUrl } = useSessionState();
  const { setServerUrl } = useSessionActions();
  const [initialServerUrl] = useState(serverUrl);
  const linkedServerUrl = linkParameter && parseServerUrl(linkParameter).serverUrl;

  useEffect(() => {
    if (linkedServerUrl) {
      setServerUrl(linkedServerUrl);
    }
  }, [linkedServerUrl, setServerUrl]);

  return serverUrl === linkedServerUrl && initialServerUrl !== '' && initialServerUrl !== serverUrl;
}
