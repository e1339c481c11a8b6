import { CELL_SEPARATOR, type Paragraph } from '../blocks';
import { getControlField, isControlLabel } from '../structure/control-labels';
import type { Outline } from '../structure/create-outline';
import type { Assignment } from './assignment';

const LABELLED_LINE_PATTERN = /^([^:\t]{2,30})(?::\s*|\t+)([^\t|]+)$/;
const DOCUMENT_NUMBER_PATTERN =
  /\b(?:document|doc|procedure|sop|wi|swp|swms|jsa|jha|form)\.? ?(?:no\b\.?|number|#|id\b|code|ref\b\.?)[\s:#|]*((?:[A-Z]{2,5} )?[\w./-]*\d[\w./-]*\w|\d)/i;
/** A number without a label, such as "SOP-MNT-014". */
const BARE_NUMBER_PATTERN = /(?<![\w-])[A-Z]{2,6}(?:[-_.][A-Z]{1,6})*[-_.]\d{2,}(?:[-_.][A-Z\d]+)*(?![\w-])/;
/** Matches "SOP 4.12" and "WI-204", whose prefix says that they number a procedure. */
const PROCEDURE_NUMBER_PATTERN =
  /(?<![\w-])(?:SOP|WI|SWP|SWMS|JSA|JHA)[ -]\d+(?:[.-]\d+)*[A-Z]?(?![\w-]|\.\d)/;
const PROCEDURE_PREFIX_PATTERN = /^(?:SOP|WI|SWP|JSA|JHA|LOTO|PROC?|DOC)[-_.]/;
const REVISION_PATTERN =
  /\b(?:[Rr]ev(?:ision)?|REV(?:ISION)?|[Vv]ersion|VERSION|Issue|ISSUE)(?![a-z])\.? ?(?:[Nn][Oo]\b\.?|[Nn]umber|#|[Ll]evel)?[\s:#]*([vV]?\d{1,3}(?:\.\d+)*[A-Za-z]?|(?<![A-Z])[A-Z]\d{0,2})(?![\w/-]|\.\d| (?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec))/;
const OTHER_DOCUMENT_PATTERN = /\b(?:supersedes|replaces|see|refer|previous|software|firmware)\b/i;
const MAX_CONTROL_LINE_LENGTH = 160;
const MAX_REVISION_LENGTH = 12;

/** Returns the lines that may describe this document, as opposed to one that it refers to. */
function listControlLines({ sections, margins }: Outline, { stepIndexes }: Assignment): Paragraph[] {
  const endIndex = sections.findIndex(({ paragraphs }) =>
    paragraphs.some((paragraph) => stepIndexes.has(paragraph)),
  );
  const [firstStep] = stepIndexes.keys();
  const frontLines = sections
    .slice(0, endIndex < 0 ? undefined : endIndex + 1)
    .filter(
      ({ kind, heading }) =>
        kind === 'unknown' || kind === 'procedure' || /^document\b/i.test(heading?.text ?? ''),
    )
    .flatMap(({ heading, paragraphs }) => (heading ? [heading, ...paragraphs] : paragraphs));
  const linesBeforeSteps = firstStep
    ? frontLines.slice(0, frontLines.includes(firstStep) ? frontLines.indexOf(firstStep) : undefined)
    : frontLines;
  return [...linesBeforeSteps, ...margins].filter(
    (paragraph) =>
      !stepIndexes.has(paragraph) &&
      paragraph.role !== 'note' &&
      paragraph.role !== 'aside' &&
      paragraph.text.length <= MAX_CONTROL_LINE_LENGTH,
  );
}

/** Reads a line that is one label and its value. */
function assignLabelledLine(paragraph: Paragraph, { content, assigned }: Assignment): void {
  const [, label = '', text = ''] = LABELLED_LINE_PATTERN.exec(paragraph.text) ?? [];
  const field = getControlField(label);
  const value = text.trim();
  if (!field || field === 'title' || !/[\p{L}\d]/u.test(value) || content[field] !== '') return;
  if (field === 'revisionLabel' && (value.length > MAX_REVISION_LENGTH || /\s/.test(value))) return;
  if (field === 'documentNumber' && /\s/.test(value) && !/^\S+ \S*\d\S*$/.test(value)) return;
  if (field === 'documentNumber' && !/\d|^code$/i.test(/\d/.test(value) ? value : label)) return;
  content[field] = value;
  assigned.add(paragraph);
}

function findBareNumber(lines: Paragraph[], { margins, title }: Outline): string | undefined {
  const numberInTitle = BARE_NUMBER_PATTERN.exec(title)?.[0];
  if (numberInTitle && PROCEDURE_PREFIX_PATTERN.test(numberInTitle)) return numberInTitle;
  return lines
    .filter(({ text }) => !isControlLabel(text.split(':', 1).join('')))
    .flatMap((line) => {
      const number = BARE_NUMBER_PATTERN.exec(line.text)?.[0];
      const isOwnCell = line.text.split(CELL_SEPARATOR).some((cell) => cell === number);
      return number &&
        (margins.includes(line) ||
          isOwnCell ||
          (PROCEDURE_PREFIX_PATTERN.test(number) && !line.text.endsWith('.')))
        ? number
        : [];
    })[0];
}

/** Outside the title, the number must start its line or cell, and no sentence may follow it. */
function findProcedureNumber(lines: Paragraph[], title: string): string | undefined {
  const numbersInCells = lines
    .flatMap(({ text }) => text.split(CELL_SEPARATOR))
    .flatMap((cell) => {
      const match = PROCEDURE_NUMBER_PATTERN.exec(cell);
      return match?.index === 0 && !/^ \p{Ll}/u.test(cell.slice(match[0].length)) ? match[0] : [];
    });
  return PROCEDURE_NUMBER_PATTERN.exec(title)?.[0] ?? numbersInCells[0];
}

function findMatch(texts: string[], pattern: RegExp): string | undefined {
  return texts.map((text) => pattern.exec(text)?.[1]).find(Boolean);
}

/** Finds the document number, the revision label and the equipment. A line with more stays unassigned too. */
export function assignDocumentControl(outline: Outline, assignment: Assignment): void {
  const { content } = assignment;
  const allLines = listControlLines(outline, assignment);
  for (const line of allLines) assignLabelledLine(line, assignment);

  const lines = allLines
    .map((line) => ({ line, text: line.text.split(OTHER_DOCUMENT_PATTERN, 1).join('') }))
    .filter(({ text }) => text !== '');
  const texts = [...lines.map(({ text }) => text), outline.title];
  const ownLines = lines.filter(({ line, text }) => line.text === text).map(({ line }) => line);
  content.documentNumber ||=
    findMatch(texts, DOCUMENT_NUMBER_PATTERN) ??
    findBareNumber(ownLines, outline) ??
    findProcedureNumber(ownLines, outline.title) ??
    '';
  content.revisionLabel ||= findMatch(texts, REVISION_PATTERN) ?? '';
}
