import { createAuthorizationHeaders } from '@/api/apiClient';
import { useSession } from '@/contexts/SessionContext';
import type { RemoteFile, RemoteSource } from '@/device/remoteFile';
import { type Attachment, getFilePath } from '@/services/attachments.service';

interface RemoteFiles {
  /** `path` is relative to the server address. */
  getRemoteSource(path: string): RemoteSource;
  getRemoteFile(attachment: Attachment): RemoteFile;
}

/** Addresses of protected files, with the headers that authorize reading them. */
export function useRemoteFiles(): RemoteFiles {
  const { serverUrl, token } = useSession();

  function getRemoteSource(path: string): RemoteSource {
    return { uri: serverUrl + path, headers: createAuthorizationHeaders(token) };
  }

  return {
    getRemoteSource,
    getRemoteFile: (attachment) => ({
      ...getRemoteSource(getFilePath(attachment)),
      name: attachment.fileName,
      mimeType: attachment.mimeType,
    }),
  };
}
