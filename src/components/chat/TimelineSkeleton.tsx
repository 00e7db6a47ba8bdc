import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useTheme } from '@/design/ThemeProvider';

import { useStyles } from './TimelineSkeleton.styles';

const BUBBLES = [
  { width: '62%', height: 76, isOwn: false },
  { width: '44%', height: 44, isOwn: false },
  { width: '58%', height: 60, isOwn: true },
  { width: '70%', height: 92, isOwn: false },
  { width: '38%', height: 44, isOwn: true },
] as const;

export function TimelineSkeleton(): ReactNode {
  const { radius } = useTheme();
  const styles = useStyles();

  return (
    <Skeleton style={styles.skeleton}>
      {BUBBLES.map(({ width, height, isOwn }) => (
        <SkeletonBlock
          height={height}
          key={width}
          radius={radius.lg}
          style={isOwn ? styles.outgoing : styles.incoming}
          width={width}
        />
      ))}
    </Skeleton>
  );
}
