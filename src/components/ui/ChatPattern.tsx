import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/design/ThemeProvider';

import { useStyles } from './ChatPattern.styles';

const TILE_SIZE = 132;

const TILE_PATH = [
  // Speech bubble
  'M16 12h14a5 5 0 0 1 5 5v7a5 5 0 0 1-5 5h-9l-6 5v-5a5 5 0 0 1-4-5v-7a5 5 0 0 1 5-5z',
  // Check mark in a circle
  'M78 30a10 10 0 1 0 20 0a10 10 0 1 0-20 0M84 30l3 3l5-6',
  // Page
  'M42 62l12-2l6 4l2 16l-17 3zM48 71l8-1M49 76l6-1',
  // Person
  'M106 82a4 4 0 1 0 8 0a4 4 0 1 0-8 0M102 99a8 8 0 0 1 16 0',
  // Hash sign
  'M15 101l-2 16M23 101l-2 16M11 106h15M10 112h15',
  // Wave
  'M56 116q4-7 8 0t8 0t8 0',
  // Dots
  'M58 14h.1M120 10h.1M118 54h.1M80 68h.1M16 60h.1M56 42h.1M40 102h.1M104 122h.1M82 94h.1',
].join('');

/** Fills its parent with the chat background. Render it as the first child. */
export function ChatPattern(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const patternId = useId();

  return (
    <View aria-hidden pointerEvents="none" style={styles.background}>
      <Svg height="100%" width="100%">
        <Defs>
          <Pattern
            height={TILE_SIZE}
            id={patternId}
            patternUnits="userSpaceOnUse"
            width={TILE_SIZE}
          >
            <Path
              d={TILE_PATH}
              fill="none"
              stroke={colors.chatPattern}
              strokeLinecap="round"
              strokeLinejoin="round"
              strokeWidth={1.75}
            />
          </Pattern>
        </Defs>
        <Rect fill={`url(#${patternId})`} height="100%" width="100%" />
      </Svg>
    </View>
  );
}
