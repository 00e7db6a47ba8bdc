import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScale } from '@/design/typography';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './OfflineBanner.styles';

interface OfflineBannerProps {
  isVisible: boolean;
  children: ReactNode;
}

/** Wraps the navigator. While visible, the banner takes the top inset and `children` get none. */
export function OfflineBanner({ isVisible, children }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = t('offlineBanner');

  useEffect(() => {
    if (isVisible) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isVisible, message]);

  return (
    <View style={styles.container}>
      {isVisible && (
        <View style={[styles.banner, { paddingTop: insets.top }]}>
          <View accessible aria-label={message} role="alert" style={styles.content}>
            <Icon color="amber" icon={WifiOff} size="sm" />
            <AppText
              color="amber"
              maxFontSizeMultiplier={maxFontScale.compact}
              style={styles.message}
              variant="captionStrong"
            >
              {message}
            </AppText>
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={isVisible ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
