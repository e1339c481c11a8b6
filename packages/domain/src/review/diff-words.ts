import { diffArrays } from 'diff';

export interface TextSegment {
  kind: 'unchanged' | 'added' | 'removed';
  text: string;
}

/**
 * Splits at white space and before closing punctuation only. A quantity or tag such as "2.5", "-5" or
 * "DS-12" stays one token, so that a reviewer sees the whole old value beside the whole new one.
 */
function splitTokens(text: string): string[] {
  return text.split(/(\s+|[.,;:!?](?=\s|$)|[、。，])/).filter(Boolean);
}

/** The unchanged and removed segments join to `before`; the unchanged and added ones join to `after`. */
export function diffWords(before: string, after: string): TextSegment[] {
  const parts = diffArrays(splitTokens(before), splitTokens(after));
  const segments: TextSegment[] = [];
  let removedText = '';
  let addedText = '';
  const flushChange = (): void => {
    if (removedText) segments.push({ kind: 'removed', text: removedText });
    if (addedText) segments.push({ kind: 'added', text: addedText });
    removedText = '';
    addedText = '';
  };

  parts.forEach((part, index) => {
    const text = part.value.join('');
    // White space between two changed words joins them into one replaced phrase.
    const isGapInChange =
      !part.added && !part.removed && text.trim() === '' && index > 0 && index < parts.length - 1;
    if (part.removed || isGapInChange) removedText += text;
    if (part.added || isGapInChange) addedText += text;
    if (part.added || part.removed || isGapInChange) return;
    flushChange();
    segments.push({ kind: 'unchanged', text });
  });
  flushChange();
  return segments;
}
