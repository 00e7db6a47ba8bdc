import { useTranslation } from 'react-i18next';

import { useLanguageName } from '@/hooks/common/useLanguageName';
import type { Project } from '@/services/projects.service';

/** Returns "7 members · English". */
export function useProjectSummary(project: Project | undefined): string | undefined {
  const { t } = useTranslation('projects');
  const getLanguageName = useLanguageName();
  if (!project) {
    return undefined;
  }
  const memberCountText = t('memberCount', { count: project.memberIds.length });
  return `${memberCountText} · ${getLanguageName(project.language)}`;
}
