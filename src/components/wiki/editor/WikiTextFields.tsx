import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TaskPickerSheet } from '@/components/tasks/TaskPickerSheet';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Divider } from '@/components/ui/Divider';
import { FieldError } from '@/components/ui/FieldError';
import { useErrorMessages } from '@/hooks/common/useErrorMessages';
import type { RelatedTask, WikiPageText } from '@/services/wiki.service';
import { insertText, type TextEdit, type TextSelection } from '@/utils/wiki/markdownEdits';
import { buildTaskLink } from '@/utils/wiki/wikiUrls';

import { FormattingToolbar } from './FormattingToolbar';
import { useStyles } from './WikiTextFields.styles';

interface WikiTextFieldsProps {
  control: Control<WikiPageText>;
  onTaskInserted: (task: RelatedTask) => void;
}

export function WikiTextFields({ control, onTaskInserted }: WikiTextFieldsProps): ReactNode {
  const { t } = useTranslation('wiki');
  const styles = useStyles();
  const { getFieldMessage } = useErrorMessages('wiki');
  const title = useController({ control, name: 'title' });
  const body = useController({ control, name: 'body' });
  const bodyInputRef = useRef<ComponentRef<typeof AppTextInput>>(null);
  const selectionRef = useRef<TextSelection>(undefined);
  // The input owns its selection except right after an edit: a controlled one disturbs typing.
  const [editedSelection, setEditedSelection] = useState<TextSelection>();
  const [isTaskPickerOpen, setIsTaskPickerOpen] = useState(false);
  const titleError = getFieldMessage(title.fieldState.error);
  const bodyError = getFieldMessage(body.fieldState.error);

  function applyEdit(edit: TextEdit): void {
    const text = body.field.value;
    const selection = selectionRef.current ?? { start: text.length, end: text.length };
    const edited = edit({ text, selection });
    bodyInputRef.current?.focus();
    body.field.onChange(edited.text);
    selectionRef.current = edited.selection;
    setEditedSelection(edited.selection);
  }

  function insertTask(task: RelatedTask): void {
    applyEdit((editorText) => insertText(editorText, buildTaskLink(task.id, task.title)));
    onTaskInserted(task);
  }

  return (
    <>
      <View style={styles.titleField}>
        <AppTextInput
          aria-label={t('editor.titleLabel')}
          onChangeText={title.field.onChange}
          onSubmitEditing={() => bodyInputRef.current?.focus()}
          placeholder={t('editor.titleLabel')}
          returnKeyType="next"
          style={styles.titleInput}
          submitBehavior="submit"
          value={title.field.value}
        />
        {!!titleError && <FieldError message={titleError} />}
      </View>
      <Divider />
      <AppTextInput
        aria-label={t('editor.bodyLabel')}
        multiline
        onChangeText={(text) => {
          setEditedSelection(undefined);
          body.field.onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setEditedSelection(undefined);
        }}
        placeholder={t('editor.bodyPlaceholder')}
        ref={bodyInputRef}
        selection={editedSelection}
        style={styles.bodyInput}
        value={body.field.value}
      />
      {!!bodyError && (
        <View style={styles.bodyError}>
          <FieldError message={bodyError} />
        </View>
      )}
      <FormattingToolbar onEdit={applyEdit} onInsertTask={() => setIsTaskPickerOpen(true)} />
      <TaskPickerSheet
        isOpen={isTaskPickerOpen}
        onClose={() => setIsTaskPickerOpen(false)}
        onSelect={insertTask}
      />
    </>
  );
}
