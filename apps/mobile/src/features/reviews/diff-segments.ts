import type { TextSegment } from '@sop/domain';
import { listFactRanges } from '@sop/drafting';

import { preventLineBreaks } from '../../ui/prevent-line-breaks';

/** A mark on a space at the edge of a change would read as an underscore, so a space is marked only when alone. */
function unmarkEdgeSpaces({ kind, text }: TextSegment): TextSegment[] {
  const words = text.trim() || text;
  const startIndex = text.indexOf(words);
  return [
    { kind: 'unchanged', text: text.slice(0, startIndex) },
    { kind, text: words },
    { kind: 'unchanged', text: text.slice(startIndex + words.length) },
  ];
}

/** Without the space, an old "2" and a new "5" would read as "25". */
function separateReplacements(segments: TextSegment[]): TextSegment[] {
  return segments.flatMap((segment, index): TextSegment[] =>
    segment.kind === 'added' && segments[index - 1]?.kind === 'removed'
      ? [{ kind: 'unchanged', text: ' ' }, segment]
      : [segment],
  );
}

/** A quantity can span segments, as when only its number has changed, so the ranges are those of the whole text. */
function preventLineBreaksInFacts(segments: TextSegment[]): TextSegment[] {
  const factRanges = listFactRanges(segments.map(({ text }) => text).join(''));
  const isInFact = (offset: number): boolean =>
    factRanges.some(({ start, end }) => start <= offset && offset < end);
  let nextOffset = 0;
  return segments.map(({ kind, text }) => {
    const segmentOffset = nextOffset;
    nextOffset += text.length;
    return {
      kind,
      text: text.replace(/[- ]/g, (character, index: number) =>
        isInFact(segmentOffset + index) ? preventLineBreaks(character) : character,
      ),
    };
  });
}

/** Returns the segments of a diff as they are drawn. Each tag and each quantity stays on one line. */
export function listDisplaySegments(segments: TextSegment[]): TextSegment[] {
  const spacedSegments = separateReplacements(segments).flatMap(unmarkEdgeSpaces);
  return preventLineBreaksInFacts(spacedSegments.filter(({ text }) => text !== ''));
}
