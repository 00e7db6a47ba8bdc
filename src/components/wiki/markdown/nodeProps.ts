import type { ReactNode } from 'react';
import type { ASTNode } from 'react-native-markdown-display';

export interface NodeProps {
  node: ASTNode;
  /** The nearest ancestor is first. */
  parents: ASTNode[];
  children: ReactNode;
}
