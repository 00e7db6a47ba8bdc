import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TaskAttachmentsField } from '@/components/attachments/TaskAttachmentsField';
import { FormTextField } from '@/components/common/FormTextField';
import { ProjectPickerSheet } from '@/components/projects/ProjectPickerSheet';
import { FormRow } from '@/components/ui/FormRow';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { WikiLinksField } from '@/components/wiki/WikiLinksField';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useErrorMessages } from '@/hooks/common/useErrorMessages';
import { useMembersById } from '@/hooks/members/useMembers';
import { useProjects } from '@/hooks/projects/useProjects';
import type { TaskFormValues } from '@/hooks/tasks/taskForm';
import type { TaskForm } from '@/hooks/tasks/useTaskForm';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Task } from '@/services/tasks.service';

import { PlanningFields } from '../fields/PlanningFields';
import { StatusSheet } from '../fields/StatusSheet';
import { StatusBadge } from '../StatusBadge';
import { STATUSES } from '../taskAppearance';
import { TaskFormNotice } from './TaskFormNotice';

interface TaskFormViewProps {
  taskForm: TaskForm;
  /** The latest version of the edited task. Undefined for a new one. */
  task?: Task;
  /** Someone else has saved the task since editing began. */
  isOutdated?: boolean;
  /** The new task may already exist, so its project and first status are fixed. */
  isUnconfirmed?: boolean;
}

export function TaskFormView({
  taskForm,
  task,
  isOutdated = false,
  isUnconfirmed = false,
}: TaskFormViewProps): ReactNode {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const membersById = useMembersById();
  const { data: projects } = useProjects();
  const { getFieldMessage } = useErrorMessages('tasks');
  const [openSheet, setOpenSheet] = useState<'project' | 'status' | null>(null);

  const { form, uploads, submitForm, isSaving } = taskForm;
  const { control } = form;
  const values = useWatch({ control, compute: (formValues: TaskFormValues) => formValues });
  const { errors } = useFormState({ control });
  const project = projects?.find(({ id }) => id === values.projectId);
  const isArchived = project?.archived ?? false;
  const canEdit = task?.canEdit ?? !isArchived;
  const canAssign = task?.canAssign ?? user.permissions.canAssignTasks;
  const isSharedWithClient = [task?.creatorId ?? user.id, ...values.assigneeIds].some(
    (id) => membersById[id]?.role === 'client',
  );

  function setFields(changes: Partial<TaskFormValues>) {
    for (const name of Object.keys(changes) as (keyof TaskFormValues)[]) {
      form.setValue(name, { ...values, ...changes }[name], {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  function selectProject(projectId: string) {
    const memberIds = projects?.find(({ id }) => id === projectId)?.memberIds ?? [];
    setFields({
      projectId,
      assigneeIds: values.assigneeIds.filter((id) => memberIds.includes(id)),
    });
  }

  return (
    <>
      <ScreenHeader
        backIcon="close"
        onBack={navigation.goBack}
        submit={{ onPress: submitForm, isLoading: isSaving, disabled: !isOnline || !canEdit }}
        subtitle={task && project?.name}
        title={t(task ? 'detail.edit' : 'newTask')}
      />
      <TaskFormNotice canEdit={canEdit} isArchived={isArchived} isOutdated={isOutdated} />
      <FormScrollView>
        <FormTextField
          autoFocus={values.title === '' && !task}
          control={control}
          errorNamespace="tasks"
          label={t('fields.title')}
          name="title"
          placeholder={t('editor.titlePlaceholder')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('description')}
        />
        <FormTextField
          control={control}
          errorNamespace="tasks"
          label={t('fields.description')}
          multiline
          name="description"
          placeholder={t('editor.descriptionPlaceholder')}
        />
        <RowGroup>
          {!task && (
            <FormRow
              disabled={isUnconfirmed}
              error={getFieldMessage(errors.projectId)}
              icon={FolderKanban}
              label={t('fields.project')}
              onPress={() => setOpenSheet('project')}
              placeholder={t('editor.chooseProject')}
              value={project?.name}
            />
          )}
          <FormRow
            disabled={isUnconfirmed}
            icon={CircleDashed}
            label={t('fields.status')}
            onPress={() => setOpenSheet('status')}
            value={t(`status.${values.status}`)}
          >
            <StatusBadge status={values.status} />
          </FormRow>
        </RowGroup>
        <PlanningFields
          canAssign={canAssign && values.projectId !== ''}
          canEdit
          getError={(name) => getFieldMessage(errors[name])}
          onChange={setFields}
          projectId={values.projectId}
          values={values}
        />
        {canAssign && (
          <WikiLinksField
            error={getFieldMessage(errors.wikiLinks)}
            isSharedWithClient={isSharedWithClient}
            onChange={(wikiLinks) => setFields({ wikiLinks })}
            value={values.wikiLinks}
          />
        )}
        <TaskAttachmentsField
          attachments={values.attachments}
          onChange={(attachments) => setFields({ attachments })}
          uploads={uploads}
        />
      </FormScrollView>

      <ProjectPickerSheet
        isOpen={openSheet === 'project'}
        onClose={() => setOpenSheet(null)}
        onSelect={selectProject}
        selectedProjectId={values.projectId}
      />
      {openSheet === 'status' && (
        <StatusSheet
          allowedStatuses={task ? [task.status, ...task.allowedStatuses] : STATUSES}
          onChange={(status) => setFields({ status })}
          onClose={() => setOpenSheet(null)}
          status={values.status}
        />
      )}
    </>
  );
}
