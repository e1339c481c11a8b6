import type { Paragraph } from '../blocks';
import { isBullet, isStepLabel, parseOrdinal } from './markers';
import { listDescendants, nestParagraphs, type ListNode } from './nesting';
import { getSectionKind, getStandardKind } from './section-names';
import { isRemark } from './signal-words';
import {
  countWords,
  isCommand,
  isHeadingLike,
  isInstruction,
  isMajority,
  isProhibition,
  isUppercase,
  isClause,
  startsWithCondition,
} from './wording';

/** Headings without a heading style rank below those with one, whose levels are 1 to 9. */
export const INFERRED_LEVELS = { numbered: 10, major: 20, minor: 21, runIn: 22 };
const RUN_IN_PATTERN = /^([^:\t]{3,60}?)(?::\s+|\t+| [-–—] |\. +)(\S[^]*)$/;
const RUN_IN_KINDS = ['purpose', 'scope', 'ppe', 'safety', 'references', 'procedure'];
const LEAD_IN_WORD_PATTERN = /\b(?:following|must|shall)\b/i;
const MAX_PLAIN_HEADING_WORD_COUNT = 7;
/** In points, compared with the text below. */
const MIN_HEADING_SIZE_DIFFERENCE = 3;
/** A line that is indented further is centered, not nested. */
const MAX_NESTING_INDENT = 16;

function isBodyText({ role, headingLevel, isStep }: Paragraph): boolean {
  return !role && headingLevel === null && !isStep;
}

function isStandardName(text: string): boolean {
  return getStandardKind(text) !== null && !isRemark(text);
}

function isProminent({ isEmphasized, text }: Paragraph): boolean {
  return isEmphasized || isUppercase(text);
}

/** Splits "Purpose: to drain the tank" into a heading and its text. */
function splitRunIn(paragraph: Paragraph): [heading: Paragraph, text: Paragraph] | null {
  const [, label = '', text = ''] = RUN_IN_PATTERN.exec(paragraph.text) ?? [];
  const kind = getStandardKind(label);
  const isNumbered = parseOrdinal(paragraph.marker) !== null;
  if (!kind || paragraph.role || isRemark(label) || !(isNumbered || RUN_IN_KINDS.includes(kind))) return null;
  return [
    { ...paragraph, text: label },
    { ...paragraph, text, marker: '', images: [], headingLevel: null, isEmphasized: false, role: 'data' },
  ];
}

/** A heading style on a numbered sentence is only a way to number it. */
function demoteSentence(paragraph: Paragraph): Paragraph {
  const { headingLevel, text, marker } = paragraph;
  const isSentence = text.endsWith('.') && countWords(text) > 2 && !isStandardName(text);
  const isTooLong = marker !== '' && countWords(text) > 2 * MAX_PLAIN_HEADING_WORD_COUNT;
  return headingLevel !== null && !paragraph.role && (isSentence || isTooLong || text === '')
    ? { ...paragraph, headingLevel: null }
    : paragraph;
}

/** Returns true for "5.1 Preparation" above "5.1.1 Open the valve". */
function isGroupTitle(node: ListNode): boolean {
  const { paragraph, ordinal } = node;
  const items = node.children.filter((child) => child.ordinal);
  if (
    !ordinal ||
    isStepLabel(paragraph.marker) ||
    !isMajority(items, (item) => isInstruction(item.paragraph.text) || isGroupTitle(item))
  ) {
    return false;
  }
  const isOutlineMarker =
    ordinal.path.length > 1 || /^[AI]/.test(ordinal.shape) || paragraph.marker.endsWith('.0');
  const hasArticle = /\b(?:the|an?)\b/i.test(paragraph.text);
  return isProminent(paragraph) || !isCommand(paragraph.text) || (isOutlineMarker && !hasArticle);
}

function findNumberedHeadings(nodes: ListNode[], depth: number, levels: Map<Paragraph, number>): void {
  const items = nodes.filter((node) => node.ordinal && isBodyText(node.paragraph));
  const hasStandardName = ({ paragraph }: ListNode): boolean =>
    isStandardName(paragraph.text) || splitRunIn(paragraph) !== null;
  const [firstItem] = items;
  // In a list that starts with a command, "3. Tools: put them away" is a step.
  const isStepList =
    firstItem &&
    !hasStandardName(firstItem) &&
    isCommand(firstItem.paragraph.text) &&
    !isHeadingLike(firstItem.paragraph.text) &&
    !items.some((item) => hasStandardName(item) && isProminent(item.paragraph));
  const standardCount = isStepList ? 0 : items.filter(hasStandardName).length;
  const areAllShort = items.every((item) => isHeadingLike(item.paragraph.text));
  const isGroupList = isMajority(items, (item) => isHeadingLike(item.paragraph.text) && isGroupTitle(item));

  let lastHeadingValue = 0;
  let lastItemValue = NaN;
  for (const item of items) {
    const { paragraph } = item;
    const value = item.ordinal?.value ?? 0;
    const hasContent =
      item.children.length > 0 || nodes[nodes.indexOf(item) + 1]?.ordinal?.value !== value + 1;
    const isStandard =
      hasStandardName(item) &&
      (standardCount > 1 ||
        (isStandardName(paragraph.text) && hasContent && (areAllShort || isProminent(paragraph))));
    const continuesHeadings =
      standardCount > 1 &&
      value === lastHeadingValue + 1 &&
      (value !== lastItemValue + 1 || isProminent(paragraph));
    const isGroup =
      isGroupList &&
      (areAllShort ||
        (item.ordinal?.path.length === 2 && isHeadingLike(paragraph.text) && isGroupTitle(item)));
    if (isStandard || isGroup || (continuesHeadings && hasContent && isHeadingLike(paragraph.text))) {
      levels.set(paragraph, INFERRED_LEVELS.numbered + depth);
      findNumberedHeadings(item.children, depth + 1, levels);
      lastHeadingValue = value;
      lastItemValue = NaN;
    } else {
      lastItemValue = value;
    }
  }
}

function splitAtHeadings(paragraphs: Paragraph[]): Paragraph[][] {
  const groups: Paragraph[][] = [[]];
  for (const paragraph of paragraphs) {
    if (paragraph.headingLevel !== null) groups.push([]);
    groups.at(-1)?.push(paragraph);
  }
  return groups;
}

function markNumberedHeadings(paragraphs: Paragraph[]): Paragraph[] {
  const levels = new Map<Paragraph, number>();
  for (const group of splitAtHeadings(paragraphs)) {
    findNumberedHeadings(nestParagraphs(group.filter((item) => item.headingLevel === null)), 0, levels);
  }
  return paragraphs.flatMap((paragraph) => {
    const headingLevel = levels.get(paragraph) ?? paragraph.headingLevel;
    const heading = { ...paragraph, headingLevel };
    return (headingLevel !== null && !isStandardName(paragraph.text) && splitRunIn(heading)) || heading;
  });
}

interface Surroundings {
  /** The first item of the open list. */
  listItem: Paragraph | undefined;
  /** The next paragraph, apart from notes and pictures. */
  next: Paragraph | undefined;
  /** True when the next numbered item is not the first of its list. */
  isInsideNumberedList: boolean;
}

function inferLevel(
  paragraph: Paragraph,
  { listItem, next, isInsideNumberedList }: Surroundings,
): number | null {
  const { text } = paragraph;
  const indentInList = paragraph.indent - (listItem?.indent ?? Infinity);
  if (
    indentInList > 0 &&
    indentInList < MAX_NESTING_INDENT &&
    (isInsideNumberedList || !isProminent(paragraph))
  )
    return null;
  const isLeadIn = text.endsWith(':');
  if (isStandardName(text))
    return isLeadIn && isInsideNumberedList && !next?.marker.match(/\d/) ? null : INFERRED_LEVELS.major;
  if (!isInsideNumberedList && splitRunIn(paragraph)) return INFERRED_LEVELS.runIn;
  if (
    !next ||
    !isHeadingLike(text) ||
    isRemark(text) ||
    isProhibition(text) ||
    LEAD_IN_WORD_PATTERN.test(text)
  )
    return null;

  const nextOrdinal = parseOrdinal(next.marker);
  const isShort = countWords(text) <= MAX_PLAIN_HEADING_WORD_COUNT;
  if (isLeadIn) {
    const namesBullets =
      isBullet(next.marker) &&
      !isInsideNumberedList &&
      (!isCommand(text) || isCommand(next.text)) &&
      !startsWithCondition(text) &&
      !isClause(text);
    return isShort && (nextOrdinal?.value === 1 || namesBullets) ? INFERRED_LEVELS.minor : null;
  }
  if (next.fontSize > 0 && paragraph.fontSize >= next.fontSize + MIN_HEADING_SIZE_DIFFERENCE)
    return INFERRED_LEVELS.minor;
  if (isProminent(paragraph)) {
    if (isInsideNumberedList && !nextOrdinal) return null;
    return isUppercase(text) ? INFERRED_LEVELS.major : INFERRED_LEVELS.minor;
  }
  if (!isShort || next.headingLevel !== null) return null;
  if (isInsideNumberedList)
    return nextOrdinal && !isCommand(text) && !/\d/.test(text) ? INFERRED_LEVELS.minor : null;
  const startsList =
    nextOrdinal !== null || next.isStep === true || (isBullet(next.marker) && !isCommand(text));
  const isNamedSection = getSectionKind(text) !== 'unknown' && !isCommand(text);
  return startsList || isNamedSection ? INFERRED_LEVELS.minor : null;
}

function markUnnumberedHeadings(paragraphs: Paragraph[]): Paragraph[] {
  const surroundings: Omit<Surroundings, 'listItem'>[] = [];
  let following: Omit<Surroundings, 'listItem'> = { next: undefined, isInsideNumberedList: false };
  for (const paragraph of [...paragraphs].reverse()) {
    surroundings.push(following);
    const ordinal = parseOrdinal(paragraph.marker);
    const isSkipped = paragraph.role === 'note' || paragraph.role === 'aside' || paragraph.text === '';
    following = {
      next: isSkipped ? following.next : paragraph,
      isInsideNumberedList:
        paragraph.headingLevel === null && (ordinal ? ordinal.value > 1 : following.isInsideNumberedList),
    };
  }
  surroundings.reverse();

  let listItem: Paragraph | undefined;
  return paragraphs.flatMap((paragraph, index) => {
    const { next, isInsideNumberedList = false } = surroundings[index] ?? {};
    const isCandidate = isBodyText(paragraph) && paragraph.marker === '';
    const headingLevel = isCandidate
      ? inferLevel(paragraph, {
          listItem,
          next,
          isInsideNumberedList: isInsideNumberedList && listItem !== undefined,
        })
      : paragraph.headingLevel;
    if (headingLevel !== null) listItem = undefined;
    else if (paragraph.marker !== '') listItem ??= paragraph;
    const heading = { ...paragraph, headingLevel };
    return (headingLevel === INFERRED_LEVELS.runIn && splitRunIn(heading)) || heading;
  });
}

/** Turns a heading such as "Step 2: Drain the tank" into a step, and nests what is under it. */
function convertStepHeadings(paragraphs: Paragraph[]): Paragraph[] {
  const groups = splitAtHeadings(paragraphs);
  return groups.flatMap((group, index) => {
    const [heading, ...body] = group;
    if (!heading || heading.headingLevel === null || heading.marker === '') return group;
    const hasSubheadings = (groups[index + 1]?.[0]?.headingLevel ?? 0) > heading.headingLevel;
    const hasList = nestParagraphs(body).some((root) =>
      [root, ...listDescendants(root)].some((node) => node.ordinal),
    );
    const isNumberedCommand =
      heading.headingLevel > 1 &&
      heading.headingLevel < INFERRED_LEVELS.numbered &&
      isCommand(heading.text) &&
      countWords(heading.text) > 2 &&
      getSectionKind(heading.text) === 'unknown' &&
      !hasList;
    if (hasSubheadings || !(isStepLabel(heading.marker) || isNumberedCommand)) return group;
    const step = { ...heading, headingLevel: null, isStep: true, indent: -1 - MAX_NESTING_INDENT };
    return [step, ...body];
  });
}

/** Sets `headingLevel` on the paragraphs that are headings by their wording, emphasis or position. */
export function inferHeadings(paragraphs: Paragraph[]): Paragraph[] {
  return markUnnumberedHeadings(markNumberedHeadings(convertStepHeadings(paragraphs.map(demoteSentence))));
}
