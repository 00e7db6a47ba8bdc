import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMarkdownDocument } from '@/hooks/wiki/useMarkdownDocument';
import type { RelatedTask, WikiPageText } from '@/services/wiki.service';

import { useStyles } from './MarkdownPreview.styles';
import { MarkdownView } from './MarkdownView';

interface MarkdownPreviewProps extends WikiPageText {
  relatedTasks: RelatedTask[];
}

/** A title and body that are not the current page: a draft or a revision. */
export function MarkdownPreview({ title, body, relatedTasks }: MarkdownPreviewProps): ReactNode {
  const { t } = useTranslation('wiki');
  const styles = useStyles();
  const { blocks } = useMarkdownDocument(body);

  return (
    <MarkdownView
      ListEmptyComponent={<EmptyState icon={BookOpen} title={t('page.emptyTitle')} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText variant="largeTitle">{title}</AppText>
        </View>
      }
      blocks={blocks}
      relatedTasks={relatedTasks}
    />
  );
}
