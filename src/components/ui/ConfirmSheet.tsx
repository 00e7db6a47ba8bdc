import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends ConfirmOptions {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation('ui');

  return (
    <Sheet
      footer={
        <>
          <Button
            label={confirmLabel}
            onPress={onConfirm}
            variant={isDestructive ? 'danger' : 'primary'}
          />
          <Button
            color="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={onCancel}
            variant="text"
          />
        </>
      }
      isOpen={isOpen}
      onClose={onCancel}
      title={title}
    >
      {!!message && <AppText color="secondary">{message}</AppText>}
    </Sheet>
  );
}
