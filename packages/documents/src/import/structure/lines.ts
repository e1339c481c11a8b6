import { NESTING_INDENT, type Paragraph } from '../blocks';
import { isControlLabel } from './control-labels';
import { getStandardKind } from './section-names';
import { isRemark, parseSignalWord } from './signal-words';
import {
  countWords,
  endsMidSentence,
  forbidsList,
  isHeadingLike,
  isUppercase,
  MIN_WRAPPED_LINE_LENGTH,
} from './wording';

const TAB_WIDTH = 4;
const MAX_WRAP_WIDTH = 140;
const MAX_SENTENCE_END_WORD_COUNT = 3;
/** A lowercase word, or a value in a sentence such as "-5 °C while it runs." */
const CONTINUATION_PATTERN = /^(?:\p{Ll}|[-+−±<>≤≥]?\.?\d.*[.!]$)/u;
/** Copying from a web page can join a heading to the line before it: "…Lockout ProcedureGeneral". */
const JOINED_HEADING_PATTERN = /(?<=[a-z]{2}[).]?)(?=(?:General|Purpose|Scope|Procedure|Sequence of \w+)$)/;
/** "*Restoring to service.* When the work is done…" */
const RUN_IN_HEADING_PATTERN = /^\*(\p{Lu}[^*:]{2,60})\.\* +(.+)$/u;
const CONTENTS_ENTRY_PATTERN = /(?:\.{4}|…{2}|(?:\. ){3})[. …]{0,200}\d{1,3}$/;
const FIELD_GAP_PATTERN = /(?<=[^\s:])(?:\t|\s{3}| · )\s*(?=\S)/;
const LABEL_PATTERN = /^\p{L}[\p{L} /.#()]{1,35}:(?:\s|$)/u;

/** Splits a line such as "Title: Pump      Rev: C". */
function splitControlFields(line: string): string[] {
  const parts = line.split(FIELD_GAP_PATTERN);
  return parts.length > 1 &&
    parts.some((part) => part.includes(':') && isControlLabel(part.split(':', 1).join('')))
    ? parts
    : [line];
}

function splitParagraph(paragraph: Paragraph): Paragraph[] {
  if (paragraph.role === 'title' || paragraph.headingLevel !== null) {
    const lines = paragraph.text.split('\n').map((line) => line.trim());
    return [{ ...paragraph, text: lines.filter(Boolean).join(' ') }];
  }
  if (paragraph.role) return [{ ...paragraph, text: paragraph.text.trim() }];

  const [firstLine = '', ...otherLines] = paragraph.text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .flatMap((line) => line.trimEnd().split(JOINED_HEADING_PATTERN))
    .flatMap(splitControlFields);
  const createLine = (line: string, values: Partial<Paragraph>): Paragraph => {
    const indent = line.slice(0, line.search(/\S|$/)).replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
    const base = { ...paragraph, ...values };
    return { ...base, text: line.trim(), indent: base.indent + indent };
  };
  const otherLineValues = {
    marker: '',
    images: [],
    isStep: false,
    indent: paragraph.indent + (paragraph.marker ? NESTING_INDENT : 0),
    isEmphasized: paragraph.isEmphasized && !paragraph.mayContinueLine,
  };
  return [createLine(firstLine, {}), ...otherLines.map((line) => createLine(line, otherLineValues))];
}

function splitRunInHeading(paragraph: Paragraph): Paragraph[] {
  const [, heading, text] = (paragraph.role ? null : RUN_IN_HEADING_PATTERN.exec(paragraph.text)) ?? [];
  if (!heading || !text) return [paragraph];
  return [
    { ...paragraph, text: heading, isEmphasized: true },
    { ...paragraph, text, marker: '', images: [], mayContinueLine: false },
  ];
}

/** Returns a trimmed paragraph for each line that has text, a marker or an image. */
export function splitIntoLines(paragraphs: Paragraph[]): Paragraph[] {
  return paragraphs
    .flatMap(splitParagraph)
    .flatMap(splitRunInHeading)
    .filter(
      ({ text, marker, images, isStep, energySource }) =>
        text !== '' || marker !== '' || images.length > 0 || isStep || energySource,
    )
    .map((line) =>
      !line.role && CONTENTS_ENTRY_PATTERN.test(line.text) ? { ...line, role: 'aside' } : line,
    );
}

function getLineWidth({ indent, marker, text }: Paragraph): number {
  return indent + (marker ? marker.length + 1 : 0) + text.length;
}

/** Capitals hide where a sentence starts, so only the layout shows that `next` continues `line`. */
function isBrokenUppercaseSentence(line: Paragraph, next: Paragraph): boolean {
  if (!isUppercase(line.text) || /\p{Ll}/u.test(next.text) || getLineWidth(line) < MIN_WRAPPED_LINE_LENGTH)
    return false;
  if (line.marker !== '' && next.indent > line.indent) return true;
  const isSentenceEnd = countWords(next.text) <= MAX_SENTENCE_END_WORD_COUNT && next.text.endsWith('.');
  return isSentenceEnd || (!isHeadingLike(line.text) && !isHeadingLike(next.text));
}

function isBrokenSentence(line: Paragraph, next: Paragraph): boolean {
  if (/[.!?:]$/.test(line.text)) return false;
  // After a short line, lowercase text may be a heading, or the next line of a list without markers.
  const isLongLine =
    getLineWidth(line) >= MIN_WRAPPED_LINE_LENGTH ||
    next.indent > line.indent ||
    (line.marker !== '' && (!isHeadingLike(next.text) || countWords(next.text) > 3));
  return (
    endsMidSentence(line.text) ||
    (isLongLine && CONTINUATION_PATTERN.test(next.text)) ||
    isBrokenUppercaseSentence(line, next)
  );
}

function startsNewParagraph(next: Paragraph): boolean {
  const { text } = next;
  return (
    !next.mayContinueLine ||
    next.marker !== '' ||
    next.role !== undefined ||
    next.isEmphasized ||
    isRemark(text) ||
    (forbidsList(text) && countWords(text) > 1) ||
    (parseSignalWord(text) !== null && !/^\p{Ll}+\.$/u.test(text)) ||
    (getStandardKind(text) !== null && !text.endsWith('.')) ||
    (LABEL_PATTERN.test(text) &&
      (/^\p{Lu}/u.test(text) || getStandardKind(text.split(':', 1).join('')) !== null))
  );
}

function canBeContinued(line: Paragraph): boolean {
  return (
    line.mayContinueLine && !line.role && line.headingLevel === null && getStandardKind(line.text) === null
  );
}

/** Returns the width of the longest line that ends in the middle of a sentence, or Infinity. */
function estimateWrapWidth(lines: Paragraph[]): number {
  const width = lines.reduce((maxWidth, line, index) => {
    const next = lines[index + 1];
    const isWrapped =
      next && canBeContinued(line) && !startsNewParagraph(next) && isBrokenSentence(line, next);
    return isWrapped && !isHeadingLike(next.text) ? Math.max(maxWidth, getLineWidth(line)) : maxWidth;
  }, 0);
  return width >= MIN_WRAPPED_LINE_LENGTH && width <= MAX_WRAP_WIDTH ? width : Infinity;
}

function isContinuation(line: Paragraph, next: Paragraph, wrapWidth: number): boolean {
  // The number or the label of a paragraph may be on a line of its own.
  const isBareLabel =
    (line.text === '' && line.marker !== '') || (isRemark(line.text) && /^\S+$/.test(line.text));
  if (isBareLabel) return next.marker === '' && !next.role && next.headingLevel === null;
  if (!canBeContinued(line) || startsNewParagraph(next)) return false;
  if (isBrokenSentence(line, next)) return true;
  const isFull =
    getLineWidth(line) + 1 + next.text.search(/\s|$/) > wrapWidth && getLineWidth(line) <= MAX_WRAP_WIDTH;
  const isHeading = isHeadingLike(next.text) && (isUppercase(next.text) || /[.!?:]$/.test(line.text));
  return isFull && !isHeading;
}

/** Joins the lines of hard-wrapped text. Blank lines play no part, so their number makes no difference. */
export function joinWrappedLines(lines: Paragraph[]): Paragraph[] {
  const wrapWidth = estimateWrapWidth(lines);
  const paragraphs: Paragraph[] = [];
  for (const [index, line] of lines.entries()) {
    const paragraph = paragraphs.at(-1);
    const previousLine = lines[index - 1];
    if (paragraph && previousLine && isContinuation(previousLine, line, wrapWidth)) {
      paragraph.text = paragraph.text === '' ? line.text : `${paragraph.text} ${line.text}`;
      paragraph.images = [...paragraph.images, ...line.images];
    } else {
      paragraphs.push({ ...line });
    }
  }
  return paragraphs;
}
