import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFormatters } from '@/hooks/common/useFormatters';

import type { TaskSection } from './taskSections';
import { useStyles } from './TaskSectionHeader.styles';

interface TaskSectionHeaderProps {
  section: TaskSection;
  isCollapsed: boolean;
  onPress: () => void;
}

export function TaskSectionHeader({
  section,
  isCollapsed,
  onPress,
}: TaskSectionHeaderProps): ReactNode {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { title, icon, tone, taskCount, estimateHours } = section;
  const countText = taskCount !== undefined && t('list.taskCount', { count: taskCount });
  const estimateText = estimateHours ? t('hours', { hours: formatNumber(estimateHours) }) : null;

  return (
    <AppPressable
      aria-expanded={!isCollapsed}
      label={[title, countText, estimateText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.header}
    >
      <SectionHeader
        count={taskCount}
        icon={icon}
        iconColor={tone}
        style={styles.title}
        title={title}
      />
      {estimateText && (
        <AppText color="muted" variant="caption">
          {estimateText}
        </AppText>
      )}
      <Icon color="muted" icon={isCollapsed ? ChevronRight : ChevronDown} size="sm" />
    </AppPressable>
  );
}
