import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useToast } from '@/components/ui/ToastProvider';
import type { TelegramLink } from '@/services/notifications.service';
import { logFailure } from '@/utils/logFailure';

import { useStyles } from './TelegramLinkCode.styles';

/** Shows a skeleton until `link` is known. */
export function TelegramLinkCode({ link }: { link: TelegramLink | undefined }): ReactNode {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const toast = useToast();

  if (!link) {
    return (
      <Skeleton style={styles.container}>
        <SkeletonBlock style={styles.panel} />
        <SkeletonBlock height={18} width="70%" />
      </Skeleton>
    );
  }

  function copyCode(code: string): void {
    setStringAsync(code).then(
      () => toast.showSuccess(t('telegram.copied')),
      logFailure('Copying the link code'),
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.panel}>
        <AppText
          adjustsFontSizeToFit
          numberOfLines={1}
          selectable
          style={styles.code}
          variant="largeTitle"
        >
          {link.linkCode}
        </AppText>
        <IconButton
          color="brand"
          icon={Copy}
          label={t('telegram.copy')}
          onPress={() => copyCode(link.linkCode)}
        />
      </View>
      <AppText color="muted" variant="caption">
        {t('telegram.codeHint', {
          bot: `@${link.botUsername}`,
          minutes: Math.round(link.expiresInSeconds / 60),
        })}
      </AppText>
    </View>
  );
}
