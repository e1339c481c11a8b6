import type { TextSegment } from '@sop/domain';
import { Fragment, type ReactNode } from 'react';

import { Text } from '../../ui/text';
import { createStyles, FONTS } from '../../ui/theme';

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

/** An underlined space at the edge of a change would read as an underscore, so it is marked only when alone. */
function ChangedWords({ kind, text }: { kind: 'added' | 'removed'; text: string }): ReactNode {
  const styles = useStyles();
  const words = text.trim() || text;
  const startIndex = text.indexOf(words);
  return (
    <>
      {text.slice(0, startIndex)}
      <Text style={[styles.paragraph, styles[kind]]}>{words}</Text>
      {text.slice(startIndex + words.length)}
    </>
  );
}

/** Removed words are struck through, and added words are bold and underlined. */
export function DiffText({ segments }: { segments: TextSegment[] }): ReactNode {
  const styles = useStyles();
  return (
    <Text aria-label={formatSpokenText(segments)} style={styles.paragraph}>
      {segments.map(({ kind, text }, index) => (
        <Fragment key={index}>
          {/* Without the gap, an old "2" and a new "5" would read as "25". */}
          {kind === 'added' && segments[index - 1]?.kind === 'removed' ? ' ' : null}
          {kind === 'unchanged' ? text : <ChangedWords kind={kind} text={text} />}
        </Fragment>
      ))}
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
