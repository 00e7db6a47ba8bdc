import { find as findLinks, registerCustomProtocol } from 'linkifyjs';

registerCustomProtocol('crewline');

const MARKUP_PATTERN = /```\n?([\s\S]+?)\n?```|`([^`\n]+)`|<@([0-9a-f-]{36})>/g;
const OPENABLE_URL_PATTERN = /^(https?|mailto|crewline):/i;
const PICTOGRAPH = String.raw`\p{Extended_Pictographic}[\ufe0f\p{Emoji_Modifier}]?`;
const EMOJI_ONLY_PATTERN = new RegExp(`^(${PICTOGRAPH}(\u200d${PICTOGRAPH})* ?){1,3}$`, 'u');

export type TextSegment =
  | { kind: 'text' | 'code'; text: string }
  | { kind: 'link'; text: string; url: string }
  | { kind: 'mention'; userId: string };

function parseLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const link of findLinks(text, { defaultProtocol: 'https' })) {
    if (OPENABLE_URL_PATTERN.test(link.href)) {
      segments.push({ kind: 'text', text: text.slice(offset, link.start) });
      segments.push({ kind: 'link', text: link.value, url: link.href });
      offset = link.end;
    }
  }
  return [...segments, { kind: 'text', text: text.slice(offset) }];
}

/** Splits a message into plain text, code, links and `<@userId>` mentions. */
export function parseMessageText(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(MARKUP_PATTERN)) {
    const [markup, blockCode, inlineCode, userId] = match;
    segments.push(...parseLinks(text.slice(offset, match.index)));
    segments.push(
      userId ? { kind: 'mention', userId } : { kind: 'code', text: blockCode ?? inlineCode ?? '' },
    );
    offset = match.index + markup.length;
  }
  segments.push(...parseLinks(text.slice(offset)));
  return segments.filter((segment) => segment.kind !== 'text' || segment.text !== '');
}

/** Replaces each mention token outside code with `@Name`. */
export function renderMentions(text: string, getName: (userId: string) => string): string {
  return text.replace(MARKUP_PATTERN, (markup, _blockCode, _inlineCode, userId?: string) =>
    userId ? `@${getName(userId)}` : markup,
  );
}

/** Whether `text` is one to three emoji. */
export function isEmojiOnly(text: string): boolean {
  return EMOJI_ONLY_PATTERN.test(text);
}
