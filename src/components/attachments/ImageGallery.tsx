import type { ReactNode } from 'react';

import { ToastProvider } from '@/components/ui/ToastProvider';
import { useDeviceAdapters } from '@/contexts/DeviceAdaptersContext';
import { ThemeProvider, useTheme } from '@/design/ThemeProvider';
import { useRemoteFiles } from '@/hooks/attachments/useRemoteFiles';
import { type Attachment, getFilePath } from '@/services/attachments.service';

import { GalleryFooter } from './GalleryFooter';
import { GalleryHeader } from './GalleryHeader';

interface ImageGalleryProps {
  images: Attachment[];
  initialIndex: number;
  onClose: () => void;
}

/** The full-screen viewer, dark in both colour schemes. Mount it to open it. */
export function ImageGallery({ images, initialIndex, onClose }: ImageGalleryProps): ReactNode {
  const { colors } = useTheme();
  const { ImageViewer } = useDeviceAdapters();
  const { getRemoteSource } = useRemoteFiles();

  function renderFooter(imageIndex: number) {
    const image = images[imageIndex];
    // The viewer is a native modal, which covers the app's own toast.
    return <ToastProvider>{image && <GalleryFooter image={image} />}</ToastProvider>;
  }

  return (
    <ThemeProvider colorScheme="dark">
      <ImageViewer
        backgroundColor={colors.background.media}
        images={images.map((image) => getRemoteSource(getFilePath(image)))}
        initialIndex={initialIndex}
        onClose={onClose}
        renderFooter={renderFooter}
        renderHeader={(imageIndex) => (
          <GalleryHeader imageIndex={imageIndex} images={images} onClose={onClose} />
        )}
      />
    </ThemeProvider>
  );
}
