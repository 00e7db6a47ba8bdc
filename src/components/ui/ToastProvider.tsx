import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastAction, type ToastContent } from './Toast';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

interface ToastApi {
  showSuccess: (message: string, action?: ToastAction) => void;
  showError: (message: string, action?: ToastAction) => void;
}

const ToastContext = createContext<ToastApi | null>(null);

/** Shows one toast at a time above `children`. A new toast replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [api] = useState<ToastApi>(() => ({
    showSuccess: (message, action) => setToast({ kind: 'success', message, action }),
    showError: (message, action) => setToast({ kind: 'error', message, action }),
  }));

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={api}>
      {children}
      {toast && <Toast {...toast} key={toast.message} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

export function useToast(): ToastApi {
  const api = useContext(ToastContext);
  if (!api) {
    throw new Error('useToast must be called inside OverlayProvider.');
  }
  return api;
}
