import { Asset } from 'expo-asset';

import type { PickedFile } from '@/device/attachmentPicker';

const PHOTO_DIMENSIONS = { width: 1200, height: 900 };

export const sampleWhiteboardPhoto: PickedFile = {
  uri: Asset.fromModule(require('./samples/whiteboard.jpg')).uri,
  name: 'whiteboard.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 52159,
  dimensions: PHOTO_DIMENSIONS,
};

export const sampleLakePhoto: PickedFile = {
  uri: Asset.fromModule(require('./samples/lake.jpg')).uri,
  name: 'lake.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 44279,
  dimensions: PHOTO_DIMENSIONS,
};

export const sampleDocument: PickedFile = {
  uri: Asset.fromModule(require('./samples/project-brief.pdf')).uri,
  name: 'Project brief.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 15775,
  dimensions: null,
};
