import type { FileOpener } from '@/device/fileOpener';
import type { RemoteFile } from '@/device/remoteFile';

import { verifyDownload } from './verifyDownload';

export class FakeFileOpener implements FileOpener {
  readonly openedFiles: RemoteFile[] = [];
  /** While set, `openFile` rejects with it. */
  downloadError: Error | null = null;

  openFile = async (file: RemoteFile): Promise<void> => {
    if (this.downloadError) {
      throw this.downloadError;
    }
    await verifyDownload(file);
    this.openedFiles.push(file);
  };
}
