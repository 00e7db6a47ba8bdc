import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import type { Attachment } from '@/services/attachments.service';

import { ImageGallery } from './ImageGallery';
import { useBubbleStyles, useStyles, useTaskStyles } from './ImageGrid.styles';
import { createBubbleRows, createTaskRows } from './imageGridLayout';
import { AttachmentThumbnail } from './Thumbnail';

interface ImageGridProps {
  images: Attachment[];
  variant: 'bubble' | 'task';
  onLongPress?: () => void;
}

/** Thumbnails that open the viewer. The last tile counts the images that have no tile. */
export function ImageGrid({ images, variant, onLongPress }: ImageGridProps): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const variantStyles = { bubble: useBubbleStyles(), task: useTaskStyles() }[variant];
  const [openImageId, setOpenImageId] = useState<string | null>(null);

  const rows = variant === 'bubble' ? createBubbleRows(images) : createTaskRows(images);
  const tileImages = rows.flatMap((row) => row.images);
  const hiddenCount = images.length - tileImages.length;
  const openIndex = images.findIndex(({ id }) => id === openImageId);

  function openImage({ id }: Attachment) {
    Keyboard.dismiss();
    setOpenImageId(id);
  }

  function renderTile(image: Attachment, aspectRatio: number) {
    const hasCounter = hiddenCount > 0 && image === tileImages[tileImages.length - 1];
    return (
      <AppPressable
        key={image.id}
        label={t(hasCounter ? 'openImageAndMore' : 'openImage', {
          name: image.fileName,
          hiddenCount,
        })}
        onLongPress={onLongPress}
        onPress={() => openImage(image)}
        style={[styles.cell, { aspectRatio }]}
      >
        <AttachmentThumbnail image={image} style={[StyleSheet.absoluteFill, variantStyles.tile]} />
        {hasCounter && (
          <View style={[StyleSheet.absoluteFill, styles.counter]}>
            <AppText color="onFill" variant="heading">{`+${hiddenCount}`}</AppText>
          </View>
        )}
      </AppPressable>
    );
  }

  return (
    <>
      <View style={variantStyles.grid}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={variantStyles.row}>
            {Array.from({ length: row.columnCount }, (_, columnIndex) => {
              const image = row.images[columnIndex];
              return image ? (
                renderTile(image, row.aspectRatio)
              ) : (
                <View key={columnIndex} style={styles.cell} />
              );
            })}
          </View>
        ))}
      </View>
      {openIndex !== -1 && (
        <ImageGallery
          images={images}
          initialIndex={openIndex}
          onClose={() => setOpenImageId(null)}
        />
      )}
    </>
  );
}
