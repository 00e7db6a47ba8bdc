import type { Schema } from '@/api/types';

type Reaction = Schema<'ReactionRead'>;

export function hasReacted(reactions: Reaction[], emoji: string, userId: string): boolean {
  return reactions.some(
    (reaction) => reaction.emoji === emoji && reaction.userIds.includes(userId),
  );
}

export function applyReaction(
  reactions: Reaction[],
  { emoji, userId, isAdded }: { emoji: string; userId: string; isAdded: boolean },
): Reaction[] {
  const existing = reactions.find((reaction) => reaction.emoji === emoji);
  const otherIds = existing?.userIds.filter((id) => id !== userId) ?? [];
  const userIds = isAdded ? [...otherIds, userId] : otherIds;
  const changed = { emoji, userIds, count: userIds.length };
  const updated = existing
    ? reactions.map((reaction) => (reaction === existing ? changed : reaction))
    : [...reactions, changed];
  return updated.filter(({ count }) => count > 0);
}
