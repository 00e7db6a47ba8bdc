import type { ReactNode } from 'react';

import { ConfirmProvider } from './ConfirmProvider';
import { ToastProvider } from './ToastProvider';

/** Hosts sheets, confirmations and toasts. Mount it below every context that sheet content reads. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <ToastProvider>
      <ConfirmProvider>{children}</ConfirmProvider>
    </ToastProvider>
  );
}
