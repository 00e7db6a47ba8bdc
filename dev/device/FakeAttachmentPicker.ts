import { Platform } from 'react-native';

import type { AttachmentPicker, PickedFile, PickResult } from '@/device/attachmentPicker';
import { createUploadBody } from '@/device/native/uploadBody';

import { sampleDocument, sampleLakePhoto, sampleWhiteboardPhoto } from './sampleFiles';

type PickSource = 'camera' | 'photoLibrary' | 'documents';

/** A browser's FormData needs the content as a Blob. */
async function createBrowserUploadBody(file: PickedFile): Promise<FormData> {
  const response = await fetch(file.uri);
  const body = new FormData();
  body.append('fileName', file.name);
  body.append('file', new File([await response.blob()], file.name, { type: file.mimeType }));
  return body;
}

export class FakeAttachmentPicker implements AttachmentPicker {
  openSettingsCount = 0;

  private readonly results: Record<PickSource, PickResult | Error> = {
    camera: { status: 'picked', files: [sampleWhiteboardPhoto] },
    photoLibrary: { status: 'picked', files: [sampleLakePhoto, sampleWhiteboardPhoto] },
    documents: { status: 'picked', files: [sampleDocument] },
  };

  /** Applies to every later pick from `source`. An Error makes the pick reject. */
  setResult(source: PickSource, result: PickResult | Error): void {
    this.results[source] = result;
  }

  takePhoto = (): Promise<PickResult> => this.getResult('camera');

  pickPhotos = async ({ selectionLimit }: { selectionLimit: number }): Promise<PickResult> => {
    const result = await this.getResult('photoLibrary');
    return result.status === 'picked'
      ? { ...result, files: result.files.slice(0, selectionLimit) }
      : result;
  };

  pickDocuments = (): Promise<PickResult> => this.getResult('documents');

  createUploadBody = Platform.OS === 'web' ? createBrowserUploadBody : createUploadBody;

  openSettings = async (): Promise<void> => {
    this.openSettingsCount += 1;
  };

  private async getResult(source: PickSource): Promise<PickResult> {
    const result = this.results[source];
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }
}
