import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { WikiLink } from '@/services/wiki.service';

import { getLinkKey, WikiLinkRow } from './WikiLinkRow';

export function TaskWikiLinks({ links }: { links: WikiLink[] }): ReactNode {
  const { t } = useTranslation('wiki');
  const navigation = useAppNavigation();
  if (links.length === 0) {
    return null;
  }

  function openLink({ pageId, headingSlug }: WikiLink): void {
    navigation.navigate('WikiPage', { pageId, headingSlug: headingSlug ?? undefined });
  }

  return (
    <RowGroup title={t('title')}>
      {links.map((link) => (
        <WikiLinkRow key={getLinkKey(link)} link={link} onPress={() => openLink(link)} />
      ))}
    </RowGroup>
  );
}
