import type { Attachment } from '@/services/attachments.service';

const MAX_BUBBLE_TILE_COUNT = 4;
const TASK_COLUMN_COUNT = 3;

/** A single image keeps its shape within these ratios, and is cropped beyond them. */
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

export interface GridRow {
  images: Attachment[];
  /** Columns beyond the row's images stay empty. */
  columnCount: number;
  /** The width of each tile divided by its height. */
  aspectRatio: number;
}

function createSquareRows(images: Attachment[], columnCount: number): GridRow[] {
  return Array.from({ length: Math.ceil(images.length / columnCount) }, (_, rowIndex) => ({
    images: images.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    columnCount,
    aspectRatio: 1,
  }));
}

function getAspectRatio({ width, height }: Attachment): number {
  const aspectRatio = width && height ? width / height : 1;
  return Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** At most 2×2 tiles. Of three images, the first spans both columns. */
export function createBubbleRows(images: Attachment[]): GridRow[] {
  const [firstImage, ...otherImages] = images;
  if (firstImage && images.length === 1) {
    return [{ images, columnCount: 1, aspectRatio: getAspectRatio(firstImage) }];
  }
  if (firstImage && images.length === 3) {
    const wideRow = { images: [firstImage], columnCount: 1, aspectRatio: MAX_ASPECT_RATIO };
    return [wideRow, ...createSquareRows(otherImages, 2)];
  }
  return createSquareRows(images.slice(0, MAX_BUBBLE_TILE_COUNT), 2);
}

export function createTaskRows(images: Attachment[]): GridRow[] {
  return createSquareRows(images, TASK_COLUMN_COUNT);
}
