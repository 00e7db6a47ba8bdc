import type { PickedFile } from '../attachmentPicker';

export async function createUploadBody(file: PickedFile): Promise<FormData> {
  const body = new FormData();
  body.append('fileName', file.name);
  // React Native reads a part of this shape from `uri` in native code, outside the JS heap.
  // The DOM typings of FormData do not include it, hence the cast.
  const filePart = { uri: file.uri, name: file.name, type: file.mimeType };
  body.append('file', filePart as unknown as Blob);
  return body;
}
