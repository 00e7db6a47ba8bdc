import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { Upload } from '@/services/uploadQueue';
import { findFileCategory } from '@/utils/attachmentRules';

import { FileIcon } from './FileIcon';
import { Thumbnail } from './Thumbnail';
import { useStyles } from './UploadTile.styles';

export interface UploadProps {
  upload: Upload;
  onRetry: (upload: Upload) => void;
  onRemove: (upload: Upload) => void;
}

export function UploadTile({ upload, onRetry, onRemove }: UploadProps): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const { formatFileSize } = useFormatters();
  const { name, mimeType, sizeBytes, uri } = upload.file;
  const isImage = findFileCategory(name, mimeType) === 'image';

  return (
    <View style={styles.container}>
      <View style={[styles.tile, upload.status === 'failed' && styles.failedTile]}>
        {isImage ? (
          <Thumbnail source={{ uri }} style={styles.image} />
        ) : (
          <View style={styles.document}>
            <FileIcon fileName={name} mimeType={mimeType} />
            <View style={styles.titles}>
              <AppText ellipsizeMode="middle" numberOfLines={1} variant="label">
                {name}
              </AppText>
              <AppText color="muted" numberOfLines={1} variant="caption">
                {formatFileSize(sizeBytes)}
              </AppText>
            </View>
          </View>
        )}
        {upload.status === 'uploading' && (
          <View style={styles.progress}>
            <ProgressBar label={t('upload.progress', { name })} progress={upload.progress} />
          </View>
        )}
        {upload.status === 'failed' && (
          <View style={[StyleSheet.absoluteFill, isImage && styles.dimming]}>
            {upload.canRetry ? (
              <AppPressable
                label={t('upload.retry', { name })}
                onPress={() => onRetry(upload)}
                style={styles.failureArea}
              >
                <View style={styles.failureMark}>
                  <Icon color="onFill" icon={RotateCw} />
                </View>
              </AppPressable>
            ) : (
              <View style={styles.failureArea}>
                <View style={styles.failureMark}>
                  <Icon color="onFill" icon={CircleAlert} />
                </View>
              </View>
            )}
          </View>
        )}
      </View>
      <AppPressable
        label={t(upload.status === 'uploading' ? 'upload.cancel' : 'remove', { name })}
        onPress={() => onRemove(upload)}
        style={styles.removeButton}
      >
        <View style={styles.removeMark}>
          <Icon color="onFill" icon={X} size="xs" strokeWidth={2.5} />
        </View>
      </AppPressable>
    </View>
  );
}
