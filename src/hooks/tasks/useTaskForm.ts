import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { useAttachmentUploads } from '@/hooks/attachments/useAttachmentUploads';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useErrorToast } from '@/hooks/common/useErrorToast';
import type { Task } from '@/services/tasks.service';
import { applyFieldErrors } from '@/utils/fieldErrors';

import { storeTask, taskKeys } from './taskCache';
import { taskFormSchema, type TaskFormValues } from './taskForm';

interface TaskFormOptions {
  initialValues: TaskFormValues;
  saveTask: (values: TaskFormValues) => Promise<Task>;
  onSaved: (task: Task) => void;
}

export interface TaskForm {
  form: UseFormReturn<TaskFormValues>;
  uploads: ReturnType<typeof useAttachmentUploads>;
  submitForm: () => void;
  isSaving: boolean;
}

export function useTaskForm({ initialValues, saveTask, onSaved }: TaskFormOptions): TaskForm {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const form = useForm<TaskFormValues>({
    resolver: zodResolver(taskFormSchema),
    defaultValues: initialValues,
  });
  const { isDirty } = useFormState({ control: form.control });
  const attachments = useWatch({ control: form.control, name: 'attachments' });
  const uploads = useAttachmentUploads({ existingCount: attachments.length });
  const { allowLeaving } = useDiscardGuard(isDirty || uploads.items.length > 0);

  const mutation = useMutation({
    /** Resolves to null after a failed upload, which the uploads hook has reported. */
    async mutationFn(values: TaskFormValues) {
      const completedUploads = await uploads.waitForUploads();
      if (!completedUploads) {
        return null;
      }
      const newAttachments = completedUploads.map(({ attachment }) => attachment);
      return saveTask({ ...values, attachments: [...values.attachments, ...newAttachments] });
    },
    onSuccess(task) {
      if (task) {
        queryClient.setQueryData<Task>(taskKeys.detail(task.id), (cached) => cached ?? task);
        storeTask(queryClient, task);
      }
    },
    onError(error) {
      if (!applyFieldErrors(form, error)) {
        showErrorToast(error);
      }
    },
  });

  function saveValues(values: TaskFormValues) {
    // A callback of `mutate` does not run once the screen has closed.
    mutation.mutate(values, {
      onSuccess(task) {
        if (task) {
          allowLeaving();
          onSaved(task);
        }
      },
    });
  }

  return {
    form,
    uploads,
    submitForm: () => void form.handleSubmit(saveValues)(),
    isSaving: mutation.isPending || !!mutation.data,
  };
}
