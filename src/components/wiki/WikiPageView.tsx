import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TranslationToggle } from '@/components/translation/TranslationToggle';
import { AppRefreshControl } from '@/components/ui/AppRefreshControl';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEditedLabel } from '@/hooks/wiki/useEditedLabel';
import { useMarkdownDocument } from '@/hooks/wiki/useMarkdownDocument';
import { useCopyPageLink } from '@/hooks/wiki/useCopyPageLink';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { WikiPage } from '@/services/wiki.service';
import { combineHeadings } from '@/utils/wiki/markdownDocument';

import { HeadingSheet } from './HeadingSheet';
import { MarkdownView } from './markdown/MarkdownView';
import { ProjectRooms } from './ProjectRooms';
import { RelatedTasks } from './RelatedTasks';
import { SharedBadge } from './SharedBadge';
import { WikiPageMenu } from './WikiPageMenu';
import { useStyles } from './WikiPageView.styles';

interface WikiPageViewProps {
  page: WikiPage;
  /** Each new object scrolls to its section, also when the slug is the same. */
  section: { headingSlug?: string };
  /** True while `page` comes from the cache and may lack a new section. */
  isRevalidating: boolean;
  onRefresh: () => Promise<unknown>;
}

export function WikiPageView({
  page,
  section,
  isRevalidating,
  onRefresh,
}: WikiPageViewProps): ReactNode {
  const { t } = useTranslation('wiki');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const editedLabel = useEditedLabel(page);
  const copyPageLink = useCopyPageLink();
  const [isShowingOriginal, setIsShowingOriginal] = useState(false);
  const [isContentsOpen, setIsContentsOpen] = useState(false);

  const document = useMarkdownDocument(isShowingOriginal ? page.body : page.displayBody);
  const headingIndex = page.headings.findIndex(({ slug }) => slug === section.headingSlug);
  const isSectionMissing = !!section.headingSlug && headingIndex === -1 && !isRevalidating;

  return (
    <>
      <ProjectRooms onJoined={() => void onRefresh()} tasks={page.relatedTasks} />
      <ScreenHeader
        actions={
          <>
            {page.headings.length > 0 && (
              <IconButton
                icon={List}
                label={t('contents.title')}
                onPress={() => setIsContentsOpen(true)}
              />
            )}
            <WikiPageMenu page={page} />
          </>
        }
        onBack={navigation.goBack}
        subtitle={editedLabel}
        title={isShowingOriginal ? page.title : page.displayTitle}
      />
      {isSectionMissing && (
        <Notice
          kind="warning"
          message={t('sectionMissing')}
          onDismiss={() => navigation.setParams({ headingSlug: undefined })}
          style={styles.notice}
        />
      )}
      <MarkdownView
        ListHeaderComponent={
          <View style={styles.labels}>
            {page.isSharedWithClient && <SharedBadge />}
            <View>
              <TranslationToggle
                isShowingOriginal={isShowingOriginal}
                onToggle={() => setIsShowingOriginal(!isShowingOriginal)}
                status={page.translationStatus}
              />
            </View>
          </View>
        }
        blocks={document.blocks}
        footer={<RelatedTasks isShowingOriginal={isShowingOriginal} tasks={page.relatedTasks} />}
        highlightedHeading={document.headings[headingIndex]}
        isTranslated={!isShowingOriginal}
        refreshControl={<AppRefreshControl onRefresh={onRefresh} />}
        relatedTasks={page.relatedTasks}
        scrollRequest={section.headingSlug ? section : undefined}
      />
      {page.canEdit && (
        <FloatingButton
          icon={Pencil}
          label={t('editor.editTitle')}
          onPress={() => navigation.navigate('WikiEditor', { pageId: page.id })}
        />
      )}
      <HeadingSheet
        headings={combineHeadings(page.headings, document)}
        isOpen={isContentsOpen}
        onClose={() => setIsContentsOpen(false)}
        onSelect={({ slug }) => {
          setIsContentsOpen(false);
          navigation.setParams({ headingSlug: slug });
        }}
        renderAction={({ slug, text }) => (
          <IconButton
            color="muted"
            icon={Link}
            iconSize="sm"
            label={t('contents.copyLink', { section: text })}
            onPress={() => copyPageLink(page.id, slug)}
          />
        )}
        selectedSlug={section.headingSlug}
        title={t('contents.title')}
      />
    </>
  );
}
