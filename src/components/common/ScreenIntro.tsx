import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import { useStyles } from './ScreenIntro.styles';

interface ScreenIntroProps {
  picture: ReactNode;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** A centred picture, heading and sentence above a form or a list of settings. */
export function ScreenIntro({ picture, title, message, children }: ScreenIntroProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      {picture}
      <AppText variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {!!message && (
        <AppText variant="secondary" color="secondary" align="center">
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}
