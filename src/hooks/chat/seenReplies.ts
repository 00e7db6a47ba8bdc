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

/** The sequence number of the last reply to `parentId` that the user has seen, or 0. */
export function useLastSeenReply(parentId: string | null | undefined): number {
  return useSeenThreadStore(
    ({ threads }) => threads.find((thread) => thread.parentId === parentId)?.sequenceNumber ?? 0,
  );
}

export function useHasNewReplies(parent: Message, lastReadSequenceNumber: number): boolean {
  const userId = useCurrentUser().id;
  const seenSequenceNumber = useLastSeenReply(parent.id);
  return (
    parent.replyAuthorIds[0] !== userId &&
    (parent.lastReplySequenceNumber ?? 0) > Math.max(lastReadSequenceNumber, seenSequenceNumber)
  );
}
