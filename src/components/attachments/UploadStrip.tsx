import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import type { AttachmentUploads } from '@/hooks/attachments/useAttachmentUploads';
import { useErrorMessages } from '@/hooks/common/useErrorMessages';

import { useStyles } from './UploadStrip.styles';
import { UploadTile } from './UploadTile';

/** The composer's files, with the first failure beneath them, since its tile may be off screen. */
export function UploadStrip({ uploads }: { uploads: AttachmentUploads }): ReactNode {
  const { t } = useTranslation(['attachments', 'common']);
  const styles = useStyles();
  const { getErrorMessage } = useErrorMessages('attachments');
  const failedUpload = uploads.items.find((upload) => upload.status === 'failed');
  const scrollViewRef = useRef<ScrollView>(null);
  const previousCountRef = useRef(0);

  function revealAddedFiles() {
    if (uploads.items.length > previousCountRef.current) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
    previousCountRef.current = uploads.items.length;
  }

  if (uploads.items.length === 0) {
    return null;
  }
  return (
    <View style={styles.strip}>
      <ScrollView
        contentContainerStyle={styles.tiles}
        horizontal
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={revealAddedFiles}
        ref={scrollViewRef}
        showsHorizontalScrollIndicator={false}
      >
        {uploads.items.map((upload) => (
          <UploadTile
            key={upload.id}
            onRemove={uploads.removeUpload}
            onRetry={uploads.retryUpload}
            upload={upload}
          />
        ))}
      </ScrollView>
      {failedUpload && (
        <View style={styles.error}>
          <View style={styles.errorMessage}>
            <FieldError
              message={t('fileError', {
                name: failedUpload.file.name,
                reason: getErrorMessage(failedUpload.error),
              })}
            />
          </View>
          {failedUpload.canRetry && (
            <Button
              label={t('common:actions.retry')}
              onPress={() => uploads.retryUpload(failedUpload)}
              size="sm"
              variant="text"
            />
          )}
        </View>
      )}
    </View>
  );
}
