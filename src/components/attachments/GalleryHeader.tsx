import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import type { Attachment } from '@/services/attachments.service';

import { useStyles } from './GalleryHeader.styles';

interface GalleryHeaderProps {
  images: Attachment[];
  imageIndex: number;
  onClose: () => void;
}

export function GalleryHeader({ images, imageIndex, onClose }: GalleryHeaderProps): ReactNode {
  const { t } = useTranslation(['attachments', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The offline banner zeroes the top inset of the screens, but the modal covers the banner.
  const topInset = Math.max(insets.top, initialWindowMetrics?.insets.top ?? 0);

  return (
    <View style={[styles.header, { paddingTop: topInset }]}>
      <StatusBar barStyle="light-content" />
      <IconButton icon={X} label={t('common:actions.close')} onPress={onClose} />
      <View style={styles.titles}>
        <AppText ellipsizeMode="middle" numberOfLines={1} role="heading" variant="title">
          {images[imageIndex]?.fileName}
        </AppText>
        {images.length > 1 && (
          <AppText variant="caption">
            {t('viewer.position', { position: imageIndex + 1, total: images.length })}
          </AppText>
        )}
      </View>
    </View>
  );
}
