import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { MAX_TITLE_LENGTH } from '@/hooks/tasks/taskInput';
import { type ChecklistActions, useChecklist } from '@/hooks/tasks/useChecklist';
import type { ChecklistItem, Task } from '@/services/tasks.service';

import { useStyles } from './Checklist.styles';
import { ChecklistItemSheet } from './ChecklistItemSheet';

export function Checklist({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { addItem, setItemDone, renameItem, deleteItem } = useChecklist(task.id);
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);

  const itemCount = task.checklist.length;
  const doneCount = task.checklist.filter(({ isDone }) => isDone).length;
  const progressText = t('checklist.progress', { doneCount, itemCount });
  if (itemCount === 0 && !task.canEdit) {
    return null;
  }

  return (
    <>
      <RowGroup title={t('checklist.title')}>
        {itemCount > 0 && (
          <View style={styles.progress}>
            <View style={styles.progressBar}>
              <ProgressBar
                label={progressText}
                progress={doneCount / itemCount}
                tone={doneCount === itemCount ? 'green' : undefined}
              />
            </View>
            <AppText color="muted" variant="caption">
              {progressText}
            </AppText>
          </View>
        )}
        {task.checklist.map((item) => (
          <ItemRow
            isEditable={task.canEdit && isOnline}
            item={item}
            key={item.id}
            onEdit={() => setEditedItem(item)}
            onToggle={(isDone) => setItemDone(item.id, isDone)}
          />
        ))}
        {task.canEdit && <NewItemRow addItem={addItem} isEditable={isOnline} />}
      </RowGroup>
      {editedItem && (
        <ChecklistItemSheet
          onClose={() => setEditedItem(null)}
          onDelete={() => deleteItem(editedItem.id)}
          onSave={(text) => renameItem(editedItem.id, text)}
          text={editedItem.text}
        />
      )}
    </>
  );
}

interface ItemRowProps {
  item: ChecklistItem;
  isEditable: boolean;
  onToggle: (isDone: boolean) => void;
  onEdit: () => void;
}

function ItemRow({ item, isEditable, onToggle, onEdit }: ItemRowProps) {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const text = (
    <AppText color={item.isDone ? 'muted' : 'primary'} style={item.isDone && styles.doneText}>
      {item.text}
    </AppText>
  );
  return (
    <View style={styles.row}>
      <Checkbox
        disabled={!isEditable}
        isChecked={item.isDone}
        label={item.text}
        onChange={onToggle}
      />
      {isEditable ? (
        <AppPressable
          label={t('checklist.edit', { text: item.text })}
          onPress={onEdit}
          style={styles.itemText}
        >
          {text}
        </AppPressable>
      ) : (
        <View style={styles.itemText}>{text}</View>
      )}
    </View>
  );
}

function NewItemRow({
  addItem,
  isEditable,
}: Pick<ChecklistActions, 'addItem'> & { isEditable: boolean }) {
  const { t } = useTranslation(['tasks', 'common']);
  const styles = useStyles();
  const [text, setText] = useState('');
  const itemText = text.trim();

  async function submitItem() {
    if (itemText === '') {
      return;
    }
    setText('');
    if (!(await addItem(itemText))) {
      setText((nextText) => nextText || itemText);
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.addIcon}>
        <Icon color={isEditable ? 'brand' : 'muted'} icon={Plus} />
      </View>
      <AppTextInput
        aria-label={t('checklist.add')}
        editable={isEditable}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={setText}
        onSubmitEditing={() => void submitItem()}
        placeholder={t('checklist.add')}
        returnKeyType="done"
        style={styles.input}
        submitBehavior={itemText === '' ? 'blurAndSubmit' : 'submit'}
        value={text}
      />
      {itemText !== '' && (
        <IconButton
          color="brand"
          disabled={!isEditable}
          icon={Check}
          label={t('common:actions.add')}
          onPress={() => void submitItem()}
        />
      )}
    </View>
  );
}
