import { differenceInCalendarDays } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/common/useFormatters';
import { useMember } from '@/hooks/members/useMembers';
import type { WikiPageSummary } from '@/services/wiki.service';
import { toCalendarDate } from '@/utils/calendarDate';

/** Returns "Edited yesterday by Nadia". */
export function useEditedLabel(page: WikiPageSummary | undefined): string | undefined {
  const { t } = useTranslation(['wiki', 'common']);
  const { formatCalendarDate } = useFormatters();
  const editor = useMember(page?.updatedBy);
  if (!page) {
    return undefined;
  }

  const name = editor?.displayName.split(' ')[0] ?? t('common:unknownMember');
  const updatedAt = new Date(page.updatedAt);
  const ageInDays = differenceInCalendarDays(new Date(), updatedAt);
  if (ageInDays <= 0) {
    return t('edited.today', { name });
  }
  if (ageInDays === 1) {
    return t('edited.yesterday', { name });
  }
  return t('edited.onDate', { name, date: formatCalendarDate(toCalendarDate(updatedAt)) });
}
