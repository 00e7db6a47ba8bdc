import type { Member } from '@/api/types';
import type { AvatarPerson } from '@/components/ui/Avatar';
import { useRemoteFiles } from '@/hooks/attachments/useRemoteFiles';

/** Returns a function that gives the avatar components a member's name and photo. */
export function useAvatarPerson(): (member: Member) => AvatarPerson {
  const { getRemoteSource } = useRemoteFiles();
  return ({ id, displayName, avatarUrl }) => ({
    id,
    name: displayName,
    source: avatarUrl ? getRemoteSource(avatarUrl) : undefined,
  });
}
