import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Member } from '@/api/types';
import { useSocketEvent } from '@/hooks/common/useSocketEvent';
import { fetchMembers } from '@/services/members.service';
import { upsertRow } from '@/utils/pages';

const STALE_TIME_MS = 5 * 60_000;

/** Everyone whom the user may see, including removed members. */
export const memberDirectoryQuery = queryOptions({
  queryKey: ['members'],
  queryFn: fetchMembers,
  // Every avatar reads this query, and events keep it current.
  staleTime: STALE_TIME_MS,
});

function selectActiveMembers(members: Member[]): Member[] {
  return members
    .filter((member) => member.isActive)
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}

function selectMembersById(members: Member[]): Record<string, Member> {
  return Object.fromEntries(members.map((member) => [member.id, member]));
}

/** The active members, by name. */
export function useMembers(): UseQueryResult<Member[]> {
  return useQuery({ ...memberDirectoryQuery, select: selectActiveMembers });
}

/** Active and removed members. Empty until the directory has loaded. */
export function useMembersById(): Record<string, Member> {
  return useQuery({ ...memberDirectoryQuery, select: selectMembersById }).data ?? {};
}

export function useMember(memberId: string | null | undefined): Member | undefined {
  return useQuery({
    ...memberDirectoryQuery,
    select: (members) => members.find(({ id }) => id === memberId),
    // A client's directory grows without an event when someone new joins one of their tasks.
    staleTime: ({ state }) =>
      memberId && !state.data?.some(({ id }) => id === memberId) ? 0 : STALE_TIME_MS,
  }).data;
}

/** Loads the directory and applies member events to it. Mounted once while signed in. */
export function useMemberEvents(): void {
  const queryClient = useQueryClient();
  useQuery({ ...memberDirectoryQuery, notifyOnChangeProps: [] });

  useSocketEvent('member.updated', (member) => {
    queryClient.setQueryData(
      memberDirectoryQuery.queryKey,
      (members) => members && upsertRow(members, member),
    );
  });
}
