export interface FileCache {
  /** Deletes cached images, downloads and copies of picked files. Call it on sign-out. */
  clearFiles(): Promise<void>;
}
