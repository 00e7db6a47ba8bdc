import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { NewProjectSheet } from '@/components/projects/NewProjectSheet';
import { ProjectList } from '@/components/projects/ProjectList';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { LargeTitleHeader } from '@/components/ui/LargeTitleHeader';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useVisibleRefetchInterval } from '@/hooks/common/useVisibleRefetchInterval';
import { useProjects } from '@/hooks/projects/useProjects';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Project } from '@/services/projects.service';

export function ProjectListScreen(): ReactNode {
  const { t } = useTranslation(['projects', 'team', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { permissions, workspace } = useCurrentUser();
  const query = useProjects({ refetchInterval: useVisibleRefetchInterval() });
  const [isFormOpen, setIsFormOpen] = useState(false);

  const newProjectAction = {
    label: t('create.title'),
    onPress: () => setIsFormOpen(true),
    disabled: !isOnline,
  };

  function openCreatedProject(project: Project): void {
    setIsFormOpen(false);
    navigation.navigate('ProjectBoard', { projectId: project.id });
  }

  const emptyState = permissions.canManageProjects ? (
    <EmptyState
      icon={FolderKanban}
      title={t('empty.ownerTitle')}
      message={t('empty.ownerMessage')}
      action={newProjectAction}
      secondaryAction={{
        label: t('team:invite.title'),
        onPress: () => navigation.navigate('InviteMember'),
      }}
    />
  ) : (
    <EmptyState
      icon={FolderKanban}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.askOwner'), onPress: () => navigation.navigate('NewChat') }}
    />
  );

  return (
    <Screen>
      <LargeTitleHeader
        title={t('common:tabs.projects')}
        subtitle={workspace?.name}
        actions={
          permissions.canManageMembers && (
            <IconButton
              icon={Users}
              label={t('team:members.title')}
              onPress={() => navigation.navigate('Members')}
            />
          )
        }
      />
      <QueryView query={query} skeleton={<ListSkeleton variant="card" rowCount={4} />}>
        {(projects) =>
          projects.length > 0 ? (
            <ProjectList projects={projects} onRefresh={query.refetch} />
          ) : (
            emptyState
          )
        }
      </QueryView>
      {permissions.canManageProjects && !!query.data?.length && (
        <FloatingButton icon={Plus} {...newProjectAction} />
      )}
      <NewProjectSheet
        isOpen={isFormOpen}
        onClose={() => setIsFormOpen(false)}
        onCreated={openCreatedProject}
      />
    </Screen>
  );
}
