import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import type { RelatedTask } from '@/services/wiki.service';
import { logFailure } from '@/utils/logFailure';
import type { DocumentHeading } from '@/utils/wiki/markdownDocument';

import { MarkdownContext } from './MarkdownContext';
import { markdownRenderer } from './markdownRenderer';
import { useStyles } from './MarkdownView.styles';

interface MarkdownViewProps extends Pick<
  FlashListProps<ASTNode>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent' | 'refreshControl'
> {
  blocks: ASTNode[];
  relatedTasks: RelatedTask[];
  isTranslated?: boolean;
  highlightedHeading?: DocumentHeading;
  /** Each new value scrolls to `highlightedHeading`, or to the top if there is none. */
  scrollRequest?: object;
}

function MarkdownBlock({ node }: { node: ASTNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.block}>{markdownRenderer.renderNode(node, [])}</View>;
}

/** Mounts only the blocks near the viewport, so the length of a page does not slow it. */
export function MarkdownView({
  blocks,
  relatedTasks,
  isTranslated = false,
  highlightedHeading,
  scrollRequest,
  ...listProps
}: MarkdownViewProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ASTNode>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  // A cached page can lack the heading until its refetch arrives.
  const hasHeading = highlightedHeading !== undefined;

  const scrollToHeading = useEffectEvent(() => {
    if (highlightedHeading) {
      listRef.current
        ?.scrollToIndex({ index: highlightedHeading.blockIndex })
        .catch(logFailure('Scrolling to a heading'));
    } else {
      listRef.current?.scrollToTop();
    }
  });

  useEffect(() => {
    if (isLaidOut && scrollRequest) {
      scrollToHeading();
    }
  }, [isLaidOut, scrollRequest, hasHeading]);

  return (
    <MarkdownContext
      value={{ relatedTasks, isTranslated, highlightedNodeKey: highlightedHeading?.nodeKey }}
    >
      <FlashList
        {...listProps}
        contentContainerStyle={styles.content}
        data={blocks}
        getItemType={(node) => node.type}
        onLoad={() => setIsLaidOut(true)}
        ref={listRef}
        renderItem={({ item }) => <MarkdownBlock node={item} />}
      />
    </MarkdownContext>
  );
}
