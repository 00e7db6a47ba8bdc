/** A letter or digit with its combining marks. */
const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;

/** Arabic letters would join into a word, and two CJK characters do not fit a small avatar. */
const SINGLE_INITIAL_SCRIPT = /[\u0600-\u06FF\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/u;

/** Returns the initials of the first and last word, or the first symbol of a name without letters. */
export function getInitials(name: string): string {
  const words = name.normalize('NFC').trim().split(/\s+/);
  const [firstInitial, ...otherInitials] = words.flatMap(
    (word) => FIRST_LETTER.exec(word)?.[0] ?? [],
  );

  if (firstInitial === undefined) {
    return Array.from(name.trim())[0] ?? '';
  }
  if (SINGLE_INITIAL_SCRIPT.test(firstInitial)) {
    return firstInitial;
  }
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}
