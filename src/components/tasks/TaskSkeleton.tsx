import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useTheme } from '@/design/ThemeProvider';

import { useStyles } from './TaskSkeleton.styles';

const FIELD_ROW_COUNT = 5;

export function TaskSkeleton(): ReactNode {
  const styles = useStyles();
  const { radius, sizes } = useTheme();
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={24} width="60%" />
      <SkeletonBlock width="90%" />
      <SkeletonBlock height={sizes.touchTarget} radius={radius.lg} />
      <SkeletonBlock height={sizes.row * FIELD_ROW_COUNT} radius={radius.lg} />
    </Skeleton>
  );
}
