export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  /** In pixels; null for documents. */
  dimensions: { width: number; height: number } | null;
}

export type PickResult =
  { status: 'picked'; files: PickedFile[] } | { status: 'cancelled' } | { status: 'denied' };

/**
 * Images arrive as JPEG, PNG or HEIC; other image types are converted to JPEG. The caller
 * validates size, type and count, because the system document picker cannot limit them all.
 */
export interface AttachmentPicker {
  takePhoto(): Promise<PickResult>;
  /** `selectionLimit` is at least 1. */
  pickPhotos(options: { selectionLimit: number }): Promise<PickResult>;
  /** Offers every file, because providers report many supported ones under a generic type. */
  pickDocuments(): Promise<PickResult>;
  /**
   * Returns a multipart body with the fields `file` and `fileName`. React Native percent-encodes
   * the name in the header of the `file` part, so only `fileName` carries it unchanged.
   */
  createUploadBody(file: PickedFile): Promise<FormData>;
  openSettings(): Promise<void>;
}
