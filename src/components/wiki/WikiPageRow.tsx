import BookOpen from 'lucide-react-native/icons/book-open';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { useEditedLabel } from '@/hooks/wiki/useEditedLabel';
import { useHasWikiDraft } from '@/hooks/wiki/wikiDrafts';
import type { WikiPageSummary } from '@/services/wiki.service';

import { SharedBadge } from './SharedBadge';
import { useStyles } from './WikiPageRow.styles';

interface WikiPageRowProps {
  page: WikiPageSummary;
  onPress: (page: WikiPageSummary) => void;
}

export function WikiPageRow({ page, onPress }: WikiPageRowProps): ReactNode {
  const { t } = useTranslation('wiki');
  const styles = useStyles();
  const editedLabel = useEditedLabel(page);
  const hasDraft = useHasWikiDraft(page.id);
  const labels = [
    page.displayTitle,
    editedLabel,
    page.isSharedWithClient && t('sharedWithClient'),
    hasDraft && t('list.draft'),
  ];

  return (
    <AppPressable
      feedback="highlight"
      label={labels.filter(Boolean).join(', ')}
      onPress={() => onPress(page)}
      style={styles.row}
    >
      <IconTile icon={BookOpen} size="lg" />
      <View style={styles.texts}>
        <AppText numberOfLines={2} variant="title">
          {page.displayTitle}
        </AppText>
        <AppText color="muted" numberOfLines={2} variant="secondary">
          {editedLabel}
        </AppText>
        {(page.isSharedWithClient || hasDraft) && (
          <View style={styles.badges}>
            {page.isSharedWithClient && <SharedBadge />}
            {hasDraft && <Badge icon={PencilLine} label={t('list.draft')} tone="brand" />}
          </View>
        )}
      </View>
    </AppPressable>
  );
}
