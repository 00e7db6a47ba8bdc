import { openURL } from 'expo-linking';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/ToastProvider';
import { useErrorMessages } from '@/hooks/common/useErrorMessages';
import type { TelegramLinkState } from '@/hooks/notifications/useTelegramLink';

import { TelegramLinkCode } from './TelegramLinkCode';
import { useStyles } from './TelegramLinkSheet.styles';

interface TelegramLinkSheetProps extends TelegramLinkState {
  isOpen: boolean;
  isConnected: boolean;
  onClose: () => void;
}

export function TelegramLinkSheet({
  isOpen,
  isConnected,
  link,
  error,
  isExpired,
  requestLink,
  onClose,
}: TelegramLinkSheetProps): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const styles = useStyles();
  const toast = useToast();
  const { getErrorMessage } = useErrorMessages('notifications');
  const sheetProps = { isOpen, onClose, title: t('telegram.connectTitle') };

  if (isConnected) {
    return (
      <Sheet {...sheetProps} footer={<Button label={t('common:actions.done')} onPress={onClose} />}>
        <View accessible aria-live="polite" role="status" style={styles.success}>
          <IconTile icon={CircleCheck} shape="circle" size="lg" tone="green" />
          <AppText variant="heading">{t('telegram.connected')}</AppText>
          <AppText align="center" color="secondary">
            {t('telegram.connectedMessage')}
          </AppText>
        </View>
      </Sheet>
    );
  }

  if (error || isExpired) {
    const label = error ? t('common:actions.retry') : t('telegram.newCode');
    return (
      <Sheet {...sheetProps} footer={<Button label={label} onPress={requestLink} />}>
        <Notice
          kind={error ? 'error' : 'warning'}
          message={error ? getErrorMessage(error) : t('telegram.expired')}
        />
      </Sheet>
    );
  }

  function openTelegram(): void {
    if (link) {
      openURL(link.botUrl).catch(() => toast.showError(t('telegram.openFailed')));
    }
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button disabled={!link} icon={Send} label={t('telegram.open')} onPress={openTelegram} />
      }
    >
      <View style={styles.instructions}>
        <AppText color="secondary">{t('telegram.instructions')}</AppText>
        <TelegramLinkCode link={link} />
      </View>
    </Sheet>
  );
}
