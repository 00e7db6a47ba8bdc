import Archive from 'lucide-react-native/icons/archive';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { getToneForId } from '@/design/getToneForId';
import type { Project } from '@/services/projects.service';

interface ProjectPictureProps {
  project: Project;
  size?: 'md' | 'xl';
}

export function ProjectPicture({ project, size }: ProjectPictureProps): ReactNode {
  return project.archived ? (
    <IconTile icon={Archive} tone="neutral" size={size} />
  ) : (
    <IconTile icon={FolderKanban} tone={getToneForId(project.id)} size={size} />
  );
}
