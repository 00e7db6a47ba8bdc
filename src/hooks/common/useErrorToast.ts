import { useToast } from '@/components/ui/ToastProvider';

import { useErrorMessages } from './useErrorMessages';

/** Returns a function that shows a failed request's text. It fits a mutation's `onError`. */
export function useErrorToast(): (error: unknown) => void {
  const toast = useToast();
  const { getErrorMessage } = useErrorMessages();
  return (error) => toast.showError(getErrorMessage(error));
}
