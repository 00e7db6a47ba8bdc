import { createContext, use, type ReactElement } from 'react';
import { Platform, type ImageURISource } from 'react-native';
import ImageViewing from 'react-native-image-viewing';

import type { ImageViewerProps } from '../imageViewer';
import type { RemoteSource } from '../remoteFile';

type Slots = Pick<ImageViewerProps, 'renderHeader' | 'renderFooter'>;

// The library takes its slots as component types. Passing the render functions through a
// context keeps those types constant, so a re-render does not remount the slots.
const SlotsContext = createContext<Slots | null>(null);

function HeaderSlot({ imageIndex }: { imageIndex: number }) {
  return use(SlotsContext)?.renderHeader(imageIndex);
}

function FooterSlot({ imageIndex }: { imageIndex: number }) {
  return use(SlotsContext)?.renderFooter(imageIndex);
}

/**
 * On Android, React Native 0.86's Image sends `headers` only when its source is an array, while
 * the library reads `uri` and `headers` from the source itself. The result satisfies both.
 */
function buildImageSource(source: RemoteSource): ImageURISource {
  return Platform.OS === 'android' ? Object.assign([source], source) : source;
}

export function NativeImageViewer({
  images,
  initialIndex,
  backgroundColor,
  onClose,
  renderHeader,
  renderFooter,
}: ImageViewerProps): ReactElement {
  return (
    <SlotsContext value={{ renderHeader, renderFooter }}>
      <ImageViewing
        visible
        images={images.map(buildImageSource)}
        imageIndex={initialIndex}
        backgroundColor={backgroundColor}
        onRequestClose={onClose}
        HeaderComponent={HeaderSlot}
        FooterComponent={FooterSlot}
      />
    </SlotsContext>
  );
}
