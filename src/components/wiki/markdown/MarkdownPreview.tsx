import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useMarkdownDocument } from '@/hooks/wiki/useMarkdownDocument';
import type { RelatedTask, WikiPageText } from '@/services/wiki.service';

import { useStyles } from './MarkdownPreview.styles';
import { MarkdownView } from './MarkdownView';

interface MarkdownPreviewProps extends WikiPageText {
  relatedTasks: RelatedTask[];
}

/** A title and body that are not the current page: a draft or a revision. */
export function MarkdownPreview({ title, body, relatedTasks }: MarkdownPreviewProps): ReactNode {
  const styles = useStyles();
  const { blocks } = useMarkdownDocument(body);

  return (
    <MarkdownView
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
