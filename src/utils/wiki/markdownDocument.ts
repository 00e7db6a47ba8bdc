import MarkdownIt from 'markdown-it';
import { type ASTNode, stringToTokens, tokensToAST } from 'react-native-markdown-display';

import type { Schema } from '@/api/types';

import { getNodeText, isHeadingNode, listDescendants } from './markdownNodes';
import { splitNode } from './splitNode';

// The server's parser has the same block rules, so both find the same headings in the same order.
const markdownParser = new MarkdownIt({ linkify: true });
markdownParser.linkify.set({ fuzzyLink: false });

export interface DocumentHeading {
  nodeKey: string;
  text: string;
  /** The index in `blocks` of the block that holds the heading. */
  blockIndex: number;
}

export interface MarkdownDocument {
  /** Each is small enough to be one row of a virtualized list. */
  blocks: ASTNode[];
  headings: DocumentHeading[];
}

/** Stores each column's longest text on the table, so that the parts of a split table align. */
function addColumnLengths(table: ASTNode): void {
  const columnLengths: number[] = [];
  for (const row of table.children.flatMap((section) => section.children)) {
    row.children.forEach((cell, index) => {
      columnLengths[index] = Math.max(columnLengths[index] ?? 0, getNodeText(cell).length);
    });
  }
  table.attributes.columnLengths = columnLengths;
}

export function parseMarkdown(source: string): MarkdownDocument {
  const nodes = tokensToAST(stringToTokens(source, markdownParser));
  nodes
    .flatMap((node) => listDescendants(node, ({ type }) => type === 'table'))
    .forEach(addColumnLengths);

  const blocks = nodes.flatMap(splitNode);
  const headings = blocks.flatMap((block, blockIndex) =>
    listDescendants(block, isHeadingNode).map((node) => ({
      nodeKey: node.key,
      text: getNodeText(node),
      blockIndex,
    })),
  );
  return { blocks, headings };
}

/** Gives the server's headings the texts of `document`, which may be a translation. */
export function combineHeadings(
  headings: Schema<'WikiHeading'>[],
  document: MarkdownDocument,
): Schema<'WikiHeading'>[] {
  return headings.map((heading, index) => ({
    ...heading,
    text: document.headings[index]?.text ?? heading.text,
  }));
}
