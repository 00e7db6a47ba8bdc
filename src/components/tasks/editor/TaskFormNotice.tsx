import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

import { useStyles } from './TaskFormNotice.styles';

interface TaskFormNoticeProps {
  isArchived: boolean;
  canEdit: boolean;
  isOutdated: boolean;
}

/** Says what has changed on the server since the editor opened. */
export function TaskFormNotice({
  isArchived,
  canEdit,
  isOutdated,
}: TaskFormNoticeProps): ReactNode {
  const { t } = useTranslation('tasks');
  const styles = useStyles();

  if (isArchived || !canEdit) {
    const message = t(isArchived ? 'archived' : 'editor.readOnly');
    return <Notice kind="warning" message={message} style={styles.notice} />;
  }
  return (
    isOutdated && (
      <Notice
        kind="warning"
        message={t('editor.updatedMessage')}
        style={styles.notice}
        title={t('editor.updatedTitle')}
      />
    )
  );
}
