import type { PickedFile } from '@/device/attachmentPicker';

export const MAX_ATTACHMENT_COUNT = 10;
const MAX_FILE_BYTES = 25 * 1024 * 1024;
const MAX_IMAGE_PIXELS = 100_000_000;

const EXTENSIONS_BY_CATEGORY = {
  image: ['jpg', 'jpeg', 'png', 'heic', 'heif'],
  pdf: ['pdf'],
  document: ['doc', 'docx', 'odt', 'odg', 'rtf'],
  spreadsheet: ['xls', 'xlsx', 'ods', 'csv'],
  presentation: ['ppt', 'pptx', 'odp'],
  text: ['txt'],
  archive: ['zip'],
};

export type FileCategory = keyof typeof EXTENSIONS_BY_CATEGORY;

/** The server accepts these types under a name without an extension too. */
const CATEGORIES_BY_MIME_TYPE: Record<string, FileCategory> = {
  'image/jpeg': 'image',
  'image/png': 'image',
  'image/heic': 'image',
  'image/heif': 'image',
  'application/pdf': 'pdf',
};

type RefusalCode =
  | 'unsupported_file_type'
  | 'empty_file'
  | 'file_too_large'
  | 'image_too_large'
  | 'too_many_attachments';

export interface RefusedFile {
  file: PickedFile;
  code: RefusalCode;
}

/** Goes by the extension first, because pickers report many types as `application/octet-stream`. */
export function findFileCategory(fileName: string, mimeType: string): FileCategory | undefined {
  const extension = /\.([^.]+)$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
  const categories = Object.keys(EXTENSIONS_BY_CATEGORY) as FileCategory[];
  return (
    categories.find((category) => EXTENSIONS_BY_CATEGORY[category].includes(extension)) ??
    CATEGORIES_BY_MIME_TYPE[mimeType]
  );
}

function findRefusalCode({
  name,
  mimeType,
  sizeBytes,
  dimensions,
}: PickedFile): RefusalCode | null {
  if (!findFileCategory(name, mimeType)) {
    return 'unsupported_file_type';
  }
  if (sizeBytes === 0) {
    return 'empty_file';
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    return 'file_too_large';
  }
  if (dimensions && dimensions.width * dimensions.height > MAX_IMAGE_PIXELS) {
    return 'image_too_large';
  }
  return null;
}

/** Applies the server's limits before the upload, and accepts at most `remainingCount` files. */
export function validateFiles(
  files: PickedFile[],
  remainingCount: number,
): { acceptedFiles: PickedFile[]; refusedFiles: RefusedFile[] } {
  const acceptedFiles: PickedFile[] = [];
  const refusedFiles: RefusedFile[] = [];
  for (const file of files) {
    const isOverLimit = acceptedFiles.length >= remainingCount;
    const code = findRefusalCode(file) ?? (isOverLimit ? 'too_many_attachments' : null);
    if (code) {
      refusedFiles.push({ file, code });
    } else {
      acceptedFiles.push(file);
    }
  }
  return { acceptedFiles, refusedFiles };
}
