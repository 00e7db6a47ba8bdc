/** The number on the Inbox tab's badge. */
export function useUnreadTotal(): number {
  return 0;
}
