import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/design/ThemeProvider';
import type { Attachment } from '@/services/attachments.service';

import { DocumentRow } from './DocumentRow';
import { ImageGrid } from './ImageGrid';

interface MessageAttachmentsProps {
  attachments: Attachment[];
  width: number;
  onLongPress?: () => void;
}

export function MessageAttachments({
  attachments,
  width,
  onLongPress,
}: MessageAttachmentsProps): ReactNode {
  const { spacing } = useTheme();
  const images = attachments.filter(({ kind }) => kind === 'image');
  const documents = attachments.filter(({ kind }) => kind === 'document');

  if (attachments.length === 0) {
    return null;
  }
  return (
    <View style={{ width, gap: spacing.sm }}>
      {images[0] && (
        // The key resets the grid's state when the list recycles the bubble.
        <ImageGrid images={images} key={images[0].id} onLongPress={onLongPress} variant="bubble" />
      )}
      {documents.map((document) => (
        <DocumentRow
          document={document}
          key={document.id}
          onLongPress={onLongPress}
          variant="bubble"
        />
      ))}
    </View>
  );
}
