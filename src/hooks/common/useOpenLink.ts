import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/ToastProvider';
import { openDeepLink } from '@/navigation/deepLinks';
import { isAppUrl } from '@/utils/wiki/wikiUrls';

/** Opens a `crewline://` URL in the app, and any other URL through the system. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('common');
  const toast = useToast();
  const showOpenError = () => toast.showError(t('linkFailed'));

  return (url) => {
    if (!isAppUrl(url)) {
      openURL(url).catch(showOpenError);
    } else if (!openDeepLink(url)) {
      showOpenError();
    }
  };
}
