import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/design/ThemeProvider';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useStyles } from './Notice.styles';

const KINDS = {
  info: { tone: 'blue', icon: Info },
  success: { tone: 'green', icon: CircleCheck },
  warning: { tone: 'amber', icon: TriangleAlert },
  error: { tone: 'red', icon: CircleAlert },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  kind?: keyof typeof KINDS;
  action?: ButtonAction;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  kind = 'info',
  action,
  onDismiss,
  style,
}: NoticeProps): ReactNode {
  const { t } = useTranslation('ui');
  const { tones } = useTheme();
  const styles = useStyles();
  const { tone, icon } = KINDS[kind];

  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].tint }, style]}>
      <Icon color={tone} icon={icon} />
      <View style={styles.body}>
        <View
          accessible
          aria-live="polite"
          role={kind === 'error' ? 'alert' : 'status'}
          style={styles.texts}
        >
          {!!title && (
            <AppText color={tone} variant="secondary" weight="semibold">
              {title}
            </AppText>
          )}
          <AppText color={tone} variant="secondary">
            {message}
          </AppText>
        </View>
        {action && (
          <Button {...action} color={tone} size="sm" style={styles.action} variant="text" />
        )}
      </View>
      {onDismiss && (
        <IconButton
          color={tone}
          icon={X}
          iconSize="md"
          label={t('dismiss')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}
