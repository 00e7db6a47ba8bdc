import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_TITLE_LENGTH } from '@/hooks/tasks/taskInput';

interface ChecklistItemSheetProps {
  text: string;
  onSave: (text: string) => void;
  onDelete: () => void;
  onClose: () => void;
}

/** Closing the sheet saves a changed text. */
export function ChecklistItemSheet({
  text,
  onSave,
  onDelete,
  onClose,
}: ChecklistItemSheetProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const [editedText, setEditedText] = useState(text);
  const newText = editedText.trim();

  function handleClose() {
    onClose();
    if (newText !== '' && newText !== text) {
      onSave(newText);
    }
  }

  function handleDelete() {
    onClose();
    onDelete();
  }

  return (
    <Sheet
      footer={
        <>
          <Button
            disabled={newText === ''}
            label={t('common:actions.done')}
            onPress={handleClose}
          />
          <Button
            color="danger"
            label={t('common:actions.delete')}
            onPress={handleDelete}
            variant="text"
          />
        </>
      }
      isOpen
      onClose={handleClose}
      title={t('checklist.item')}
    >
      <TextField
        isLabelHidden
        label={t('checklist.text')}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={setEditedText}
        onSubmitEditing={handleClose}
        value={editedText}
      />
    </Sheet>
  );
}
