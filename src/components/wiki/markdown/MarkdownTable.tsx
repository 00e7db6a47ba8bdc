import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useStyles } from './MarkdownTable.styles';
import type { NodeProps } from './nodeProps';

const CHARACTER_WIDTH = 8.5;
/** The cell's padding, and the icon of a task link. */
const COLUMN_PADDING = 36;
const MAX_COLUMN_WIDTH = 264;

export function Table({ children }: NodeProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content} horizontal style={styles.frame}>
      <View role="table" style={styles.table}>
        {children}
      </View>
    </ScrollView>
  );
}

export function TableRow({ parents: [section], children }: NodeProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, section?.type === 'thead' && styles.headerRow]}>
      {children}
    </View>
  );
}

export function TableCell({ node, parents, children }: NodeProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const table = parents.find(({ type }) => type === 'table');
  const textWidth = Number(table?.attributes.columnLengths[node.index]) * CHARACTER_WIDTH;
  const width = Math.min(textWidth + COLUMN_PADDING, MAX_COLUMN_WIDTH) * fontScale;

  return (
    <View role={node.type === 'th' ? 'columnheader' : 'cell'} style={[styles.cell, { width }]}>
      {children}
    </View>
  );
}
