import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/design/colors';
import type { AvatarSize } from '@/design/metrics';
import { useTheme } from '@/design/ThemeProvider';

import { Icon } from './Icon';
import { useStyles } from './IconTile.styles';

const ICON_SIZES: Record<AvatarSize, number> = { xs: 14, sm: 16, md: 20, lg: 24, xl: 44 };
const CORNER_RADIUS_RATIO = 0.27;

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: AvatarSize;
  shape?: 'square' | 'circle';
}

export function IconTile({
  icon,
  tone = 'brand',
  size = 'md',
  shape = 'square',
}: IconTileProps): ReactNode {
  const { radius, sizes, tones } = useTheme();
  const styles = useStyles();
  const sideLength = sizes.avatar[size];

  return (
    <View
      style={[
        styles.tile,
        {
          width: sideLength,
          height: sideLength,
          borderRadius: shape === 'circle' ? radius.full : sideLength * CORNER_RADIUS_RATIO,
          backgroundColor: tones[tone].tint,
        },
      ]}
    >
      <Icon
        color={tone}
        icon={icon}
        size={ICON_SIZES[size]}
        strokeWidth={size === 'xl' ? 1.75 : 2}
      />
    </View>
  );
}
