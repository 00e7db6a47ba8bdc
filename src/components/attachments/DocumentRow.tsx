import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Spinner';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { Attachment } from '@/services/attachments.service';

import { useStyles } from './DocumentRow.styles';
import { FileIcon } from './FileIcon';

interface DocumentRowProps {
  document: Attachment;
  variant: 'bubble' | 'task';
  onLongPress?: () => void;
}

export function DocumentRow({ document, variant, onLongPress }: DocumentRowProps): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const { formatFileSize } = useFormatters();
  const { openFile, isOpening } = useOpenFile(document);
  const size = formatFileSize(document.sizeBytes);
  const isInBubble = variant === 'bubble';

  return (
    <AppPressable
      aria-busy={isOpening}
      feedback={isInBubble ? 'opacity' : 'highlight'}
      label={t('openDocument', { name: document.fileName, size })}
      onLongPress={onLongPress}
      onPress={openFile}
      style={[styles.row, styles[variant]]}
    >
      <FileIcon fileName={document.fileName} mimeType={document.mimeType} />
      <View style={styles.titles}>
        <AppText numberOfLines={2} variant={isInBubble ? 'label' : 'bodyStrong'}>
          {document.fileName}
        </AppText>
        <AppText color="muted" variant="caption">
          {size}
        </AppText>
      </View>
      {isOpening && <Spinner />}
    </AppPressable>
  );
}
