import type { LinkSharer } from '@/device/linkSharer';

export class FakeLinkSharer implements LinkSharer {
  readonly sharedLinks: string[] = [];

  shareLink = async (url: string): Promise<void> => {
    this.sharedLinks.push(url);
  };
}
