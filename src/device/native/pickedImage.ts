import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedFile } from '../attachmentPicker';

export const JPEG_QUALITY = 0.9;

const JPEG_EXTENSIONS = ['jpg', 'jpeg'];
const HEIC_EXTENSIONS = ['heic', 'heif'];
const ACCEPTED_IMAGE_EXTENSIONS: Record<string, string[] | undefined> = {
  'image/jpeg': JPEG_EXTENSIONS,
  'image/png': ['png'],
  'image/heic': HEIC_EXTENSIONS,
  'image/heif': HEIC_EXTENSIONS,
};

const EXTENSION_PATTERN = /\.[^.]*$/;

function ensureExtension(fileName: string, extensions: string[]): string {
  const hasExtension = extensions.some((extension) =>
    fileName.toLowerCase().endsWith(`.${extension}`),
  );
  return hasExtension ? fileName : `${fileName.replace(EXTENSION_PATTERN, '')}.${extensions[0]}`;
}

async function convertToJpeg(file: PickedFile): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(file.uri);
  try {
    const image = await context.renderAsync();
    const { uri, width, height } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return {
      uri,
      name: ensureExtension(file.name, JPEG_EXTENSIONS),
      mimeType: 'image/jpeg',
      sizeBytes: new File(uri).size,
      dimensions: { width, height },
    };
  } finally {
    context.release();
  }
}

/** Returns the image in a type that the server accepts, named to match that type. */
export async function normalizeImage(file: PickedFile): Promise<PickedFile> {
  const extensions = ACCEPTED_IMAGE_EXTENSIONS[file.mimeType];
  if (extensions) {
    // iOS keeps the original name when it exports a photo in another type.
    return { ...file, name: ensureExtension(file.name, extensions) };
  }
  // An undecodable image keeps its type, so the caller's validation rejects it by name and
  // the other files of the selection are kept.
  return convertToJpeg(file).catch(() => file);
}
