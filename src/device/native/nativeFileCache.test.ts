import { Image } from 'expo-image';

import { downloadFile } from './downloadFile';
import { nativeFileCache } from './nativeFileCache';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

it('clears the image caches', async () => {
  await nativeFileCache.clearFiles();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('deletes downloaded files', async () => {
  const file = await downloadFile({
    uri: 'https://team.example/attachments/1',
    headers: {},
    name: 'report.pdf',
    mimeType: 'application/pdf',
  });

  await nativeFileCache.clearFiles();

  expect(file.exists).toBe(false);
});
