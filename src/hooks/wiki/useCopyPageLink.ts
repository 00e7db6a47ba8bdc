import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/ToastProvider';
import { useErrorToast } from '@/hooks/common/useErrorToast';
import { buildPageUrl } from '@/utils/wiki/wikiUrls';

export function useCopyPageLink(): (pageId: string, headingSlug?: string) => void {
  const { t } = useTranslation('wiki');
  const toast = useToast();
  const showErrorToast = useErrorToast();

  return (pageId, headingSlug) => {
    setStringAsync(buildPageUrl(pageId, headingSlug)).then(
      () => toast.showSuccess(t('page.linkCopied')),
      showErrorToast,
    );
  };
}
