import { createContext } from 'react';

import type { RelatedTask } from '@/services/wiki.service';

interface MarkdownContextValue {
  relatedTasks: RelatedTask[];
  /** Shows a task's translated title where a link's label is its title. */
  isTranslated: boolean;
  highlightedNodeKey?: string;
}

/** What the nodes of a document need beyond the syntax tree. */
export const MarkdownContext = createContext<MarkdownContextValue>({
  relatedTasks: [],
  isTranslated: false,
});
