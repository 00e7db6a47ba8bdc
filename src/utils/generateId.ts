import { randomUUID } from 'expo-crypto';

/** The id of a new row. Sending the same id again makes a retried request idempotent. */
export function generateId(): string {
  return randomUUID();
}
