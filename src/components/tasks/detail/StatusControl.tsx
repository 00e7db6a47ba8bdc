import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useTheme } from '@/design/ThemeProvider';
import { useStatusChange } from '@/hooks/tasks/useTask';
import type { Task, TaskStatus } from '@/services/tasks.service';

import { StatusSheet } from '../fields/StatusSheet';
import { STATUS_APPEARANCE } from '../taskAppearance';
import { useStyles } from './StatusControl.styles';

const NEXT_STATUS: Record<TaskStatus, TaskStatus> = {
  todo: 'in_progress',
  in_progress: 'review',
  review: 'done',
  done: 'todo',
};
const STEP_ICONS = { todo: RotateCcw, in_progress: ArrowRight, review: ArrowRight, done: Check };

/** The current status, which opens the allowed moves, and a button for the next step. */
export function StatusControl({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const { tones } = useTheme();
  const isOnline = useIsOnline();
  const { changeStatus, isPending } = useStatusChange();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { icon, tone } = STATUS_APPEARANCE[task.status];
  const nextStatus = NEXT_STATUS[task.status];
  const statusText = t(`status.${task.status}`);
  const pillStyle = [styles.pill, { backgroundColor: tones[tone].tint }];
  const pillContent = (
    <>
      <Icon color={tone} icon={icon} size="sm" />
      <AppText color={tone} variant="label">
        {statusText}
      </AppText>
    </>
  );

  return (
    <View style={styles.control}>
      {isOnline && (task.allowedStatuses.length > 0 || isPending) ? (
        <AppPressable
          label={`${t('fields.status')}, ${statusText}`}
          onPress={() => setIsSheetOpen(true)}
          style={pillStyle}
        >
          {pillContent}
          <Icon color={tone} icon={ChevronDown} size="sm" />
        </AppPressable>
      ) : (
        <View style={pillStyle}>{pillContent}</View>
      )}
      {(task.allowedStatuses.includes(nextStatus) || isPending) && (
        <Button
          disabled={!isOnline}
          isLoading={isPending}
          label={t(`moveTo.${nextStatus}`)}
          onPress={() => changeStatus(task.id, nextStatus)}
          size="md"
          style={styles.nextStep}
          trailingIcon={STEP_ICONS[nextStatus]}
          variant={nextStatus === 'todo' ? 'secondary' : 'primary'}
        />
      )}
      {isSheetOpen && (
        <StatusSheet
          allowedStatuses={task.allowedStatuses}
          onChange={(status) => changeStatus(task.id, status)}
          onClose={() => setIsSheetOpen(false)}
          status={task.status}
        />
      )}
    </View>
  );
}
