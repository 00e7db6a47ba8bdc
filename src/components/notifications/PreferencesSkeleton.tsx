import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

import { useStyles } from './PreferencesSkeleton.styles';

const LABEL_WIDTHS_BY_SECTION = [
  [64, 80, 96],
  [88, 112, 128, 80, 120],
];

export function PreferencesSkeleton(): ReactNode {
  const styles = useStyles();

  return (
    <Skeleton style={styles.container}>
      {LABEL_WIDTHS_BY_SECTION.map((labelWidths, sectionIndex) => (
        <View key={sectionIndex} style={styles.section}>
          <SkeletonBlock width={72} />
          <RowGroup>
            {labelWidths.map((width) => (
              <View key={width} style={styles.row}>
                <SkeletonBlock width={width} />
                <SkeletonBlock height={28} radius={14} width={46} />
              </View>
            ))}
          </RowGroup>
        </View>
      ))}
    </Skeleton>
  );
}
