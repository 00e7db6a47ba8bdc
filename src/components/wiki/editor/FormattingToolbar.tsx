import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Code from 'lucide-react-native/icons/code';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Table from 'lucide-react-native/icons/table';
import TextQuote from 'lucide-react-native/icons/text-quote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import {
  formatAsCode,
  insertLink,
  insertTable,
  type TextEdit,
  toggleLinePrefix,
  toggleMarker,
} from '@/utils/wiki/markdownEdits';

import { useStyles } from './FormattingToolbar.styles';

interface FormattingToolbarProps {
  onEdit: (edit: TextEdit) => void;
  onInsertTask: () => void;
}

export function FormattingToolbar({ onEdit, onInsertTask }: FormattingToolbarProps): ReactNode {
  const { t } = useTranslation('wiki');
  const styles = useStyles();

  const tools: { label: string; icon: LucideIcon; edit: TextEdit }[] = [
    {
      label: t('toolbar.heading'),
      icon: Heading,
      edit: (text) => toggleLinePrefix(text, () => '## '),
    },
    { label: t('toolbar.bold'), icon: Bold, edit: (text) => toggleMarker(text, '**') },
    { label: t('toolbar.italic'), icon: Italic, edit: (text) => toggleMarker(text, '_') },
    {
      label: t('toolbar.bulletList'),
      icon: List,
      edit: (text) => toggleLinePrefix(text, () => '- '),
    },
    {
      label: t('toolbar.numberedList'),
      icon: ListOrdered,
      edit: (text) => toggleLinePrefix(text, (index) => `${index + 1}. `),
    },
    { label: t('toolbar.link'), icon: Link, edit: (text) => insertLink(text, t('toolbar.link')) },
    { label: t('toolbar.code'), icon: Code, edit: formatAsCode },
    {
      label: t('toolbar.quote'),
      icon: TextQuote,
      edit: (text) => toggleLinePrefix(text, () => '> '),
    },
    {
      label: t('toolbar.table'),
      icon: Table,
      edit: (text) => insertTable(text, t('toolbar.column')),
    },
  ];

  return (
    <View role="toolbar" style={styles.toolbar}>
      <ScrollView
        contentContainerStyle={styles.tools}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        <View style={styles.insertTask}>
          <Chip icon={CircleCheck} label={t('toolbar.insertTask')} onPress={onInsertTask} />
        </View>
        {tools.map(({ label, icon, edit }) => (
          <IconButton
            color="secondary"
            icon={icon}
            iconSize="md"
            key={label}
            label={label}
            onPress={() => onEdit(edit)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
