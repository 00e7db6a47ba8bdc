import { useMessageEvents } from '@/hooks/chat/useMessageEvents';
import { useInboxEvents } from '@/hooks/inbox/useInboxEvents';
import { useMemberEvents } from '@/hooks/members/useMembers';
import { usePushNotifications } from '@/hooks/notifications/usePushNotifications';
import { useProjectEvents } from '@/hooks/projects/useProjectEvents';
import { useTaskEvents } from '@/hooks/tasks/useTaskEvents';
import { useTeamEvents } from '@/hooks/team/useTeamEvents';
import { usePendingTranslationRefetch } from '@/hooks/translation/usePendingTranslationRefetch';
import { useReadingLanguageRefetch } from '@/hooks/translation/useReadingLanguageRefetch';
import { useWikiEvents } from '@/hooks/wiki/useWikiEvents';

/** Mounts each area's event handlers once, whichever screens are open. */
export function WorkspaceEvents(): null {
  useMemberEvents();
  useTeamEvents();
  useProjectEvents();
  useTaskEvents();
  useInboxEvents();
  useMessageEvents();
  useWikiEvents();
  useReadingLanguageRefetch();
  usePendingTranslationRefetch();
  usePushNotifications();
  return null;
}
