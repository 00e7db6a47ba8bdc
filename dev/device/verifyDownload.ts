import { Platform } from 'react-native';

import type { RemoteFile } from '@/device/remoteFile';

/**
 * Requests the file in Chromium, so that a wrong URL or a missing header fails end-to-end tests
 * as it would fail on a phone. Jest has no HTTP server to ask.
 */
export async function verifyDownload({ uri, headers }: RemoteFile): Promise<void> {
  if (Platform.OS !== 'web') {
    return;
  }
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
}
