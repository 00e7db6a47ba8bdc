import type { LucideIcon } from 'lucide-react-native';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import type { ButtonAction } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useMentionSuggestions } from '@/hooks/chat/useMentionSuggestions';
import type { MentionCandidate } from '@/services/messages.service';
import {
  changeDraftText,
  type Draft,
  findMentionQuery,
  insertMention,
  MAX_MESSAGE_LENGTH,
  serializeDraft,
} from '@/utils/chat/draft';

import { useStyles } from './DraftField.styles';
import { MentionSuggestions } from './MentionSuggestions';

interface DraftFieldProps {
  conversationId: string;
  label: string;
  draft: Draft;
  /** A message with files needs no text. */
  hasFiles: boolean;
  autoFocus: boolean;
  submit: ButtonAction & { icon: LucideIcon };
  onChange: (draft: Draft) => void;
  /** Buttons inside the capsule. */
  children?: ReactNode;
}

export function DraftField({
  conversationId,
  label,
  draft,
  hasFiles,
  autoFocus,
  submit,
  onChange,
  children,
}: DraftFieldProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const inputRef = useRef<ComponentRef<typeof AppTextInput>>(null);
  // The platform reports no caret for text set by the app, so it is then assumed at the end.
  const [selectionEnd, setSelectionEnd] = useState<number | null>(null);
  const caretIndex = selectionEnd ?? draft.text.length;
  const suggestions = useMentionSuggestions(conversationId, findMentionQuery(draft, caretIndex));
  const text = serializeDraft(draft);
  // The server counts code points.
  const excessLength = [...text].length - MAX_MESSAGE_LENGTH;
  const canSubmit = isOnline && (text !== '' || hasFiles) && excessLength <= 0;

  function selectPerson(person: MentionCandidate) {
    onChange(insertMention(draft, caretIndex, person));
    setSelectionEnd(null);
    inputRef.current?.focus();
  }

  return (
    <>
      {suggestions.length > 0 && (
        <MentionSuggestions onSelect={selectPerson} people={suggestions} />
      )}
      <View style={styles.row}>
        <View style={styles.capsule}>
          <AppTextInput
            aria-label={label}
            autoFocus={autoFocus}
            multiline
            onChangeText={(changedText) => onChange(changeDraftText(draft, changedText))}
            onSelectionChange={({ nativeEvent }) => setSelectionEnd(nativeEvent.selection.end)}
            placeholder={label}
            ref={inputRef}
            style={styles.input}
            value={draft.text}
          />
          <View style={styles.buttons}>{children}</View>
        </View>
        <IconButton
          {...submit}
          disabled={!canSubmit}
          iconSize="md"
          style={styles.submit}
          variant="filled"
        />
      </View>
      {excessLength > 0 && <FieldError message={t('composer.tooLong', { count: excessLength })} />}
    </>
  );
}
