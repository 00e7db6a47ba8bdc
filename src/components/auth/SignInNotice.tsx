import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/apiError';
import { Notice } from '@/components/ui/Notice';
import { useSessionState } from '@/contexts/SessionContext';
import { useErrorMessages } from '@/hooks/common/useErrorMessages';

interface SignInNoticeProps {
  error: Error | null;
  onRetry: () => void;
}

/** Says why the last attempt failed, or why the user is back at Sign in. */
export function SignInNotice({ error, onRetry }: SignInNoticeProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { getErrorMessage } = useErrorMessages('auth');
  const { endReason } = useSessionState();

  if (error instanceof NetworkError) {
    return (
      <Notice
        kind="error"
        title={getErrorMessage(error)}
        message={t('signIn.noConnectionHint')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
    );
  }
  if (error) {
    return <Notice kind="error" message={getErrorMessage(error)} />;
  }
  if (endReason === 'accountDeleted') {
    return <Notice kind="success" message={t('signIn.accountDeleted')} />;
  }
  return endReason === 'expired' && <Notice message={t('common:errors.unauthorized')} />;
}
