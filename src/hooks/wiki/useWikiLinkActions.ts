import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/ToastProvider';
import { openDeepLink } from '@/navigation/deepLinks';
import { buildPageUrl, isAppUrl } from '@/utils/wiki/wikiUrls';

interface WikiLinkActions {
  openLink: (url: string) => void;
  copyPageLink: (pageId: string, headingSlug?: string) => void;
}

export function useWikiLinkActions(): WikiLinkActions {
  const { t } = useTranslation(['wiki', 'common']);
  const toast = useToast();
  const showOpenError = () => toast.showError(t('page.linkFailed'));

  return {
    openLink(url) {
      if (!isAppUrl(url)) {
        openURL(url).catch(showOpenError);
      } else if (!openDeepLink(url)) {
        showOpenError();
      }
    },
    copyPageLink(pageId, headingSlug) {
      setStringAsync(buildPageUrl(pageId, headingSlug)).then(
        () => toast.showSuccess(t('page.linkCopied')),
        () => toast.showError(t('common:errors.unknown')),
      );
    },
  };
}
