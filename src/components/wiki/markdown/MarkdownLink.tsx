import type { ReactNode } from 'react';

import { TextSpan } from '@/components/ui/AppText';
import { useOpenLink } from '@/hooks/common/useOpenLink';
import { getNodeText } from '@/utils/wiki/markdownNodes';
import { getLinkedTaskId, isOpenableUrl } from '@/utils/wiki/wikiUrls';

import { useStyles } from './MarkdownLink.styles';
import type { NodeProps } from './nodeProps';
import { TaskLink } from './TaskLink';

/** A link, or an image shown as a link to its file. */
export function MarkdownLink({ node, parents, children }: NodeProps): ReactNode {
  const styles = useStyles();
  const openLink = useOpenLink();
  const url = String(node.attributes.href ?? node.attributes.src);
  const label = getNodeText(node);
  const taskId = getLinkedTaskId(url);
  const content = label ? children : url;

  if (taskId) {
    return <TaskLink label={node.markup === 'autolink' ? '' : label} taskId={taskId} />;
  }
  if (!isOpenableUrl(url) || parents.some(({ type }) => type === 'link')) {
    return content;
  }
  return (
    <TextSpan color="brand" onPress={() => openLink(url)} role="link" style={styles.link}>
      {content}
    </TextSpan>
  );
}
