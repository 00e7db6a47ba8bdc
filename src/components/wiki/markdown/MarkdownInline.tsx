import type { ReactNode } from 'react';
import type { ASTNode } from 'react-native-markdown-display';

import { AppText, TextSpan } from '@/components/ui/AppText';
import { isHeadingNode } from '@/utils/wiki/markdownNodes';

import { useStyles } from './MarkdownInline.styles';
import type { NodeProps } from './nodeProps';

function getCellAlignment(cell: ASTNode): 'left' | 'center' | 'right' {
  const style = String(cell.attributes.style);
  return (['center', 'right'] as const).find((side) => style.endsWith(side)) ?? 'left';
}

/** The text of a paragraph, heading or table cell. */
export function InlineText({ parents: [block], children }: NodeProps): ReactNode {
  const styles = useStyles();

  switch (block?.type) {
    case 'heading1':
      return <AppText variant="largeTitle">{children}</AppText>;
    case 'heading2':
      return <AppText variant="heading">{children}</AppText>;
    case 'heading3':
      return <AppText variant="title">{children}</AppText>;
    case 'heading4':
    case 'heading5':
    case 'heading6':
      return (
        <AppText color="secondary" variant="bodyStrong">
          {children}
        </AppText>
      );
    case 'th':
    case 'td':
      return (
        <AppText
          align={getCellAlignment(block)}
          style={styles.cell}
          variant={block.type === 'th' ? 'label' : 'secondary'}
        >
          {children}
        </AppText>
      );
    default:
      return <AppText style={styles.paragraph}>{children}</AppText>;
  }
}

/** Bold, italic, struck or code text. */
export function StyledSpan({ node, parents, children }: NodeProps): ReactNode {
  const styles = useStyles();
  if (node.type === 'code_inline') {
    return <TextSpan style={styles.code}>{node.content}</TextSpan>;
  }
  if (node.type === 's') {
    return <TextSpan style={styles.struck}>{children}</TextSpan>;
  }

  // Each combination is a font family of its own, so nested spans cannot add up.
  const path = [node, ...parents];
  const isBold = path.some((ancestor) => ancestor.type === 'strong' || isHeadingNode(ancestor));
  const isItalic = path.some((ancestor) => ancestor.type === 'em');
  const italicStyle = isBold ? styles.boldItalic : styles.italic;
  return <TextSpan style={isItalic ? italicStyle : styles.bold}>{children}</TextSpan>;
}
