import type { Paragraph } from '../blocks';
import { isBullet, parseOrdinal } from '../structure/markers';
import { namesPpe } from '../structure/ppe-names';
import { getSectionKind, getStandardKind } from '../structure/section-names';
import { isRemark } from '../structure/signal-words';
import {
  countWords,
  isClause,
  isCommand,
  isHeadingLike,
  isProhibition,
  isUppercase,
  startsWithCondition,
} from '../structure/wording';
import { INFERRED_LEVELS, isBodyText, isProminent, isStandardName, splitRunIn } from './heading-traits';

const LEAD_IN_WORD_PATTERN = /\b(?:following|must|shall)\b/i;
const MAX_PLAIN_HEADING_WORD_COUNT = 7;
/** In points, compared with the text below. */
const MIN_HEADING_SIZE_DIFFERENCE = 3;
/** A line that is indented further is centered, not nested. */
const MAX_NESTING_INDENT = 16;

interface Lookahead {
  /** The next paragraph, apart from notes and pictures. */
  next: Paragraph | undefined;
  /** True when the next numbered item is not the first of its list. */
  isMidList: boolean;
}

function listLookaheads(paragraphs: Paragraph[]): Lookahead[] {
  const lookaheads: Lookahead[] = [];
  let lookahead: Lookahead = { next: undefined, isMidList: false };
  for (const paragraph of [...paragraphs].reverse()) {
    lookaheads.push(lookahead);
    const ordinal = parseOrdinal(paragraph.marker);
    const isSkipped = paragraph.role === 'note' || paragraph.role === 'aside' || paragraph.text === '';
    lookahead = {
      next: isSkipped ? lookahead.next : paragraph,
      isMidList: paragraph.headingLevel === null && (ordinal ? ordinal.value > 1 : lookahead.isMidList),
    };
  }
  return lookaheads.reverse();
}

function isNestedInList(paragraph: Paragraph, listItem: Paragraph | undefined, isMidList: boolean): boolean {
  const indent = paragraph.indent - (listItem?.indent ?? Infinity);
  return indent > 0 && indent < MAX_NESTING_INDENT && (isMidList || !isProminent(paragraph));
}

function isFirstPpeLine({ text }: Paragraph, previous: Paragraph | undefined): boolean {
  const isUnderPpeHeading = previous !== undefined && getStandardKind(previous.text) === 'ppe';
  return isUnderPpeHeading && namesPpe(text) && !text.endsWith(':');
}

function canBeHeading(text: string): boolean {
  const hasSentences = /[a-z]{5}\. \S/.test(text);
  return (
    isHeadingLike(text) &&
    !hasSentences &&
    !isRemark(text) &&
    !isProhibition(text) &&
    !LEAD_IN_WORD_PATTERN.test(text)
  );
}

/** Returns true for "Isolation:" above a list, but not for a sentence such as "This applies to:". */
function isListLabel(text: string, next: Paragraph, isMidList: boolean): boolean {
  if (parseOrdinal(next.marker)?.value === 1) return true;
  if (!isBullet(next.marker) || isMidList || startsWithCondition(text) || isClause(text)) return false;
  return !isCommand(text) || isCommand(next.text);
}

/** Decides for a short line without emphasis or a colon. */
function isPlainHeading(text: string, next: Paragraph, isMidList: boolean): boolean {
  const isAboveNumber = parseOrdinal(next.marker) !== null;
  if (next.headingLevel !== null) return false;
  if (isMidList) return isAboveNumber && !isCommand(text) && !/\d/.test(text);
  if (isAboveNumber || next.isStep) return true;
  return !isCommand(text) && (isBullet(next.marker) || getSectionKind(text) !== 'unknown');
}

function inferLevel(paragraph: Paragraph, { next, isMidList }: Lookahead): number | null {
  const { text, fontSize } = paragraph;
  const { major, minor, runIn } = INFERRED_LEVELS;
  const isAboveNumber = parseOrdinal(next?.marker ?? '') !== null;
  const isShort = countWords(text) <= MAX_PLAIN_HEADING_WORD_COUNT;

  // Between two steps, "Tools:" introduces a list that belongs to the first.
  if (isStandardName(text)) return text.endsWith(':') && isMidList && !isAboveNumber ? null : major;
  if (!isMidList && splitRunIn(paragraph)) return runIn;
  if (!next || !canBeHeading(text)) return null;
  if (text.endsWith(':')) return isShort && isListLabel(text, next, isMidList) ? minor : null;
  if (next.fontSize > 0 && fontSize >= next.fontSize + MIN_HEADING_SIZE_DIFFERENCE) return minor;
  if (!isProminent(paragraph)) return isShort && isPlainHeading(text, next, isMidList) ? minor : null;
  if (isMidList && !isAboveNumber) return null;
  return isUppercase(text) ? major : minor;
}

/** Sets `headingLevel` on the lines that are headings by their wording, emphasis or position. */
export function markUnnumberedHeadings(paragraphs: Paragraph[]): Paragraph[] {
  const lookaheads = listLookaheads(paragraphs);
  let firstListItem: Paragraph | undefined;
  return paragraphs.flatMap((paragraph, index) => {
    const isMidList = firstListItem !== undefined && lookaheads[index]?.isMidList === true;
    const isCandidate =
      isBodyText(paragraph) &&
      paragraph.marker === '' &&
      !isFirstPpeLine(paragraph, paragraphs[index - 1]) &&
      !isNestedInList(paragraph, firstListItem, isMidList);
    const headingLevel = isCandidate
      ? inferLevel(paragraph, { next: lookaheads[index]?.next, isMidList })
      : paragraph.headingLevel;
    if (headingLevel === null) {
      if (paragraph.marker !== '') firstListItem ??= paragraph;
      return paragraph;
    }
    firstListItem = undefined;
    const heading = { ...paragraph, headingLevel };
    return (headingLevel === INFERRED_LEVELS.runIn && splitRunIn(heading)) || heading;
  });
}
