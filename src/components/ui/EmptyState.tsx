import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/design/colors';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { useStyles } from './EmptyState.styles';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const buttonStyle = [styles.button, action && secondaryAction && styles.pairedButton];

  return (
    <View style={styles.container}>
      <IconTile icon={icon} shape="circle" size="xl" tone={tone} />
      <View style={styles.texts}>
        <AppText align="center" role="heading" variant="heading">
          {title}
        </AppText>
        {!!message && (
          <AppText align="center" color="secondary" variant="secondary">
            {message}
          </AppText>
        )}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} style={buttonStyle} />}
          {secondaryAction && (
            <Button {...secondaryAction} style={buttonStyle} variant="secondary" />
          )}
        </View>
      )}
    </View>
  );
}
