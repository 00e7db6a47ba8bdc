import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Tag from 'lucide-react-native/icons/tag';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Badge } from '@/components/ui/Badge';
import { FormRow } from '@/components/ui/FormRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useAssignees } from '@/hooks/tasks/useAssignees';
import type { TaskPlanning } from '@/hooks/tasks/useTask';

import { PriorityBadge } from '../PriorityBadge';
import { AssigneeSheet } from './AssigneeSheet';
import { DueDateSheet } from './DueDateSheet';
import { EstimateSheet } from './EstimateSheet';
import { PrioritySheet } from './PrioritySheet';
import { TagSheet } from './TagSheet';

type FieldName = keyof TaskPlanning;

interface PlanningFieldsProps {
  projectId: string;
  values: TaskPlanning;
  isOverdue?: boolean;
  canEdit: boolean;
  canAssign: boolean;
  getError?: (fieldName: FieldName) => string | undefined;
  onChange: (changes: Partial<TaskPlanning>) => void;
}

/** The rows that Task detail and the editor share. Each opens a sheet. */
export function PlanningFields({
  projectId,
  values,
  isOverdue = false,
  canEdit,
  canAssign,
  getError,
  onChange,
}: PlanningFieldsProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { formatDueDate, formatNumber } = useFormatters();
  const [openField, setOpenField] = useState<FieldName | null>(null);
  const { assigneeIds, priority, dueDate, estimateHours, tags } = values;
  const assignees = useAssignees(assigneeIds);
  const dueText = dueDate ? formatDueDate(dueDate) : undefined;
  const closeSheet = () => setOpenField(null);

  function getRowProps(fieldName: FieldName, isEditable = canEdit) {
    return {
      placeholder: t('fields.none'),
      error: getError?.(fieldName),
      onPress: isEditable ? () => setOpenField(fieldName) : undefined,
    };
  }

  return (
    <>
      <RowGroup>
        <FormRow
          {...getRowProps('assigneeIds', canAssign)}
          icon={Users}
          label={t('fields.assignees')}
          placeholder={t(projectId === '' ? 'assignees.needsProject' : 'fields.none')}
          value={assignees.map(({ name }) => name).join(', ')}
        >
          {assignees.length > 1 && <AvatarStack maxCount={4} people={assignees} />}
        </FormRow>
        <FormRow
          {...getRowProps('priority')}
          icon={Flag}
          label={t('fields.priority')}
          value={t(`priority.${priority}`)}
        >
          <PriorityBadge priority={priority} />
        </FormRow>
        <FormRow
          {...getRowProps('dueDate')}
          icon={Calendar}
          label={t('fields.dueDate')}
          value={dueText}
        >
          {isOverdue && (
            <AppText color="danger" weight="medium">
              {t('dueDate.overdue', { date: dueText })}
            </AppText>
          )}
        </FormRow>
        <FormRow
          {...getRowProps('estimateHours')}
          icon={Timer}
          label={t('fields.estimate')}
          value={
            estimateHours === null ? undefined : t('hours', { hours: formatNumber(estimateHours) })
          }
        />
        <FormRow
          {...getRowProps('tags')}
          icon={Tag}
          label={t('fields.tags')}
          value={tags.join(', ')}
        >
          {tags.length > 0 && tags.map((tag) => <Badge key={tag} label={tag} />)}
        </FormRow>
      </RowGroup>

      {openField === 'assigneeIds' && (
        <AssigneeSheet
          assigneeIds={assigneeIds}
          onChange={(value) => onChange({ assigneeIds: value })}
          onClose={closeSheet}
          projectId={projectId}
        />
      )}
      {openField === 'priority' && (
        <PrioritySheet
          onChange={(value) => onChange({ priority: value })}
          onClose={closeSheet}
          priority={priority}
        />
      )}
      {openField === 'dueDate' && (
        <DueDateSheet
          dueDate={dueDate}
          onChange={(value) => onChange({ dueDate: value })}
          onClose={closeSheet}
        />
      )}
      {openField === 'estimateHours' && (
        <EstimateSheet
          estimateHours={estimateHours}
          onChange={(value) => onChange({ estimateHours: value })}
          onClose={closeSheet}
        />
      )}
      {openField === 'tags' && (
        <TagSheet
          onChange={(value) => onChange({ tags: value })}
          onClose={closeSheet}
          projectId={projectId}
          tags={tags}
        />
      )}
    </>
  );
}
