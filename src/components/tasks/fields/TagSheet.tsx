import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH, normalizeTag } from '@/hooks/tasks/taskInput';
import { useTags } from '@/hooks/tasks/useTaskList';

import { SheetButtons } from './SheetButtons';

const MAX_SUGGESTION_COUNT = 12;

interface TagSheetProps {
  projectId: string;
  tags: string[];
  onChange: (tags: string[]) => void;
  onClose: () => void;
}

/** Reports the tags once, on closing, including one that is typed and not yet added. */
export function TagSheet({ projectId, tags, onChange, onClose }: TagSheetProps): ReactNode {
  const { t } = useTranslation('tasks');
  const projectTags = useTags(projectId);
  const [editedTags, setEditedTags] = useState<string[] | null>(null);
  const [text, setText] = useState('');

  const selectedTags = editedTags ?? tags;
  const isFull = selectedTags.length >= MAX_TAG_COUNT;
  const typedTag = normalizeTag(text);
  const isAddable = (tag: string) => tag !== '' && !isFull && !selectedTags.includes(tag);
  const suggestions = [
    ...new Set([...projectTags.filter((tag) => tag.includes(typedTag)), typedTag]),
  ]
    .filter(isAddable)
    .slice(0, MAX_SUGGESTION_COUNT);

  function addTag(tag: string) {
    setText('');
    if (isAddable(tag)) {
      setEditedTags([...selectedTags, tag]);
    }
  }

  function handleClose() {
    onClose();
    if (isAddable(typedTag)) {
      onChange([...selectedTags, typedTag]);
    } else if (editedTags) {
      onChange(editedTags);
    }
  }

  return (
    <Sheet
      footer={<SheetButtons onDone={handleClose} />}
      isOpen
      onClose={handleClose}
      title={t('fields.tags')}
    >
      {selectedTags.length > 0 && (
        <ChipRow isWrapping>
          {selectedTags.map((tag) => (
            <Chip
              isSelected
              key={tag}
              label={tag}
              onRemove={() => setEditedTags(selectedTags.filter((other) => other !== tag))}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        editable={!isFull}
        hint={isFull ? t('tags.limit', { limit: MAX_TAG_COUNT }) : undefined}
        isLabelHidden
        label={t('tags.add')}
        maxLength={MAX_TAG_LENGTH}
        onChangeText={setText}
        onSubmitEditing={() => addTag(typedTag)}
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
      />
      {suggestions.length > 0 && (
        <View>
          <SectionHeader title={t('tags.suggestions')} />
          <ChipRow isWrapping>
            {suggestions.map((tag) => (
              <Chip icon={Plus} key={tag} label={tag} onPress={() => addTag(tag)} />
            ))}
          </ChipRow>
        </View>
      )}
    </Sheet>
  );
}
