import type { SheetOption } from '@/components/ui/OptionList';
import { useProjects } from '@/hooks/projects/useProjects';

import { ProjectPicture } from './ProjectPicture';

/** The projects that are not archived, as the options of a sheet. */
export function useProjectOptions(): SheetOption<string>[] {
  const { data: projects = [] } = useProjects();
  return projects
    .filter((project) => !project.archived)
    .map((project) => ({
      value: project.id,
      label: project.name,
      leading: <ProjectPicture project={project} />,
    }));
}
