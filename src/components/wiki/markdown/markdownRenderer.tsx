import { Fragment, type ReactNode } from 'react';
import { type ASTNode, AstRenderer, type RenderRules } from 'react-native-markdown-display';

import { Divider } from '@/components/ui/Divider';

import { CodeBlock, Heading, List, ListItem, Quote } from './MarkdownBlocks';
import { InlineText, StyledSpan } from './MarkdownInline';
import { MarkdownLink } from './MarkdownLink';
import { Table, TableCell, TableRow } from './MarkdownTable';
import type { NodeProps } from './nodeProps';

function createRule(Component: (props: NodeProps) => ReactNode) {
  return function renderNode(node: ASTNode, children: ReactNode[], parents: ASTNode[]) {
    return (
      <Component key={node.key} node={node} parents={parents}>
        {children}
      </Component>
    );
  };
}

function renderChildren(node: ASTNode, children: ReactNode[]): ReactNode {
  return <Fragment key={node.key}>{children}</Fragment>;
}

const rules: RenderRules = {
  heading1: createRule(Heading),
  heading2: createRule(Heading),
  heading3: createRule(Heading),
  heading4: createRule(Heading),
  heading5: createRule(Heading),
  heading6: createRule(Heading),
  paragraph: renderChildren,
  blockquote: createRule(Quote),
  bullet_list: createRule(List),
  ordered_list: createRule(List),
  list_item: createRule(ListItem),
  code_block: createRule(CodeBlock),
  fence: createRule(CodeBlock),
  hr: (node) => <Divider key={node.key} />,
  table: createRule(Table),
  thead: renderChildren,
  tbody: renderChildren,
  tr: createRule(TableRow),
  th: createRule(TableCell),
  td: createRule(TableCell),
  inline: createRule(InlineText),
  text: (node) => node.content,
  text_special: (node) => node.content,
  softbreak: () => '\n',
  hardbreak: () => '\n',
  strong: createRule(StyledSpan),
  em: createRule(StyledSpan),
  s: createRule(StyledSpan),
  code_inline: createRule(StyledSpan),
  link: createRule(MarkdownLink),
  // Loading a remote image would tell its host who reads the page, and when.
  image: createRule(MarkdownLink),
};

export const markdownRenderer = new AstRenderer(rules, {});
