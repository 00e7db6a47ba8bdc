import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useCurrentUser } from '@/contexts/SessionContext';

/** Cached rows hold text in the reading language, so a new language makes all of them stale. */
export function useReadingLanguageRefetch(): void {
  const queryClient = useQueryClient();
  const { readLanguage } = useCurrentUser();
  const cachedLanguage = useRef(readLanguage);

  useEffect(() => {
    if (cachedLanguage.current !== readLanguage) {
      cachedLanguage.current = readLanguage;
      void queryClient.invalidateQueries();
    }
  }, [queryClient, readLanguage]);
}
