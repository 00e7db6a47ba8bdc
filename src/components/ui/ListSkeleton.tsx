import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sizes } from '@/design/metrics';

import { Card } from './Card';
import { useStyles } from './ListSkeleton.styles';
import { Skeleton, SkeletonBlock, SkeletonCircle } from './Skeleton';

const TITLE_WIDTHS = ['55%', '70%', '42%', '62%'] as const;
const ITEM_COMPONENTS = { row: RowItem, card: CardItem, text: TextItem };

interface ListSkeletonProps {
  variant?: keyof typeof ITEM_COMPONENTS;
  rowCount?: number;
}

export function ListSkeleton({ variant = 'row', rowCount = 6 }: ListSkeletonProps): ReactNode {
  const styles = useStyles();
  const Item = ITEM_COMPONENTS[variant];

  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Item key={index} titleWidth={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
      ))}
    </Skeleton>
  );
}

interface ItemProps {
  titleWidth?: `${number}%`;
}

function RowItem({ titleWidth }: ItemProps) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <SkeletonCircle size={sizes.avatar.lg} />
      <View style={styles.rowLines}>
        <SkeletonBlock width={titleWidth} />
        <SkeletonBlock height={12} width="85%" />
      </View>
    </View>
  );
}

function CardItem({ titleWidth }: ItemProps) {
  const styles = useStyles();

  return (
    <Card style={styles.lines}>
      <SkeletonBlock height={16} width={titleWidth} />
      <SkeletonBlock height={22} width={64} />
      <View style={styles.cardFooter}>
        <SkeletonBlock height={12} width="35%" />
        <SkeletonCircle size={sizes.avatar.xs} />
      </View>
    </Card>
  );
}

function TextItem({ titleWidth }: ItemProps) {
  const styles = useStyles();

  return (
    <View style={[styles.lines, styles.paragraph]}>
      <SkeletonBlock height={18} width={titleWidth} />
      <SkeletonBlock height={12} />
      <SkeletonBlock height={12} />
      <SkeletonBlock height={12} width="75%" />
    </View>
  );
}
