import { listFactRanges } from '@sop/drafting';

/** Puts a word joiner after each hyphen and uses no-break spaces, so that `fact` stays on one line. */
export function preventLineBreaks(fact: string): string {
  return fact.replaceAll('-', '-\u2060').replaceAll(' ', '\u00A0');
}

/** Keeps each tag and quantity of `text`, such as "DS-12" or "480 V", on one line. For display only: never store it. */
export function preventLineBreaksInFacts(text: string): string {
  const ranges = listFactRanges(text);
  const parts = ranges.map(
    ({ start, end }, index) =>
      text.slice(ranges[index - 1]?.end ?? 0, start) + preventLineBreaks(text.slice(start, end)),
  );
  return parts.join('') + text.slice(ranges.at(-1)?.end ?? 0);
}
