import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import type { FilePicker } from '@/hooks/attachments/useFilePicker';

import { FileSourceButtons } from './FileSourceButtons';

export function AttachmentSourceSheet({ picker }: { picker: FilePicker }): ReactNode {
  const { t } = useTranslation('attachments');

  return (
    <Sheet isOpen={picker.isSheetOpen} onClose={picker.closeSheet} title={t('addAttachment')}>
      <FileSourceButtons picker={picker} sources={['camera', 'photoLibrary', 'documents']} />
      <AppText align="center" color="muted" variant="caption">
        {t('picker.limits')}
      </AppText>
    </Sheet>
  );
}
