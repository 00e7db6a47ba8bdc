import { createContext, type ReactNode, useCallback, useContext, useRef, useState } from 'react';

import { type ConfirmOptions, ConfirmSheet } from './ConfirmSheet';
import { SheetProvider } from './SheetProvider';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Mounts `SheetProvider` inside its own context, so that sheet content can call `useConfirm`. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>((nextOptions) => {
    // A new request cancels one that is still unanswered.
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function resolveRequest(isConfirmed: boolean) {
    resolveRef.current?.(isConfirmed);
    setOptions(null);
  }

  return (
    <ConfirmContext value={confirm}>
      <SheetProvider>
        {children}
        {options && (
          <ConfirmSheet
            {...options}
            isOpen
            onCancel={() => resolveRequest(false)}
            onConfirm={() => resolveRequest(true)}
          />
        )}
      </SheetProvider>
    </ConfirmContext>
  );
}

/** Returns a function that resolves to `true` on confirmation and to `false` on any dismissal. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm must be called inside OverlayProvider.');
  }
  return confirm;
}
