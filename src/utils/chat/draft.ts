import type { Schema } from '@/api/types';

import { renderMentions } from './messageText';

export const MAX_MESSAGE_LENGTH = 10_000;

const MENTION_QUERY_PATTERN = /(?:^|[\s(])@(|[^\s@][^@\n]{0,40})$/;
const CODE_PATTERN = '```[\\s\\S]+?```|`[^`\\n]+`';

type Person = Schema<'MentionCandidate'>;

/** The composer shows `@Name`; `mentions` records which person each picked name stands for. */
export interface Draft {
  text: string;
  mentions: Person[];
}

export const EMPTY_DRAFT: Draft = { text: '', mentions: [] };

/** Drops the picked people whose name is no longer in `text`. */
export function changeDraftText(draft: Draft, text: string): Draft {
  const mentions = draft.mentions.filter(({ displayName }) => text.includes(`@${displayName}`));
  return { text, mentions };
}

/** Returns the text between an `@` and the caret, or null if no name is being typed. */
export function findMentionQuery({ text, mentions }: Draft, caretIndex: number): string | null {
  const query = MENTION_QUERY_PATTERN.exec(text.slice(0, caretIndex))?.[1] ?? null;
  return mentions.some(({ displayName }) => query?.startsWith(displayName)) ? null : query;
}

/** Replaces the name that is being typed before `caretIndex` with `person`'s. */
export function insertMention(draft: Draft, caretIndex: number, person: Person): Draft {
  const textBefore = draft.text.slice(0, draft.text.lastIndexOf('@', caretIndex - 1));
  const textAfter = draft.text.slice(caretIndex).replace(/^ /, '');
  return {
    text: `${textBefore}@${person.displayName} ${textAfter}`,
    mentions: [...draft.mentions, person],
  };
}

function escapePattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Returns the text to send. Namesakes take their tokens in the order in which they were picked. */
export function serializeDraft({ text, mentions }: Draft): string {
  if (mentions.length === 0) {
    return text.trim();
  }
  const namesPattern = mentions
    .map(({ displayName }) => escapePattern(displayName))
    .sort((first, second) => second.length - first.length)
    .join('|');
  const pattern = new RegExp(`${CODE_PATTERN}|@(${namesPattern})(?![\\p{L}\\p{N}])`, 'gu');
  const unusedMentions = [...mentions];

  return text.trim().replace(pattern, (match, name?: string) => {
    const index = unusedMentions.findIndex(({ displayName }) => displayName === name);
    const [person] = index >= 0 ? unusedMentions.splice(index, 1) : [];
    return person ? `<@${person.id}>` : match;
  });
}

/** The inverse of `serializeDraft`, for editing a sent message. */
export function parseDraft(messageText: string, getName: (userId: string) => string): Draft {
  const mentions: Person[] = [];
  const text = renderMentions(messageText, (id) => {
    mentions.push({ id, displayName: getName(id) });
    return getName(id);
  });
  return { text, mentions };
}
