import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import type { ImageViewerProps } from '@/device/imageViewer';

/** Has no zoom. Pressing the left or right edge stands in for a swipe. */
export function FakeImageViewer({
  images,
  initialIndex,
  backgroundColor,
  onClose,
  renderHeader,
  renderFooter,
}: ImageViewerProps): ReactElement {
  const [imageIndex, setImageIndex] = useState(initialIndex);

  return (
    <Modal visible onRequestClose={onClose}>
      <View style={[styles.fill, { backgroundColor }]}>
        <Image
          testID="image-viewer-image"
          source={images[imageIndex]}
          contentFit="contain"
          style={styles.fill}
        />
        {imageIndex > 0 && (
          <Pressable
            role="button"
            aria-label="Previous image"
            onPress={() => setImageIndex(imageIndex - 1)}
            style={[styles.edge, styles.leftEdge]}
          />
        )}
        {imageIndex < images.length - 1 && (
          <Pressable
            role="button"
            aria-label="Next image"
            onPress={() => setImageIndex(imageIndex + 1)}
            style={[styles.edge, styles.rightEdge]}
          />
        )}
        <View style={styles.header}>{renderHeader(imageIndex)}</View>
        <View style={styles.footer}>{renderFooter(imageIndex)}</View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  edge: { position: 'absolute', top: 0, bottom: 0, width: '30%', outlineWidth: 0 },
  leftEdge: { left: 0 },
  rightEdge: { right: 0 },
  header: { position: 'absolute', top: 0, width: '100%' },
  footer: { position: 'absolute', bottom: 0, width: '100%' },
});
