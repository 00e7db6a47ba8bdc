import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { RemoteFile } from '../remoteFile';

export const DOWNLOAD_DIRECTORY_NAME = 'Downloads';

// Path separators, control characters, and the characters that java.net.URI rejects and
// expo-file-system does not percent-encode.
const RESERVED_CHARACTERS = /[/\\:*?"<>|^[\]\u0000-\u001f]/g;
const MAX_FILE_NAME_BYTES = 255;

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(RESERVED_CHARACTERS, '_').replace(/^\.+/, '_');
  const extension = /\.\w{1,10}$/.exec(safeName)?.[0] ?? '';
  const stemCharacters = [...safeName.slice(0, safeName.length - extension.length)];
  while (countBytes(stemCharacters.join('') + extension) > MAX_FILE_NAME_BYTES) {
    stemCharacters.pop();
  }
  return stemCharacters.join('') + extension;
}

/** Each download has its own directory, so files of the same name never overwrite each other. */
export async function downloadFile(remoteFile: RemoteFile): Promise<File> {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  const destination = new File(directory, sanitizeFileName(remoteFile.name));
  try {
    await File.downloadFileAsync(remoteFile.uri, destination, { headers: remoteFile.headers });
    return destination;
  } catch (error) {
    // Android leaves a partial file behind when the connection drops.
    directory.delete();
    throw error;
  }
}
