import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { FormRow } from '@/components/ui/FormRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsOnline } from '@/contexts/ConnectionContext';
import { useDisconnectTelegram, useUpdatePreferences } from '@/hooks/notifications/usePreferences';
import { useTelegramLink } from '@/hooks/notifications/useTelegramLink';
import { type Channel, CHANNELS, type Preferences } from '@/services/notifications.service';

import { TelegramLinkSheet } from './TelegramLinkSheet';

const CHANNEL_ICONS = { push: Bell, email: Mail, telegram: Send };
/** In a narrower window, or with larger text, the badge would break the row's label. */
const MIN_WIDTH_FOR_BADGE = 360;

export function ChannelsSection({ preferences }: { preferences: Preferences }): ReactNode {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const updatePreferences = useUpdatePreferences();
  const disconnectTelegram = useDisconnectTelegram();
  const telegramLink = useTelegramLink();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const { channels, availableChannels, isTelegramConnected } = preferences;
  const hasEveryChannel = availableChannels.length === CHANNELS.length;
  const { width, fontScale } = useWindowDimensions();
  const connectedStatusProps =
    width / fontScale < MIN_WIDTH_FOR_BADGE
      ? { description: t('telegram.connected') }
      : { accessory: <Badge label={t('telegram.connected')} tone="green" /> };

  function startLinking(): void {
    telegramLink.requestLink();
    setIsLinkSheetOpen(true);
    if (!channels.telegram) {
      updatePreferences({ channels: { telegram: true } });
    }
  }

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('telegram.disconnectTitle'),
      message: t('telegram.disconnectMessage'),
      confirmLabel: t('telegram.disconnectConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      disconnectTelegram();
    }
  }

  function renderChannel(channel: Channel): ReactNode {
    const rowProps = { label: t(`channels.${channel}`), icon: CHANNEL_ICONS[channel] };
    if (!availableChannels.includes(channel)) {
      return <FormRow key={channel} {...rowProps} placeholder={t('channels.unavailable')} />;
    }
    if (channel === 'telegram' && !isTelegramConnected) {
      return (
        <SwitchRow
          key={channel}
          {...rowProps}
          description={t('telegram.notConnected')}
          disabled={!isOnline}
          onValueChange={startLinking}
          value={false}
        />
      );
    }
    return (
      <SwitchRow
        key={channel}
        {...rowProps}
        {...(channel === 'telegram' && connectedStatusProps)}
        disabled={!isOnline}
        onValueChange={(isOn) => updatePreferences({ channels: { [channel]: isOn } })}
        value={channels[channel]}
      />
    );
  }

  return (
    <>
      <RowGroup
        footer={hasEveryChannel ? undefined : t('channels.unavailableFooter')}
        title={t('channels.title')}
      >
        {CHANNELS.map(renderChannel)}
        {isTelegramConnected && (
          <FormRow
            disabled={!isOnline}
            icon={Unlink}
            isDestructive
            label={t('telegram.disconnect')}
            onPress={() => void confirmDisconnect()}
          />
        )}
      </RowGroup>
      <TelegramLinkSheet
        {...telegramLink}
        isConnected={isTelegramConnected}
        isOpen={isLinkSheetOpen}
        onClose={() => setIsLinkSheetOpen(false)}
      />
    </>
  );
}
