import type { ASTNode } from 'react-native-markdown-display';

import { isHeadingNode } from './markdownNodes';

/** In characters. A node also counts `NODE_SIZE`, since it mounts a view or a text span. */
const MAX_BLOCK_SIZE = 4000;
const NODE_SIZE = 15;

function getNodeSize(node: ASTNode): number {
  return node.children.length > 0
    ? node.children.reduce((size, child) => size + getNodeSize(child), NODE_SIZE)
    : NODE_SIZE + node.content.length;
}

/** Cuts after a line end, or else after a space. */
function splitText(text: string): string[] {
  const parts: string[] = [];
  let start = 0;
  while (start < text.length) {
    const candidate = text.slice(start, start + MAX_BLOCK_SIZE);
    const boundary = candidate.lastIndexOf('\n') + 1 || candidate.lastIndexOf(' ') + 1;
    const isLastPart = start + candidate.length === text.length;
    const part = isLastPart || boundary === 0 ? candidate : candidate.slice(0, boundary);
    parts.push(part);
    start += part.length;
  }
  return parts;
}

function groupBySize(nodes: ASTNode[]): ASTNode[][] {
  const groups: ASTNode[][] = [];
  let group: ASTNode[] = [];
  let groupSize = 0;
  for (const node of nodes) {
    const nodeSize = getNodeSize(node);
    if (group.length > 0 && groupSize + nodeSize > MAX_BLOCK_SIZE) {
      groups.push(group);
      group = [];
      groupSize = 0;
    }
    group.push(node);
    groupSize += nodeSize;
  }
  return [...groups, group];
}

/** Splits a long list, table, quote, paragraph or code block into several of the same type. */
export function splitNode(node: ASTNode): ASTNode[] {
  const isIndivisible = isHeadingNode(node) || node.type === 'tr' || node.type === 'link';
  if (isIndivisible || getNodeSize(node) <= MAX_BLOCK_SIZE) {
    return [node];
  }
  const parts =
    node.children.length > 0
      ? groupBySize(node.children.flatMap(splitNode)).map((children) => ({ ...node, children }))
      : splitText(node.content).map((content) => ({ ...node, content }));
  return parts.map((part, index) => ({ ...part, key: `${node.key}.${index}` }));
}
