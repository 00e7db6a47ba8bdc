import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useErrorMessages } from '@/hooks/common/useErrorMessages';

/** Shows a failed submission whose cause belongs to no field. */
export function FormErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { getErrorMessage } = useErrorMessages();
  return error && <Notice kind="error" message={getErrorMessage(error)} />;
}
