import type { RemoteFile } from './remoteFile';

export interface FileOpener {
  /** Downloads the file and shows the share sheet. Rejects when the download fails. */
  openFile(file: RemoteFile): Promise<void>;
}
