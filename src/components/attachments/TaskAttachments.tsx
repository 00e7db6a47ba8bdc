import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTheme } from '@/design/ThemeProvider';
import type { Attachment } from '@/services/attachments.service';

import { DocumentRow } from './DocumentRow';
import { ImageGrid } from './ImageGrid';

export function TaskAttachments({ attachments }: { attachments: Attachment[] }): ReactNode {
  const { t } = useTranslation('attachments');
  const { spacing } = useTheme();
  const images = attachments.filter(({ kind }) => kind === 'image');
  const documents = attachments.filter(({ kind }) => kind === 'document');

  if (attachments.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('title')} />
      <View style={{ gap: spacing.sm }}>
        {images.length > 0 && <ImageGrid images={images} variant="task" />}
        {documents.length > 0 && (
          <RowGroup>
            {documents.map((document) => (
              <DocumentRow document={document} key={document.id} variant="task" />
            ))}
          </RowGroup>
        )}
      </View>
    </View>
  );
}
