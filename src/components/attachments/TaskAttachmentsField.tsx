import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow } from '@/components/ui/FormRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { AttachmentUploads } from '@/hooks/attachments/useAttachmentUploads';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { Attachment } from '@/services/attachments.service';

import { AttachmentSourceSheet } from './AttachmentSourceSheet';
import { FileIcon } from './FileIcon';
import { useStyles } from './TaskAttachmentsField.styles';
import { AttachmentThumbnail } from './Thumbnail';
import { UploadRow } from './UploadRow';

interface TaskAttachmentsFieldProps {
  /** The task's saved files that the user has not removed. */
  attachments: Attachment[];
  onChange: (attachments: Attachment[]) => void;
  uploads: AttachmentUploads;
}

export function TaskAttachmentsField({
  attachments,
  onChange,
  uploads,
}: TaskAttachmentsFieldProps): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const { formatFileSize } = useFormatters();

  function renderSavedFile(attachment: Attachment) {
    return (
      <ListRow
        action={
          <IconButton
            color="muted"
            icon={X}
            iconSize="md"
            label={t('remove', { name: attachment.fileName })}
            onPress={() => onChange(attachments.filter(({ id }) => id !== attachment.id))}
          />
        }
        key={attachment.id}
        leading={
          attachment.kind === 'image' ? (
            <AttachmentThumbnail image={attachment} style={styles.thumbnail} />
          ) : (
            <FileIcon fileName={attachment.fileName} mimeType={attachment.mimeType} />
          )
        }
        subtitle={formatFileSize(attachment.sizeBytes)}
        title={attachment.fileName}
      />
    );
  }

  return (
    <>
      <RowGroup title={t('title')}>
        {attachments.map(renderSavedFile)}
        {uploads.items.map((upload) => (
          <UploadRow
            key={upload.id}
            onRemove={uploads.removeUpload}
            onRetry={uploads.retryUpload}
            upload={upload}
          />
        ))}
        <FormRow icon={Paperclip} label={t('addAttachment')} onPress={uploads.picker.openSheet} />
      </RowGroup>
      <AttachmentSourceSheet picker={uploads.picker} />
    </>
  );
}
