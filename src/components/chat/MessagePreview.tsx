import type { ReactNode } from 'react';

import type { Schema } from '@/api/types';
import { TextSpan } from '@/components/ui/AppText';
import { useMessagePreviewSpans } from '@/hooks/chat/useMessagePreviewText';

interface MessagePreviewProps {
  message: Schema<'MessagePreview'>;
  isAuthorShown?: boolean;
}

/** A one-line summary, to be nested in an `AppText`. */
export function MessagePreview({ message, isAuthorShown }: MessagePreviewProps): ReactNode {
  const getSpans = useMessagePreviewSpans();

  return getSpans(message, isAuthorShown).map(({ text, isOwnMention }, index) =>
    isOwnMention ? (
      <TextSpan color="brand" key={index} weight="semibold">
        {text}
      </TextSpan>
    ) : (
      text
    ),
  );
}
