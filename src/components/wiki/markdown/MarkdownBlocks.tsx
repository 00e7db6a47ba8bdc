import { type ReactNode, useContext } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getNodeText } from '@/utils/wiki/markdownNodes';

import { useStyles } from './MarkdownBlocks.styles';
import { MarkdownContext } from './MarkdownContext';
import type { NodeProps } from './nodeProps';

const BULLETS = ['•', '◦'];

export function Heading({ node, children }: NodeProps): ReactNode {
  const styles = useStyles();
  const isHighlighted = useContext(MarkdownContext).highlightedNodeKey === node.key;

  return (
    <View
      accessible
      aria-label={getNodeText(node)}
      role="heading"
      style={[styles.heading, isHighlighted && styles.highlightedHeading]}
      testID={isHighlighted ? 'highlighted-heading' : undefined}
    >
      {children}
    </View>
  );
}

export function Quote({ children }: NodeProps): ReactNode {
  const styles = useStyles();
  return <View style={styles.quote}>{children}</View>;
}

export function List({ children }: NodeProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {children}
    </View>
  );
}

export function ListItem({ node, parents, children }: NodeProps): ReactNode {
  const styles = useStyles();
  const [list] = parents;
  const depth = parents.filter(({ type }) => type === 'list_item').length;
  const marker =
    list?.type === 'ordered_list'
      ? `${Number(list.attributes.start ?? 1) + node.index}.`
      : BULLETS[depth % BULLETS.length];

  return (
    <View role="listitem" style={styles.listItem}>
      <AppText align="center" color="secondary" style={styles.marker}>
        {marker}
      </AppText>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  );
}

export function CodeBlock({ node }: NodeProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.codeContent} horizontal style={styles.code}>
      <AppText selectable variant="code">
        {node.content.replace(/\n$/, '')}
      </AppText>
    </ScrollView>
  );
}
