import type { ReactNode } from 'react';

import { TextSpan } from '@/components/ui/AppText';
import type { TextSegment } from '@/services/search.service';

import { useStyles } from './HighlightedText.styles';

/** Spans for the inside of an `AppText`. */
export function HighlightedText({ segments }: { segments: TextSegment[] }): ReactNode {
  const styles = useStyles();

  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <TextSpan color="brand" key={index} style={styles.match} weight="semibold">
        {text}
      </TextSpan>
    ) : (
      text
    ),
  );
}
