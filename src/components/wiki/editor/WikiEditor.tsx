import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { KeyboardInsetView } from '@/components/ui/KeyboardInsetView';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useWikiForm } from '@/hooks/wiki/useWikiForm';
import { useWikiSubmit } from '@/hooks/wiki/useWikiSubmit';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { RelatedTask, WikiPage } from '@/services/wiki.service';

import { MarkdownPreview } from '../markdown/MarkdownPreview';
import { ConflictSheet } from './ConflictSheet';
import { LeaveGuard } from './LeaveGuard';
import { useStyles } from './WikiEditor.styles';
import { WikiTextFields } from './WikiTextFields';

interface WikiEditorProps {
  /** The newest known state of the page; undefined for a new one. */
  page?: WikiPage;
  /** Someone deleted the page meanwhile, so a save creates a new one. */
  isDeleted?: boolean;
}

export function WikiEditor({ page, isDeleted = false }: WikiEditorProps): ReactNode {
  const { t } = useTranslation(['wiki', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { canEditWiki } = useCurrentUser().permissions;
  const [tab, setTab] = useState<'write' | 'preview'>('write');
  const [isConflictOpen, setIsConflictOpen] = useState(false);
  const [insertedTasks, setInsertedTasks] = useState<RelatedTask[]>([]);

  const editor = useWikiForm(page);
  const { submitForm, isSaving, savedPage } = useWikiSubmit({
    form: editor.form,
    pageId: isDeleted ? undefined : page?.id,
    onConflict: () => setIsConflictOpen(true),
  });

  const isUnchanged = !!page && !isDeleted && !editor.hasChanges;

  // In an effect, so that the editor closes only once `LeaveGuard` is inactive.
  const closeEditor = useEffectEvent((pageId: string) => {
    editor.deleteDraft();
    if (pageId === page?.id) {
      navigation.goBack();
    } else {
      navigation.replace('WikiPage', { pageId });
    }
  });
  useEffect(() => {
    if (savedPage) {
      closeEditor(savedPage.id);
    }
  }, [savedPage]);

  function savePage(revisionNumber: number): void {
    // Field errors show on this tab.
    setTab('write');
    submitForm(revisionNumber);
  }

  function renderNotice(): ReactNode {
    if (!canEditWiki) {
      return <Notice kind="warning" message={t('editor.readOnly')} style={styles.notice} />;
    }
    if (isDeleted) {
      return <Notice kind="warning" message={t('editor.deleted')} style={styles.notice} />;
    }
    if (page && page.revisionNumber > editor.baseRevisionNumber && !isSaving) {
      const action = { label: t('conflict.resolve'), onPress: () => setIsConflictOpen(true) };
      return (
        <Notice
          action={action}
          kind="warning"
          message={t('conflict.title')}
          style={styles.notice}
        />
      );
    }
    if (editor.hasRestoredDraft) {
      const action = { label: t('common:discard.confirm'), onPress: editor.resetToPage };
      return <Notice action={action} message={t('editor.draftRestored')} style={styles.notice} />;
    }
    return null;
  }

  return (
    <KeyboardInsetView>
      <ScreenHeader
        backIcon="close"
        onBack={navigation.goBack}
        submit={{
          onPress: () => savePage(editor.baseRevisionNumber),
          isLoading: isSaving,
          disabled: !isOnline || !canEditWiki || isUnchanged,
        }}
        subtitle={page?.isSharedWithClient ? t('sharedWithClient') : undefined}
        title={t(page ? 'editor.editTitle' : 'editor.newTitle')}
      />
      <SegmentedTabs
        onSelect={(selectedTab) => {
          Keyboard.dismiss();
          setTab(selectedTab);
        }}
        selectedKey={tab}
        tabs={[
          { key: 'write', label: t('editor.write') },
          { key: 'preview', label: t('editor.preview') },
        ]}
      />
      {renderNotice()}
      {/* The fields stay mounted, to keep the cursor and the undo history. */}
      <View style={tab === 'write' ? styles.fill : styles.hidden}>
        <WikiTextFields
          control={editor.form.control}
          onTaskInserted={(task) => setInsertedTasks([...insertedTasks, task])}
        />
      </View>
      {tab === 'preview' && (
        <MarkdownPreview
          {...editor.text}
          relatedTasks={[...(page?.relatedTasks ?? []), ...insertedTasks]}
        />
      )}
      {page && (
        <ConflictSheet
          isOpen={isConflictOpen}
          onClose={() => setIsConflictOpen(false)}
          onDiscard={editor.resetToPage}
          onOverwrite={() => savePage(page.revisionNumber)}
          page={page}
        />
      )}
      <LeaveGuard
        isActive={editor.hasChanges && !savedPage}
        onDiscard={editor.deleteDraft}
        onKeepDraft={editor.flushDraft}
      />
    </KeyboardInsetView>
  );
}
