import { fetchAllPages } from '@/api/pagination';
import type { Member } from '@/api/types';

/** Includes removed members, so that their messages keep an author's name. */
export function fetchMembers(): Promise<Member[]> {
  return fetchAllPages<Member>('/members', { includeInactive: true });
}
