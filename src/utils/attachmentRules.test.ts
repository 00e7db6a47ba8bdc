import type { PickedFile } from '@/device/attachmentPicker';

import { validateFiles } from './attachmentRules';

function createFile(fields: Partial<PickedFile>): PickedFile {
  const mimeType = 'application/octet-stream';
  return { uri: 'file:///a', name: 'a.pdf', mimeType, sizeBytes: 100, dimensions: null, ...fields };
}

describe('validateFiles', () => {
  it.each<Partial<PickedFile>>([
    { sizeBytes: 25 * 1024 * 1024 },
    { name: 'SCAN.PDF' },
    { name: 'Звіт Größe 50%.pdf' },
    { name: 'offer.v2.docx' },
    { name: 'scan', mimeType: 'application/pdf' },
    { name: 'IMG_1.HEIC', dimensions: { width: 10_000, height: 10_000 } },
  ])('accepts %j', (fields) => {
    const file = createFile(fields);

    expect(validateFiles([file], 10)).toEqual({ acceptedFiles: [file], refusedFiles: [] });
  });

  it.each<[Partial<PickedFile>, string]>([
    [{ sizeBytes: 25 * 1024 * 1024 + 1 }, 'file_too_large'],
    [{ sizeBytes: 0 }, 'empty_file'],
    [{ name: 'clip.mp4', mimeType: 'video/mp4' }, 'unsupported_file_type'],
    [{ name: 'broken.webp', mimeType: 'image/webp' }, 'unsupported_file_type'],
    [{ name: 'pdf' }, 'unsupported_file_type'],
    [{ name: 'a.jpg', dimensions: { width: 10_001, height: 10_000 } }, 'image_too_large'],
  ])('refuses %j as %s', (fields, code) => {
    const file = createFile(fields);

    expect(validateFiles([file], 10).refusedFiles).toEqual([{ file, code }]);
  });

  it('does not count a refused file towards the limit', () => {
    const files = [createFile({ sizeBytes: 0 }), createFile({ name: 'b.pdf' })];

    expect(validateFiles(files, 1).acceptedFiles).toEqual([files[1]]);
  });
});
