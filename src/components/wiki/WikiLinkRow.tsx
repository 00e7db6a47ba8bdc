import BookOpen from 'lucide-react-native/icons/book-open';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useDisplayedHeadings } from '@/hooks/wiki/useDisplayedHeadings';
import { useWikiPage } from '@/hooks/wiki/useWikiPages';
import type { WikiLink } from '@/services/wiki.service';

export function getLinkKey({ pageId, headingSlug }: WikiLink): string {
  return `${pageId}#${headingSlug ?? ''}`;
}

interface WikiLinkRowProps {
  link: WikiLink;
  onPress?: () => void;
  onRemove?: () => void;
}

export function WikiLinkRow({ link, onPress, onRemove }: WikiLinkRowProps): ReactNode {
  const { t } = useTranslation('wiki');
  const isSectionMissing = link.headingSlug !== null && link.headingText === null;
  // Only the page holds the translation of a heading.
  const { data: page } = useWikiPage(link.headingText ? link.pageId : undefined);
  const heading = useDisplayedHeadings(page).find(({ slug }) => slug === link.headingSlug);
  const sectionTitle = heading?.text ?? link.headingText;

  const title = sectionTitle || link.pageTitle;
  const pageSubtitle = isSectionMissing ? t('sectionMissing') : t('links.wholePage');

  return (
    <ListRow
      action={
        onRemove && (
          <IconButton
            color="muted"
            icon={X}
            iconSize="md"
            label={t('links.remove', { title })}
            onPress={onRemove}
          />
        )
      }
      hasChevron={!!onPress}
      leading={<IconTile icon={BookOpen} tone={isSectionMissing ? 'amber' : 'brand'} />}
      onPress={onPress}
      subtitle={sectionTitle ? link.pageTitle : pageSubtitle}
      title={title}
    />
  );
}
