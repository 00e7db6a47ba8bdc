import type { Tone } from './colors';

// Red is reserved for errors and urgency, and neutral for counters.
const IDENTITY_TONES: Tone[] = ['green', 'blue', 'violet', 'amber', 'brand'];
const HASH_MODULUS = 1_000_003;

/** Maps an ID to the same tone on every device. */
export function getToneForId(id: string): Tone {
  let hash = 0;
  for (const character of id) {
    hash = (hash * 31 + character.charCodeAt(0)) % HASH_MODULUS;
  }
  return IDENTITY_TONES[hash % IDENTITY_TONES.length] ?? 'brand';
}
