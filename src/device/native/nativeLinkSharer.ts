import { Platform, Share } from 'react-native';

import type { LinkSharer } from '../linkSharer';

export const nativeLinkSharer: LinkSharer = {
  async shareLink(url) {
    // Android ignores `url`; iOS shows a link preview only for `url`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
};
