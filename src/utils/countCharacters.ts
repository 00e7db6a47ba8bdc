/** Counts code points, as the server does. `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
