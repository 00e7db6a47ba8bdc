import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync, type PermissionResponse } from 'expo-media-library';

import { mockAndroid, mockIos } from '@dev/device/testing/mockPlatform';

import { nativePhotoSaver } from './nativePhotoSaver';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn() },
}));

const photo = {
  uri: 'https://team.example/attachments/1',
  headers: { Authorization: 'Bearer token-1' },
  name: 'lake.jpg',
  mimeType: 'image/jpeg',
};
const downloadSpy = jest.spyOn(File, 'downloadFileAsync');

function mockPermission(granted: boolean) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockIos();
  mockPermission(true);
});

it('adds the downloaded image to the photos when access is granted', async () => {
  expect(await nativePhotoSaver.savePhoto(photo)).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/lake\.jpg$/));
});

it('asks for add-only access', async () => {
  await nativePhotoSaver.savePhoto(photo);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

it.each([
  ['iOS', mockIos],
  ['Android 10', () => mockAndroid(29)],
])('reports denied without downloading on %s', async (_platformName, mockPlatform) => {
  mockPlatform();
  mockPermission(false);

  expect(await nativePhotoSaver.savePhoto(photo)).toBe('denied');
  expect(downloadSpy).not.toHaveBeenCalled();
});

it('saves without a prompt on Android 11', async () => {
  mockAndroid(30);

  expect(await nativePhotoSaver.savePhoto(photo)).toBe('saved');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it('deletes the download after saving', async () => {
  await nativePhotoSaver.savePhoto(photo);

  expect(downloadSpy.mock.lastCall?.[1].exists).toBe(false);
});

it('rejects and saves nothing when the download fails', async () => {
  downloadSpy.mockRejectedValueOnce(new Error('response has status 404'));

  await expect(nativePhotoSaver.savePhoto(photo)).rejects.toThrow('404');
  expect(Asset.create).not.toHaveBeenCalled();
});
