import { MAX_NAME_LENGTH } from '@sop/domain';

import { BULLET, CELL_SEPARATOR, CHECKED_BOX, EMPTY_BOX, formatParagraph, type Paragraph } from '../blocks';
import type { Section } from '../structure/create-outline';
import { capitalizeFirstLetter, extractPpeNames, isNegated, namesPpe } from '../structure/ppe-names';
import { isCommand } from '../structure/wording';
import type { Assignment } from './assignment';
import { listPpeTables } from './ppe-tables';

const NOT_REQUIRED_PATTERN =
  /^(?:none(?: required| needed)?|n\/a|not required|no (?:special )?ppe (?:is )?(?:required|needed))\.?$/i;
const SENTENCE_PATTERN =
  /\b(?:is|are|must|shall|should|will|may|worn|see|refer)\b|[.!?] \S|:$|^(?:required|mandatory|minimum)\b.{0,20}:/i;
const WEAR_PATTERN =
  /\b(?:wear|wearing|worn|don|ppe|protective equipment|required|put on|have .{1,60} on)\b/i;
const LABELLED_PPE_PATTERN = /\bppe\b[^:]{0,20}:/i;
const LIST_SEPARATOR_PATTERN = /[,;](?![^()]{0,200}\))/;
/** Each name is compared with all before it. The text of further names stays unassigned. */
const MAX_PPE_COUNT = 100;

function listWords(name: string): string[] {
  return name.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}

/** Adds names from running text, apart from those that repeat an item in more or fewer words. */
function addMentionedNames(names: string[], ppe: string[]): void {
  for (const name of names) {
    if (ppe.length >= MAX_PPE_COUNT) return;
    const words = listWords(name);
    const isListed = ppe
      .map(listWords)
      .some(
        (other) =>
          words.every((word) => other.includes(word)) ||
          (other.length > 1 && other.every((word) => words.includes(word))),
      );
    if (!isListed) ppe.push(name);
  }
}

/** Returns the names if `paragraph` consists of nothing else, or else null. */
function parseNameList({ text, marker }: Paragraph): string[] | null {
  if (
    isNegated(text) ||
    SENTENCE_PATTERN.test(text) ||
    text.includes(CELL_SEPARATOR) ||
    (isCommand(text) && /^(?:wear|use|put|don|always|inspect|check|ensure)/i.test(text))
  )
    return null;
  const line = text.replace(/[.,;]$/, '');
  const parts = line
    .split(LIST_SEPARATOR_PATTERN)
    .flatMap((part) => (part.split(/ and | & /).every(namesPpe) ? part.split(/ and | & /) : part))
    .map((part) => part.trim().replace(/^and /, ''))
    .filter(Boolean);
  // The comma of "Gloves, nitrile" separates no items.
  const names = parts.filter(namesPpe).length > 1 ? parts : [line];
  const isList = marker !== '' || namesPpe(line);
  return isList && names.every((name) => name.length <= MAX_NAME_LENGTH)
    ? names.map(capitalizeFirstLetter)
    : null;
}

function normalizeBoxes(paragraph: Paragraph): string {
  return formatParagraph(paragraph)
    .replace(/□|\[ ?\]/g, EMPTY_BOX)
    .replace(/[☑✓✔✅]|\[x\]/gi, CHECKED_BOX);
}

/** In a form with ticked boxes, only the ticked items apply. A box may precede or follow its name. */
function listCheckedNames(paragraphs: Paragraph[]): string[] {
  return paragraphs
    .map((paragraph) => normalizeBoxes(paragraph).replaceAll('|', ' ').trim())
    .flatMap((line) => {
      const parts = line.split(/([☐☒])/);
      const nameOffset = /^[^☐☒].*[☐☒]$/.test(line) ? -1 : 1;
      return parts.flatMap((part, index) =>
        part === CHECKED_BOX ? (parts[index + nameOffset]?.trim() ?? '') : [],
      );
    })
    .filter((name) => /\p{L}/u.test(name) && !isNegated(name) && !/\byes$/i.test(name));
}

/** Returns the paragraphs of `section` without the lists under a line such as "Do not wear:". */
function listAffirmativeParagraphs({ heading, paragraphs }: Section): Paragraph[] {
  if (heading && isNegated(heading.text)) return [];
  let negativeLeadIn: Paragraph | null = null;
  return paragraphs.filter((paragraph) => {
    const { text, marker, indent, role } = paragraph;
    const isUnderLeadIn =
      negativeLeadIn !== null &&
      !text.endsWith(':') &&
      (negativeLeadIn.marker === '' || indent > negativeLeadIn.indent || marker !== negativeLeadIn.marker);
    if (!isUnderLeadIn) negativeLeadIn = text.endsWith(':') && isNegated(text) ? paragraph : null;
    return !isUnderLeadIn && role !== 'aside';
  });
}

function readPpeSection(
  section: Section,
  tableRows: Set<Paragraph>,
  { content, assigned, stepIndexes }: Assignment,
): void {
  const paragraphs = listAffirmativeParagraphs(section).filter(
    (paragraph) => !stepIndexes.has(paragraph) && !tableRows.has(paragraph),
  );
  const checkedNames = listCheckedNames(paragraphs);
  // A box at the start of each line is a bullet, unless another line is ticked or has a bullet such as "✓".
  const areBoxesBullets = checkedNames.length === 0 && !paragraphs.some(({ marker }) => marker === BULLET);
  addMentionedNames(checkedNames, content.ppe);
  for (const paragraph of paragraphs) {
    const { role, text } = paragraph;
    const hasBoxes = /[☐☒]/.test(normalizeBoxes(areBoxesBullets ? { ...paragraph, marker: '' } : paragraph));
    if (hasBoxes || text === '') continue;
    if (role !== 'ppe' && NOT_REQUIRED_PATTERN.test(text)) {
      content.isPpeNotRequired = true;
      if (/^(?:none|no ppe required)\.?$/i.test(text)) assigned.add(paragraph);
      continue;
    }
    const names = role === 'ppe' ? [text] : role === 'note' ? null : parseNameList(paragraph);
    if (!names || content.ppe.length + names.length > MAX_PPE_COUNT) {
      addMentionedNames(extractPpeNames(text), content.ppe);
      continue;
    }
    content.ppe.push(
      ...names.filter((name) => !content.ppe.some((other) => other.toLowerCase() === name.toLowerCase())),
    );
    assigned.add(paragraph);
  }
}

/** Returns the PPE that a section about something else asks for: in a sentence, or in a list. */
function listMentionedNames(section: Section, isIncluded: (paragraph: Paragraph) => boolean): string[] {
  let isInPpeList = false;
  return listAffirmativeParagraphs(section)
    .filter(isIncluded)
    .flatMap(({ text, marker }) => {
      const isListedItem = marker !== '' && !isCommand(text) && (isInPpeList || section.kind === 'tools');
      if (!isListedItem) isInPpeList = text.endsWith(':') && WEAR_PATTERN.test(text);
      return extractPpeNames(text, isListedItem || section.kind === 'tools' ? undefined : WEAR_PATTERN);
    });
}

/** Reads the PPE sections. Only a document without one has its other text searched for PPE. */
export function assignPpe(sections: Section[], assignment: Assignment): void {
  const { content, stepIndexes } = assignment;
  const ppeSections = sections.filter(
    ({ kind, paragraphs }) =>
      kind === 'ppe' &&
      paragraphs.some(
        (paragraph) =>
          paragraph.text !== '' &&
          !stepIndexes.has(paragraph) &&
          (paragraph.role !== 'note' || namesPpe(paragraph.text)),
      ),
  );
  const tables = sections.flatMap((section) =>
    listPpeTables(
      listAffirmativeParagraphs(section).filter((paragraph) => !stepIndexes.has(paragraph)),
      section.kind === 'ppe',
    ),
  );
  const tableRows = new Set(tables.flatMap((table) => table.paragraphs));
  content.ppe.push(...[...new Set(tables.flatMap((table) => table.names))].slice(0, MAX_PPE_COUNT));
  for (const section of ppeSections) readPpeSection(section, tableRows, assignment);

  const stepParagraphs = [...stepIndexes.keys()];
  const labelledLines = stepParagraphs.filter(
    ({ text, isStep }) => !isStep && LABELLED_PPE_PATTERN.test(text),
  );
  addMentionedNames(
    labelledLines.flatMap(({ text }) => extractPpeNames(text)),
    content.ppe,
  );
  if (ppeSections.length + tables.length === 0) {
    const otherSections = sections.filter(({ kind }) => kind !== 'references');
    addMentionedNames(
      otherSections.flatMap((section) =>
        listMentionedNames(section, (paragraph) => !stepIndexes.has(paragraph)),
      ),
      content.ppe,
    );
    addMentionedNames(
      otherSections.flatMap((section) =>
        listMentionedNames(
          section,
          (paragraph) => stepIndexes.has(paragraph) && /\bwear|\bworn\b/i.test(paragraph.text),
        ),
      ),
      content.ppe,
    );
  }
  if (content.ppe.length > 0) content.isPpeNotRequired = false;
}
