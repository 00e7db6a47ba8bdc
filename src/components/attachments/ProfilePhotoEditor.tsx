import Camera from 'lucide-react-native/icons/camera';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useProfilePhoto } from '@/hooks/attachments/useProfilePhoto';
import { useRemoteFiles } from '@/hooks/attachments/useRemoteFiles';

import { FileSourceButtons } from './FileSourceButtons';
import { useStyles } from './ProfilePhotoEditor.styles';

export function ProfilePhotoEditor(): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const { id, displayName, avatarUrl } = useCurrentUser();
  const isOnline = useIsOnline();
  const { getRemoteSource } = useRemoteFiles();
  const { picker, removePhoto, isSaving } = useProfilePhoto();
  const source = avatarUrl ? getRemoteSource(avatarUrl) : null;

  return (
    <>
      <AppPressable
        aria-busy={isSaving}
        disabled={isSaving || !isOnline}
        label={t('profilePhoto.change')}
        onPress={picker.openSheet}
        style={styles.button}
      >
        <Avatar id={id} name={displayName} size="xl" source={source} />
        {isSaving && (
          <View style={[StyleSheet.absoluteFill, styles.progress]}>
            <Spinner color="onFill" />
          </View>
        )}
        <View style={[styles.badge, !isOnline && styles.disabledBadge]}>
          <Icon color="onFill" icon={Camera} size="sm" />
        </View>
      </AppPressable>
      <Sheet
        isOpen={picker.isSheetOpen}
        onClose={picker.closeSheet}
        title={t('profilePhoto.title')}
      >
        <FileSourceButtons picker={picker} sources={['camera', 'photoLibrary']} />
        {source && (
          <Button
            color="danger"
            icon={Trash2}
            label={t('profilePhoto.remove')}
            onPress={removePhoto}
            size="md"
            variant="text"
          />
        )}
      </Sheet>
    </>
  );
}
