import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Info from 'lucide-react-native/icons/info';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useConversationSettings, useMarkRead } from '@/hooks/inbox/useConversation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Conversation } from '@/services/conversations.service';

interface ConversationMenuProps {
  conversation: Conversation;
  onClose: () => void;
}

export function ConversationMenu({ conversation, onClose }: ConversationMenuProps): ReactNode {
  const { id: conversationId, isPinned, isMuted, unreadCount, lastSequenceNumber } = conversation;
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const markRead = useMarkRead(conversationId);
  const { mutate: updateSettings } = useConversationSettings();

  const markReadAction: SheetAction = {
    label: t('menu.markRead'),
    icon: CheckCheck,
    onPress: () => markRead(lastSequenceNumber),
    disabled: !isOnline,
  };
  const actions: SheetAction[] = [
    ...(unreadCount > 0 ? [markReadAction] : []),
    {
      label: t(isPinned ? 'menu.unpin' : 'menu.pin'),
      icon: isPinned ? PinOff : Pin,
      onPress: () => updateSettings({ conversationId, settings: { isPinned: !isPinned } }),
      disabled: !isOnline,
    },
    {
      label: t(isMuted ? 'menu.unmute' : 'menu.mute'),
      icon: isMuted ? Bell : BellOff,
      onPress: () => updateSettings({ conversationId, settings: { isMuted: !isMuted } }),
      disabled: !isOnline,
    },
    {
      label: t('info.title'),
      icon: Info,
      onPress: () => navigation.navigate('ConversationInfo', { conversationId }),
    },
  ];

  return <ActionSheet actions={actions} isOpen onClose={onClose} title={conversation.title} />;
}
