import { useQuery } from '@tanstack/react-query';

import { fetchMentionCandidates, type MentionCandidate } from '@/services/messages.service';
import { normalizeText } from '@/utils/normalizeText';

import { messageKeys } from './messageCache';

/** The people with a name that has a word starting with `query`, in any letter case or accent. */
export function useMentionSuggestions(
  conversationId: string,
  query: string | null,
): MentionCandidate[] {
  const { data: candidates = [] } = useQuery({
    queryKey: messageKeys.candidates(conversationId),
    queryFn: () => fetchMentionCandidates(conversationId),
    enabled: query !== null,
    meta: { isPersisted: false },
  });

  if (query === null) {
    return [];
  }
  return candidates
    .filter(({ displayName }) =>
      ` ${normalizeText(displayName)}`.includes(` ${normalizeText(query)}`),
    )
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}
