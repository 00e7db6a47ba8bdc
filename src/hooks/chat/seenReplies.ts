import { createAccountStore } from '@/contexts/accountStore';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Message } from '@/services/messages.service';

const MAX_THREAD_COUNT = 200;

interface SeenThread {
  parentId: string;
  sequenceNumber: number;
}

/** The server keeps one read position per conversation, so the opened threads are kept here. */
const useSeenThreadStore = createAccountStore<{ threads: SeenThread[] }>('seenThreads', {
  threads: [],
});

export function markRepliesSeen(parentId: string, sequenceNumber: number): void {
  useSeenThreadStore.setState(({ threads }) => ({
    threads: [
      { parentId, sequenceNumber },
      ...threads.filter((thread) => thread.parentId !== parentId),
    ].slice(0, MAX_THREAD_COUNT),
  }));
}

export function useHasNewReplies(parent: Message, lastReadSequenceNumber: number): boolean {
  const userId = useCurrentUser().id;
  const seenSequenceNumber = useSeenThreadStore(
    ({ threads }) => threads.find(({ parentId }) => parentId === parent.id)?.sequenceNumber ?? 0,
  );
  return (
    parent.replyAuthorIds[0] !== userId &&
    (parent.lastReplySequenceNumber ?? 0) > Math.max(lastReadSequenceNumber, seenSequenceNumber)
  );
}
