import type { ASTNode } from 'react-native-markdown-display';

export function isHeadingNode(node: ASTNode): boolean {
  return node.type.startsWith('heading');
}

/** Returns the outermost matching nodes in document order; `node` itself is a candidate. */
export function listDescendants(node: ASTNode, isMatch: (node: ASTNode) => boolean): ASTNode[] {
  return isMatch(node) ? [node] : node.children.flatMap((child) => listDescendants(child, isMatch));
}

export function getNodeText(node: ASTNode): string {
  if (node.type === 'softbreak' || node.type === 'hardbreak') {
    return ' ';
  }
  return node.children.length > 0 ? node.children.map(getNodeText).join('') : node.content;
}
