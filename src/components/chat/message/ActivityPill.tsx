import type { ReactNode } from 'react';

import { useActivityText } from '@/hooks/chat/useActivityText';
import type { Message } from '@/services/messages.service';

import { TimelinePill } from './TimelinePill';

interface ActivityPillProps {
  authorId: string;
  activity: NonNullable<Message['activity']>;
}

export function ActivityPill({ authorId, activity }: ActivityPillProps): ReactNode {
  const getActivityText = useActivityText();
  return <TimelinePill text={getActivityText(authorId, activity)} />;
}
