import { Image, type ImageSource } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useRemoteFiles } from '@/hooks/attachments/useRemoteFiles';
import { useSocketEvent } from '@/hooks/common/useSocketEvent';
import { type Attachment, getThumbnailPath } from '@/services/attachments.service';

import { useStyles } from './Thumbnail.styles';

interface ThumbnailProps {
  source: ImageSource;
  /** Sets the size, so that the space is reserved while the image loads. */
  style: StyleProp<ViewStyle>;
}

/** Decorative. An image that failed to load is requested again after a reconnect. */
export function Thumbnail({ source, style }: ThumbnailProps): ReactNode {
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  useSocketEvent('connection.resumed', () => setHasFailed(false));

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {hasFailed ? (
        <Icon color="muted" icon={ImageOff} />
      ) : (
        <Image
          contentFit="cover"
          onError={() => setHasFailed(true)}
          source={source}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface AttachmentThumbnailProps extends Pick<ThumbnailProps, 'style'> {
  image: Attachment;
}

export function AttachmentThumbnail({ image, style }: AttachmentThumbnailProps): ReactNode {
  const { getRemoteSource } = useRemoteFiles();
  const source = getRemoteSource(getThumbnailPath(image));
  return <Thumbnail source={source} style={style} />;
}
