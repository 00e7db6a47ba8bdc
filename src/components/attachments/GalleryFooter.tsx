import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import { useSavePhoto } from '@/hooks/attachments/useSavePhoto';
import type { Attachment } from '@/services/attachments.service';

import { useStyles } from './GalleryFooter.styles';
import { PermissionNotice } from './PermissionNotice';

export function GalleryFooter({ image }: { image: Attachment }): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { savePhoto, isSaving, isDenied } = useSavePhoto(image);
  const { openFile, isOpening } = useOpenFile(image);

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>
        {!isOnline && <Notice kind="warning" message={t('viewer.offline')} />}
        {isDenied && <PermissionNotice permission="photoSaving" />}
        <View style={styles.actions}>
          <Button
            color="primary"
            disabled={!isOnline}
            icon={Download}
            isLoading={isSaving}
            label={t('viewer.save')}
            onPress={savePhoto}
            size="md"
            style={[styles.action, styles.saveButton]}
            variant="secondary"
          />
          <IconButton
            disabled={!isOnline}
            icon={Share}
            iconSize="md"
            isLoading={isOpening}
            label={t('viewer.share')}
            onPress={openFile}
            style={styles.action}
          />
        </View>
      </View>
    </View>
  );
}
