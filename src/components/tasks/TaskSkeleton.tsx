import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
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
      <RowGroup>
        {Array.from({ length: FIELD_ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width="35%" />
            <SkeletonBlock width="20%" />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
