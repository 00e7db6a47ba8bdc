import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { logoColors } from '@/design/colors';

/** A speech bubble in the shape of a C. The geometry matches `assets/logo.svg`. */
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
        <G fill="none" stroke={logoColors.mark} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M66 29.5A26 26 0 0 0 24.5 60L21 74L35 70.5A26 26 0 0 0 66 66.5"
            strokeWidth={7}
          />
          <Path d="M41 48H73" strokeWidth={3.5} />
        </G>
        <G fill={logoColors.mark}>
          <Circle cx={41} cy={48} r={5.5} />
          <Circle cx={57} cy={48} r={5.5} />
          <Circle cx={73} cy={48} r={5.5} />
        </G>
      </Svg>
    </View>
  );
}
