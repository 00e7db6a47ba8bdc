import { shareAsync } from 'expo-sharing';

import type { FileOpener } from '../fileOpener';
import { downloadFile } from './downloadFile';

export const nativeFileOpener: FileOpener = {
  async openFile(remoteFile) {
    // The file stays in the cache: the receiving app may read it after the sheet has closed.
    const file = await downloadFile(remoteFile);
    await shareAsync(file.uri, { mimeType: remoteFile.mimeType, dialogTitle: remoteFile.name });
  },
};
