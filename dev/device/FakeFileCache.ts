import type { FileCache } from '@/device/fileCache';

export class FakeFileCache implements FileCache {
  clearCount = 0;

  clearFiles = async (): Promise<void> => {
    this.clearCount += 1;
  };
}
