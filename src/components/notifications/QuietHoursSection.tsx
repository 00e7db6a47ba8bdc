import { parse } from 'date-fns';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow } from '@/components/ui/FormRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useToast } from '@/components/ui/ToastProvider';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useUpdatePreferences } from '@/hooks/notifications/usePreferences';
import type { Preferences } from '@/services/notifications.service';

import { TimePickerPrompt } from './TimePickerPrompt';

type Boundary = 'start' | 'end';

const BOUNDARIES: Boundary[] = ['start', 'end'];
const BOUNDARY_ICONS = { start: Sunset, end: Sunrise };

export function QuietHoursSection({ quietHours }: Pick<Preferences, 'quietHours'>): ReactNode {
  const { t } = useTranslation('notifications');
  const { formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const toast = useToast();
  const updatePreferences = useUpdatePreferences();
  const [editedBoundary, setEditedBoundary] = useState<Boundary | null>(null);

  const formatBoundary = (boundary: Boundary) =>
    formatTime(parse(quietHours[boundary], 'HH:mm', new Date()).toISOString());

  function saveBoundary(boundary: Boundary, timeOfDay: string): void {
    const otherBoundary = boundary === 'start' ? 'end' : 'start';
    if (timeOfDay === quietHours[otherBoundary]) {
      toast.showError(t('errors.quiet_hours_empty'));
    } else {
      updatePreferences({ quietHours: { [boundary]: timeOfDay } });
    }
  }

  return (
    <>
      <RowGroup footer={t('quietHours.footer')} title={t('quietHours.title')}>
        <SwitchRow
          description={quietHours.enabled ? undefined : BOUNDARIES.map(formatBoundary).join(' – ')}
          disabled={!isOnline}
          icon={Moon}
          label={t('quietHours.switch')}
          onValueChange={(enabled) => updatePreferences({ quietHours: { enabled } })}
          value={quietHours.enabled}
        />
        {quietHours.enabled &&
          BOUNDARIES.map((boundary) => (
            <FormRow
              key={boundary}
              disabled={!isOnline}
              icon={BOUNDARY_ICONS[boundary]}
              label={t(`quietHours.${boundary}`)}
              onPress={() => setEditedBoundary(boundary)}
              value={formatBoundary(boundary)}
            />
          ))}
      </RowGroup>
      {editedBoundary && (
        <TimePickerPrompt
          initialValue={quietHours[editedBoundary]}
          onClose={() => setEditedBoundary(null)}
          onSelect={(timeOfDay) => saveBoundary(editedBoundary, timeOfDay)}
          title={t(`quietHours.${editedBoundary}Title`)}
        />
      )}
    </>
  );
}
