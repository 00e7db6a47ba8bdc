import type { ComponentType, ReactNode } from 'react';

import type { RemoteSource } from './remoteFile';

/** A full-screen modal. Mount it to open it; it opens at `initialIndex`. */
export interface ImageViewerProps {
  images: RemoteSource[];
  initialIndex: number;
  backgroundColor: string;
  /** Called for the swipe-to-close gesture and Android's back button. */
  onClose: () => void;
  /** The slots overlay the image and apply their own safe-area insets. */
  renderHeader: (imageIndex: number) => ReactNode;
  renderFooter: (imageIndex: number) => ReactNode;
}

export type ImageViewerComponent = ComponentType<ImageViewerProps>;
