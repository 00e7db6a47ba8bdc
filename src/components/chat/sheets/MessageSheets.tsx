import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { isUnsent } from '@/hooks/chat/outbox';
import { useToggleReaction } from '@/hooks/chat/useMessage';
import { useMessageActions } from '@/hooks/chat/useMessageActions';
import type { Conversation } from '@/services/conversations.service';
import type { Message } from '@/services/messages.service';

import { EmojiSheet } from './EmojiSheet';
import { QuickReactions } from './QuickReactions';
import { ReactorsSheet } from './ReactorsSheet';

export interface MessageSheet {
  kind: 'actions' | 'emoji' | 'reactors';
  message: Message;
}

interface MessageSheetsProps {
  sheet: MessageSheet | null;
  conversation: Conversation;
  isReplyThread: boolean;
  onChange: (sheet: MessageSheet | null) => void;
  onEdit: (message: Message) => void;
}

export function MessageSheets({
  sheet,
  conversation,
  isReplyThread,
  onChange,
  onEdit,
}: MessageSheetsProps): ReactNode {
  const isOnline = useIsOnline();
  const toggleReaction = useToggleReaction();
  const getActions = useMessageActions({ conversation, isReplyThread, onEdit });

  useEffect(() => {
    if (sheet) {
      Keyboard.dismiss();
    }
  }, [sheet]);

  if (!sheet) {
    return null;
  }
  const { kind, message } = sheet;
  const closeSheet = () => onChange(null);

  function selectEmoji(emoji: string) {
    closeSheet();
    toggleReaction(message, emoji);
  }

  switch (kind) {
    case 'emoji':
      return <EmojiSheet onClose={closeSheet} onSelect={selectEmoji} />;
    case 'reactors':
      return <ReactorsSheet onClose={closeSheet} reactions={message.reactions} />;
    case 'actions':
      return (
        <ActionSheet
          actions={getActions(message)}
          header={
            conversation.canPost &&
            !isUnsent(message) && (
              <QuickReactions
                disabled={!isOnline}
                onOpenPicker={() => onChange({ kind: 'emoji', message })}
                onSelect={selectEmoji}
                reactions={message.reactions}
              />
            )
          }
          isOpen
          onClose={closeSheet}
        />
      );
  }
}
