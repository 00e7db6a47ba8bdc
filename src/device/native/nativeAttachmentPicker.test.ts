import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { PermissionsAndroid } from 'react-native';

import { mockAndroid, mockIos } from '@dev/device/testing/mockPlatform';

import { nativeAttachmentPicker } from './nativeAttachmentPicker';

const mockRenderImage = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ renderAsync: mockRenderImage, release: jest.fn() }) },
}));

const CANCELLED = { canceled: true, assets: null } as const;

function createCachedFile(name: string, sizeBytes: number): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(sizeBytes));
  return file.uri;
}

function createImageResult(overrides: Partial<ImagePicker.ImagePickerAsset> = {}) {
  const asset = {
    uri: createCachedFile('export.jpg', 2048),
    fileName: 'IMG_1.JPG',
    mimeType: 'image/jpeg',
    width: 400,
    height: 300,
    ...overrides,
  };
  return { canceled: false as const, assets: [asset] };
}

function mockCameraPermission(granted: boolean) {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as ImagePicker.CameraPermissionResponse);
}

function mockLibrarySelection(overrides?: Partial<ImagePicker.ImagePickerAsset>) {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(createImageResult(overrides));
}

function mockDocumentSelection(name: string, mimeType?: string) {
  const asset = { uri: createCachedFile('document', 64), name, mimeType, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockIos();
  const convertedImage = { uri: createCachedFile('converted.jpg', 512), width: 400, height: 300 };
  mockRenderImage.mockResolvedValue({ saveAsync: async () => convertedImage, release: jest.fn() });
});

describe('takePhoto', () => {
  it('returns the photo when access is granted', async () => {
    mockCameraPermission(true);
    jest
      .mocked(ImagePicker.launchCameraAsync)
      .mockResolvedValue(createImageResult({ fileName: null }));

    expect(await nativeAttachmentPicker.takePhoto()).toEqual({
      status: 'picked',
      files: [
        {
          uri: expect.stringContaining('export.jpg'),
          name: 'export.jpg',
          mimeType: 'image/jpeg',
          sizeBytes: 2048,
          dimensions: { width: 400, height: 300 },
        },
      ],
    });
  });

  it('reports denied without opening the camera', async () => {
    mockCameraPermission(false);

    expect(await nativeAttachmentPicker.takePhoto()).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports denied when Android 9 refuses storage access', async () => {
    mockAndroid(28);
    mockCameraPermission(true);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

    expect(await nativeAttachmentPicker.takePhoto()).toEqual({ status: 'denied' });
  });

  it('reports a cancellation', async () => {
    mockCameraPermission(true);
    jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(CANCELLED);

    expect(await nativeAttachmentPicker.takePhoto()).toEqual({ status: 'cancelled' });
  });
});

describe('pickPhotos', () => {
  const pickPhotos = () => nativeAttachmentPicker.pickPhotos({ selectionLimit: 4 });

  it('works while camera access is denied', async () => {
    mockCameraPermission(false);
    mockLibrarySelection();

    expect(await pickPhotos()).toMatchObject({ status: 'picked', files: [{ name: 'IMG_1.JPG' }] });
  });

  it('limits the selection', async () => {
    mockLibrarySelection();

    await pickPhotos();

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 4 }),
    );
  });

  it('reports a cancellation', async () => {
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(CANCELLED);

    expect(await pickPhotos()).toEqual({ status: 'cancelled' });
  });

  it.each([
    ['scan.png', 'image/png'],
    ['IMG_2.HEIC', 'image/heic'],
  ])('leaves %s unconverted', async (name, mimeType) => {
    mockLibrarySelection({ fileName: name, mimeType });

    expect(await pickPhotos()).toMatchObject({ files: [{ name, mimeType, sizeBytes: 2048 }] });
  });

  it('converts WebP to JPEG', async () => {
    mockLibrarySelection({ fileName: 'logo.v2.webp', mimeType: 'image/webp' });

    expect(await pickPhotos()).toMatchObject({
      files: [{ name: 'logo.v2.jpg', mimeType: 'image/jpeg', sizeBytes: 512 }],
    });
  });

  it('returns an undecodable image with its original type', async () => {
    mockLibrarySelection({ fileName: 'logo.webp', mimeType: 'image/webp' });
    mockRenderImage.mockRejectedValue(new Error('Decoding failed'));

    expect(await pickPhotos()).toMatchObject({ files: [{ mimeType: 'image/webp' }] });
  });

  it('renames a HEIC photo that the system exported as JPEG', async () => {
    mockLibrarySelection({ fileName: 'IMG_2.HEIC', mimeType: 'image/jpeg' });

    expect(await pickPhotos()).toMatchObject({ files: [{ name: 'IMG_2.jpg' }] });
  });
});

describe('pickDocuments', () => {
  it('returns a document under its own name', async () => {
    mockDocumentSelection('Звіт Größe 50%.pdf', 'application/pdf');

    expect(await nativeAttachmentPicker.pickDocuments()).toMatchObject({
      status: 'picked',
      files: [{ name: 'Звіт Größe 50%.pdf', sizeBytes: 64, dimensions: null }],
    });
  });

  it('declares a document of unknown type as binary', async () => {
    mockDocumentSelection('plan.docx');

    expect(await nativeAttachmentPicker.pickDocuments()).toMatchObject({
      files: [{ mimeType: 'application/octet-stream' }],
    });
  });

  it('converts a WebP file to JPEG', async () => {
    mockDocumentSelection('logo.webp', 'image/webp');

    expect(await nativeAttachmentPicker.pickDocuments()).toMatchObject({
      files: [{ name: 'logo.jpg', mimeType: 'image/jpeg' }],
    });
  });

  it('reports a cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);

    expect(await nativeAttachmentPicker.pickDocuments()).toEqual({ status: 'cancelled' });
  });
});

describe('createUploadBody', () => {
  it('carries the file name unencoded in its own field', async () => {
    const name = 'Звіт Größe 50%.pdf';
    const file = { uri: 'file:///a', name, mimeType: 'application/pdf', sizeBytes: 1 };

    const body = await nativeAttachmentPicker.createUploadBody({ ...file, dimensions: null });

    expect(body.getAll('fileName')).toEqual([name]);
  });
});
