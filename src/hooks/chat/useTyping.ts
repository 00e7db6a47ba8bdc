import { useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { useSocketClient } from '@/contexts/ConnectionContext';
import { useSocketEvent } from '@/hooks/common/useSocketEvent';
import { getScopeId, type MessageScope } from '@/services/messages.service';

const NOTICE_INTERVAL_MS = 3_000;
const TYPING_TIMEOUT_MS = 5_000;

/** Returns a function to call on each keystroke. */
export function useTypingNotice({ conversationId, parentId }: MessageScope): () => void {
  const socketClient = useSocketClient();

  return useThrottledCallback(
    () => socketClient.sendEvent('typing.start', { conversationId, parentId }),
    NOTICE_INTERVAL_MS,
    { trailing: false },
  );
}

interface Typist {
  userId: string;
  expiryTime: number;
}

/** The ids of those who are typing. A notice lasts until its timeout or its author's message. */
export function useTypingUserIds(scope: MessageScope): string[] {
  const [typists, setTypists] = useState<Typist[]>([]);

  useSocketEvent('typing.started', (notice) => {
    if (getScopeId(notice) === getScopeId(scope)) {
      const typist = { userId: notice.userId, expiryTime: Date.now() + TYPING_TIMEOUT_MS };
      setTypists((current) => [
        ...current.filter(({ userId }) => userId !== typist.userId),
        typist,
      ]);
    }
  });

  useSocketEvent('message.created', ({ authorId }) =>
    setTypists((current) => current.filter(({ userId }) => userId !== authorId)),
  );

  const [oldestTypist] = typists;
  useEffect(() => {
    if (!oldestTypist) {
      return;
    }
    const timer = setTimeout(
      () => setTypists((current) => current.filter((typist) => typist !== oldestTypist)),
      oldestTypist.expiryTime - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [oldestTypist]);

  // Sorted, so that the names do not swap with each notice.
  return typists.map(({ userId }) => userId).sort();
}
