import type { TextSegment } from '@sop/domain';
import { useMemo, type ReactNode } from 'react';

import { Text } from '../../ui/text';
import { createStyles, FONTS } from '../../ui/theme';
import { listDisplaySegments } from './diff-segments';

/** A screen reader announces neither a line nor a colour, so the label names each change and its end. */
function formatSpokenText(segments: TextSegment[]): string {
  return segments
    .map(({ kind, text }, index) => {
      if (kind === 'unchanged') return text.trim();
      const isEndOfChange = segments[index + 1]?.kind === 'unchanged';
      return `${kind}: ${text.trim() || 'space'}${isEndOfChange ? ', end of change' : ''}`;
    })
    .filter(Boolean)
    .join(', ');
}

/** Removed words are struck through, and added words are bold and underlined. */
export function DiffText({ segments }: { segments: TextSegment[] }): ReactNode {
  const styles = useStyles();
  const displaySegments = useMemo(() => listDisplaySegments(segments), [segments]);
  return (
    <Text aria-label={formatSpokenText(segments)} style={styles.paragraph}>
      {displaySegments.map(({ kind, text }, index) =>
        kind === 'unchanged' ? (
          text
        ) : (
          <Text key={index} style={[styles.paragraph, styles[kind]]}>
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  paragraph: { lineHeight: 24 },
  removed: { color: colors.danger, backgroundColor: colors.dangerSubtle, textDecorationLine: 'line-through' },
  added: {
    color: colors.success,
    backgroundColor: colors.successSubtle,
    fontFamily: FONTS.semibold,
    textDecorationLine: 'underline',
  },
}));
