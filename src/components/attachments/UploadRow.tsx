import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useErrorMessages } from '@/hooks/common/useErrorMessages';
import { useFormatters } from '@/hooks/common/useFormatters';
import { findFileCategory } from '@/utils/attachmentRules';

import { FileIcon } from './FileIcon';
import { useStyles } from './TaskAttachmentsField.styles';
import { Thumbnail } from './Thumbnail';
import type { UploadProps } from './UploadTile';

export function UploadRow({ upload, onRetry, onRemove }: UploadProps): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const { formatFileSize } = useFormatters();
  const { getErrorMessage } = useErrorMessages('attachments');
  const { name, mimeType, sizeBytes, uri } = upload.file;

  const actions = (
    <>
      {upload.status === 'failed' && upload.canRetry && (
        <IconButton
          color="brand"
          icon={RotateCw}
          iconSize="md"
          label={t('upload.retry', { name })}
          onPress={() => onRetry(upload)}
        />
      )}
      <IconButton
        color="muted"
        icon={X}
        iconSize="md"
        label={t(upload.status === 'uploading' ? 'upload.cancel' : 'remove', { name })}
        onPress={() => onRemove(upload)}
      />
    </>
  );

  return (
    <View>
      <ListRow
        action={actions}
        leading={
          findFileCategory(name, mimeType) === 'image' ? (
            <Thumbnail source={{ uri }} style={styles.thumbnail} />
          ) : (
            <FileIcon fileName={name} mimeType={mimeType} />
          )
        }
        subtitle={formatFileSize(sizeBytes)}
        title={name}
      />
      {upload.status === 'uploading' && (
        <View style={styles.status}>
          <ProgressBar label={t('upload.progress', { name })} progress={upload.progress} />
        </View>
      )}
      {upload.status === 'failed' && (
        <View style={styles.status}>
          <FieldError message={getErrorMessage(upload.error)} />
        </View>
      )}
    </View>
  );
}
