import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getToneForId } from '@/design/getToneForId';
import type { AvatarSize } from '@/design/metrics';
import { useTheme } from '@/design/ThemeProvider';

import { AppText } from './AppText';
import { useStyles } from './Avatar.styles';
import { getInitials } from './getInitials';

const INITIALS_SIZE_RATIO = 0.38;

export interface AvatarPerson {
  id: string;
  name: string;
  source?: ImageSource | null;
}

interface AvatarProps extends AvatarPerson {
  size?: AvatarSize;
}

/** Decorative. The initials remain visible while `source` loads, and if it fails. */
export function Avatar({ id, name, source, size = 'md' }: AvatarProps): ReactNode {
  const { sizes, tones } = useTheme();
  const styles = useStyles();
  const tone = getToneForId(id);
  const diameter = sizes.avatar[size];

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: tones[tone].tint },
      ]}
    >
      <AppText
        allowFontScaling={false}
        color={tone}
        style={{ fontSize: Math.round(diameter * INITIALS_SIZE_RATIO), lineHeight: diameter }}
        weight="bold"
      >
        {getInitials(name)}
      </AppText>
      {source && (
        <Image contentFit="cover" recyclingKey={id} source={source} style={styles.image} />
      )}
    </View>
  );
}
