import { IconTile } from '@/components/ui/IconTile';
import type { Project } from '@/services/projects.service';
import type { ReactNode } from 'react';
import Archive from 'lucide-react-native/icons/archive';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import { getToneForId } from '@/design/getToneForId';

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
