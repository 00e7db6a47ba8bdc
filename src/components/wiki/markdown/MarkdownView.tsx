import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListCell } from '@/components/ui/ListCell';
import type { RelatedTask } from '@/services/wiki.service';
import { logFailure } from '@/utils/logFailure';
import type { DocumentHeading } from '@/utils/wiki/markdownDocument';

import { MarkdownContext } from './MarkdownContext';
import { markdownRenderer } from './markdownRenderer';
import { useStyles } from './MarkdownView.styles';

// The footer is an item because `scrollToIndex` stops at the end of the items, which would keep
// the last sections from reaching the top.
const FOOTER_ITEM = 'footer';
const MAX_SCROLL_ATTEMPT_COUNT = 4;

type ListItem = ASTNode | typeof FOOTER_ITEM;

interface MarkdownViewProps extends Pick<
  FlashListProps<ListItem>,
  'ListHeaderComponent' | 'refreshControl'
> {
  blocks: ASTNode[];
  footer?: ReactNode;
  relatedTasks: RelatedTask[];
  isTranslated?: boolean;
  highlightedHeading?: DocumentHeading;
  /** Each new value scrolls to `highlightedHeading`, or to the top if there is none. */
  scrollRequest?: object;
}

/** A jump relies on estimated heights, so repeat it until the block's offset no longer changes. */
async function scrollToBlock(list: FlashListRef<ListItem>, index: number): Promise<void> {
  let previousOffset: number | undefined;
  for (let attempt = 0; attempt < MAX_SCROLL_ATTEMPT_COUNT; attempt++) {
    await list.scrollToIndex({ index });
    const offset = list.getLayout(index)?.y;
    if (offset === previousOffset) {
      return;
    }
    previousOffset = offset;
  }
}

function MarkdownBlock({ node }: { node: ASTNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.block}>{markdownRenderer.renderNode(node, [])}</View>;
}

/** Mounts only the blocks near the viewport, so the length of a page does not slow it. */
export function MarkdownView({
  blocks,
  footer,
  relatedTasks,
  isTranslated = false,
  highlightedHeading,
  scrollRequest,
  ...listProps
}: MarkdownViewProps): ReactNode {
  const { t } = useTranslation('wiki');
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  // A cached page can lack the heading until its refetch arrives.
  const hasHeading = highlightedHeading !== undefined;

  const scrollToHeading = useEffectEvent(() => {
    const list = listRef.current;
    if (list && highlightedHeading) {
      scrollToBlock(list, highlightedHeading.blockIndex).catch(
        logFailure('Scrolling to a heading'),
      );
    } else {
      list?.scrollToTop();
    }
  });

  useEffect(() => {
    if (isLaidOut && scrollRequest) {
      scrollToHeading();
    }
  }, [isLaidOut, scrollRequest, hasHeading]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item !== FOOTER_ITEM) {
      return <MarkdownBlock node={item} />;
    }
    return (
      <View style={styles.footer}>
        {blocks.length === 0 && (
          <View style={styles.emptyState}>
            <EmptyState icon={BookOpen} title={t('page.emptyTitle')} />
          </View>
        )}
        {footer}
      </View>
    );
  }

  return (
    <MarkdownContext
      value={{ relatedTasks, isTranslated, highlightedNodeKey: highlightedHeading?.nodeKey }}
    >
      <FlashList
        CellRendererComponent={ListCell}
        {...listProps}
        data={[...blocks, FOOTER_ITEM]}
        getItemType={(item) => (item === FOOTER_ITEM ? item : item.type)}
        onLoad={() => setIsLaidOut(true)}
        ref={listRef}
        renderItem={renderItem}
      />
    </MarkdownContext>
  );
}
