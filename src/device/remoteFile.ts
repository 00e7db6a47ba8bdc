/** An absolute URL and the request headers that authorize reading it. */
export interface RemoteSource {
  uri: string;
  headers: Record<string, string>;
}

export interface RemoteFile extends RemoteSource {
  /** The name shown to the user. Its extension must match the content that `uri` serves. */
  name: string;
  mimeType: string;
}
