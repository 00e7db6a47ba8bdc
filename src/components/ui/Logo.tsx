import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { logoColors } from '@/design/colors';

/** Three people whose shoulders are one line. The geometry matches `assets/logo.svg`. */
export function Logo({ size = 88 }: { size?: number }): ReactNode {
  const gradientId = useId();

  return (
    <View aria-hidden>
      <Svg height={size} viewBox="0 0 96 96" width={size}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" x2="1" y1="0" y2="1">
            <Stop offset="0" stopColor={logoColors.gradientStart} />
            <Stop offset="1" stopColor={logoColors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect fill={`url(#${gradientId})`} height={96} rx={26} width={96} />
        <Path
          d="M17 68v-4a9.5 9.5 0 0 1 19 0v4v-10a12 12 0 0 1 24 0v10v-4a9.5 9.5 0 0 1 19 0v4"
          fill="none"
          stroke={logoColors.mark}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={6}
        />
        <Circle cx={26} cy={42} fill={logoColors.mark} r={6} />
        <Circle cx={48} cy={31.5} fill={logoColors.mark} r={7.5} />
        <Circle cx={70} cy={42} fill={logoColors.mark} r={6} />
      </Svg>
    </View>
  );
}
