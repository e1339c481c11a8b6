const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u2028\u2029]/;
/** U+F0B7 and U+F0A7 are the bullets of Word's symbol fonts. */
const BULLET_PATTERN = /^(?:[•◦▪■●○‣☐□\uF0B7\uF0A7]\s*|\*\s+)/;
const STEP_LABEL_PATTERN = /^step\s*\d{1,3}\s*(?:[:)]|\.(?!\d)|[-–—](?=\s))\s*(?=\S)/i;
const DASH_PATTERN = /^[-–—]\s+(?=\S)/;
const DASH_BEFORE_NUMBER_PATTERN = /^[-–—]\s+[.,]?\d/;
/** Matches "1. ", "1.Open", "(1) ", "1) ", "a) " and "a. ". */
const ORDINAL_PATTERN =
  /^(?:\(?(\d{1,3}|[A-Za-z])\)\s+|(\d{1,3}|[A-Za-z])\.\s+|(\d{1,3})[.)](?=[A-Z][a-z]))(?=\S)/;

interface Ordinal {
  isLetter: boolean;
  /** 1 for "1" and for "a". */
  value: number;
}

function parseOrdinal(line: string): Ordinal | null {
  const label = ORDINAL_PATTERN.exec(line)?.slice(1).find(Boolean);
  if (!label) return null;
  const isLetter = Number.isNaN(Number(label));
  return {
    isLetter,
    value: isLetter ? label.toLowerCase().charCodeAt(0) - 'a'.charCodeAt(0) + 1 : Number(label),
  };
}

/** A number without a neighbour, as in "60. Then close it", may be a value from a wrapped sentence. */
function isInSequence(ordinal: Ordinal, ordinals: Ordinal[]): boolean {
  return (
    ordinal.value === 1 ||
    ordinals.some(
      (other) => other.isLetter === ordinal.isLetter && Math.abs(other.value - ordinal.value) === 1,
    )
  );
}

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK_PATTERN);
}

export function startsWithListMarker(line: string): boolean {
  return [BULLET_PATTERN, STEP_LABEL_PATTERN, DASH_PATTERN, ORDINAL_PATTERN].some((pattern) =>
    pattern.test(line),
  );
}

/** Returns the non-blank lines of `text` without their list markers. A prefix that may be a quantity stays. */
export function parseListLines(text: string): string[] {
  const lines = splitLines(text).map((line) => line.trim());
  const ordinals = lines.flatMap((line) => parseOrdinal(line) ?? []);
  // The dash of "- 5 °C" is a minus sign, unless other lines show that the list uses dashes.
  const isDashList = lines.some((line) => DASH_PATTERN.test(line) && !DASH_BEFORE_NUMBER_PATTERN.test(line));

  function removeMarker(line: string): string {
    const ordinal = parseOrdinal(line);
    if (ordinal) return isInSequence(ordinal, ordinals) ? line.replace(ORDINAL_PATTERN, '') : line;
    if (DASH_PATTERN.test(line)) return isDashList ? line.replace(DASH_PATTERN, '') : line;
    return line.replace(BULLET_PATTERN, '').replace(STEP_LABEL_PATTERN, '');
  }

  return lines.map(removeMarker).filter((line) => line !== '');
}

export interface FittedLines {
  texts: string[];
  /** The number of lines that were appended to the last text. */
  overflowLineCount: number;
}

/** Returns at most `maxCount` texts, which must be 1 or more. The last text holds every further line. */
export function fitLines(lines: string[], maxCount: number): FittedLines {
  if (lines.length <= maxCount) return { texts: lines, overflowLineCount: 0 };
  return {
    texts: [...lines.slice(0, maxCount - 1), lines.slice(maxCount - 1).join('\n')],
    overflowLineCount: lines.length - maxCount,
  };
}
