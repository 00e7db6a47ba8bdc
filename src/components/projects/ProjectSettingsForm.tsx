import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from '@/components/common/LanguageRow';
import { NameRow } from '@/components/common/NameRow';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { FormRow } from '@/components/ui/FormRow';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import type { Project } from '@/services/projects.service';

import { ProjectMemberGroup } from './ProjectMemberGroup';

export function ProjectSettingsForm({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation('projects');
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { renameProject, changeProject } = useProjectActions(project);

  async function confirmArchiving(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('archive.title', { name: project.name }),
      message: t('archive.message'),
      confirmLabel: t('archive.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      changeProject({ archived: true });
    }
  }

  return (
    <FormScrollView>
      {project.archived && (
        <Notice kind="warning" title={t('archived')} message={t('archive.notice')} />
      )}
      {project.archived && project.canArchive && (
        <Button
          variant="secondary"
          icon={ArchiveRestore}
          label={t('archive.restore')}
          onPress={() => changeProject({ archived: false })}
          disabled={!isOnline}
        />
      )}
      <RowGroup footer={t('fields.languageHint')}>
        <NameRow
          icon={Type}
          label={t('fields.name')}
          sheetTitle={t('settings.rename')}
          name={project.name}
          isEditable={project.canEdit}
          onSave={renameProject}
        />
        <LanguageRow
          label={t('fields.language')}
          language={project.language}
          isEditable={project.canEdit}
          onChange={(language) => changeProject({ language })}
          disabled={!isOnline}
        />
      </RowGroup>
      <ProjectMemberGroup project={project} />
      {!project.archived && project.canArchive && (
        <RowGroup>
          <FormRow
            icon={Archive}
            label={t('archive.action')}
            onPress={() => void confirmArchiving()}
            isDestructive
            disabled={!isOnline}
          />
        </RowGroup>
      )}
    </FormScrollView>
  );
}
