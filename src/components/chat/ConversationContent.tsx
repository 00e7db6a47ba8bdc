import { type ReactNode, useRef, useState } from 'react';

import type { TimelineOptions } from '@/hooks/chat/useTimeline';
import type { Message } from '@/services/messages.service';

import { Composer } from './composer/Composer';
import { MessageTimeline, type TimelineHandle } from './MessageTimeline';
import { type MessageSheet, MessageSheets } from './sheets/MessageSheets';
import { TimelineSkeleton } from './TimelineSkeleton';
import { TypingIndicator } from './TypingIndicator';

interface ConversationContentProps extends TimelineOptions {
  isTargetLoading: boolean;
}

export function ConversationContent({
  conversation,
  parent,
  target,
  isTargetLoading,
}: ConversationContentProps): ReactNode {
  const timelineRef = useRef<TimelineHandle>(null);
  const [sheet, setSheet] = useState<MessageSheet | null>(null);
  const [editedMessage, setEditedMessage] = useState<Message | null>(null);
  const scope = { conversationId: conversation.id, parentId: parent?.id ?? null };

  return (
    <>
      {isTargetLoading ? (
        <TimelineSkeleton />
      ) : (
        <MessageTimeline
          conversation={conversation}
          key={target?.id}
          onOpenSheet={setSheet}
          parent={parent}
          ref={timelineRef}
          target={target}
        />
      )}
      <TypingIndicator scope={scope} />
      <Composer
        autoFocus={parent?.replyCount === 0}
        conversation={conversation}
        editedMessage={editedMessage}
        onEditEnd={() => setEditedMessage(null)}
        onSent={() => timelineRef.current?.jumpToLatest()}
        scope={scope}
      />
      <MessageSheets
        conversation={conversation}
        isReplyThread={!!parent}
        onChange={setSheet}
        onEdit={setEditedMessage}
        sheet={sheet}
      />
    </>
  );
}
