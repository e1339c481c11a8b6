import { createParagraph, NESTING_INDENT, type Cell, type Paragraph } from '../blocks';
import { INFERRED_LEVELS } from '../headings/heading-traits';
import { isControlLabel } from '../structure/control-labels';
import { isRemark, parseSignalWord } from '../structure/signal-words';
import { isHeadingLike, isProhibition } from '../structure/wording';
import {
  getCellLine,
  getCellText,
  listAsides,
  listFilledCells,
  listImages,
  type FlattenBlocks,
} from './cells';
import { HAZARD_HEADING_PATTERN, isStepNumber, type StepColumns } from './step-columns';

/** A rating such as "Low" names no hazard. */
const NO_HAZARD_PATTERN =
  /^(?:none|n\/?a|nil|no hazards?|low|med(?:ium)?|moderate|high|extreme|[lmh]?\d{0,2})\.?$/i;
/** "2.1" or "2a". */
const SUB_STEP_PATTERN = /\d\.[1-9]|[a-z][.)]?$/;

/** Returns a hazard as a safety note, and any other cell as a line that starts with its column's heading. */
function readDetailCell(cell: Cell, heading: string): Paragraph {
  const text = getCellText(cell);
  const values = { indent: NESTING_INDENT, images: listImages([cell]) };
  if (/^[-–—_☐□\s]*$/.test(text)) return createParagraph('', values);
  const isHazard = HAZARD_HEADING_PATTERN.test(heading) && !NO_HAZARD_PATTERN.test(text);
  const columnLevel = parseSignalWord(heading.replace(/s$/i, ''))?.safetyLevel ?? 'warning';
  const note = parseSignalWord(text) ?? (isHazard ? { safetyLevel: columnLevel, text } : null);
  if (note) return createParagraph(note.text, { ...values, role: 'note', safetyLevel: note.safetyLevel });
  const separator = text.includes('\n') ? '\n' : ' ';
  return createParagraph(heading ? `${heading.replace(/:$/, '')}:${separator}${text}` : text, {
    ...values,
    role: 'data',
  });
}

function readDetailCells(row: Cell[], { headings, numberIndex, actionIndex }: StepColumns): Paragraph[] {
  return row.flatMap((cell, index) => {
    if (index === actionIndex) return [];
    const isOwnNumber = index === numberIndex && isStepNumber(cell) && listImages([cell]).length === 0;
    return [...(isOwnNumber ? [] : [readDetailCell(cell, headings[index] ?? '')]), ...listAsides([cell])];
  });
}

function nestParagraph(paragraph: Paragraph): Paragraph {
  const indent = Math.max(0, paragraph.indent) + NESTING_INDENT;
  return { ...paragraph, headingLevel: null, isEmphasized: false, isStep: false, indent };
}

/** The first text of the action cell that is no safety note starts the step, and the rest is nested. */
function createStep(actionParagraphs: Paragraph[], marker: string, isCertain: boolean): Paragraph[] {
  const first = actionParagraphs.find(
    ({ text, role }, index) =>
      text.trim() !== '' &&
      !role &&
      !parseSignalWord(text.trim()) &&
      parseSignalWord(actionParagraphs[index - 1]?.text.trim() ?? '')?.text !== '',
  );
  const text = first?.text.trim() ?? '';
  const step = createParagraph(text.startsWith(`${marker} `) ? text.slice(marker.length) : text, {
    marker,
    images: first?.images ?? [],
    isStep: isCertain && !SUB_STEP_PATTERN.test(marker),
  });
  return [step, ...actionParagraphs.filter((paragraph) => paragraph !== first).map(nestParagraph)];
}

/** Returns true for a row that holds a section title, a safety note or a signature instead of a step. */
function isBanner(
  row: Cell[],
  actionParagraphs: Paragraph[],
  { actionIndex, numberIndex }: StepColumns,
): boolean {
  const [firstCell, ...otherCells] = listFilledCells(row);
  const signal = parseSignalWord(getCellText(firstCell));
  if (!firstCell || isStepNumber(row[numberIndex])) return false;
  if (otherCells.length > 0) return signal?.text === '';
  if (firstCell !== row[actionIndex]) return firstCell === row[0];
  return (
    signal !== null ||
    isControlLabel(/^(.*?):/.exec(getCellLine(firstCell))?.[1] ?? '') ||
    (actionParagraphs.length > 0 && actionParagraphs.every(({ isEmphasized }) => isEmphasized))
  );
}

function markSectionTitle(paragraphs: Paragraph[]): Paragraph[] {
  const [paragraph] = paragraphs;
  if (!paragraph || paragraphs.length > 1) return paragraphs;
  const text = paragraph.text.trim();
  const isTitle = isHeadingLike(text) && !isRemark(text) && !isProhibition(text) && !parseSignalWord(text);
  return isTitle ? [{ ...paragraph, headingLevel: INFERRED_LEVELS.minor }] : paragraphs;
}

/** Returns a step for each row, with its other cells nested. A row without a number continues the step. */
export function readStepRows(
  rows: Cell[][],
  columns: StepColumns,
  flattenBlocks: FlattenBlocks,
): Paragraph[] {
  const { numberIndex, actionIndex, headings, isCertain } = columns;
  const hasNumbers = rows.some((row) => isStepNumber(row[numberIndex]));
  let stepCount = 0;
  return rows.flatMap((row, index) => {
    const getOwnCell = (columnIndex: number): Cell =>
      row[columnIndex] === rows[index - 1]?.[columnIndex] ? [] : (row[columnIndex] ?? []);
    const isNumbered = isStepNumber(getOwnCell(numberIndex));
    const isRepeatedHeader = row.map(getCellLine).join() === headings.join();
    const isUnusedRow = isNumbered && listFilledCells(row).length === 1 && listImages(row).length === 0;
    if (isRepeatedHeader || isUnusedRow) return listAsides(row);

    const actionParagraphs = flattenBlocks(getOwnCell(actionIndex));
    if (isBanner(row, actionParagraphs, columns)) return markSectionTitle(flattenBlocks(row.flat()));
    const details = readDetailCells(row, columns);
    const isNewStep = hasNumbers ? isNumbered : getCellText(getOwnCell(actionIndex)) !== '';
    if (!isNewStep) return [...actionParagraphs.map(nestParagraph), ...details];
    stepCount += 1;
    const marker = isNumbered ? getCellLine(row[numberIndex]) : `${stepCount}.`;
    return [...createStep(actionParagraphs, marker, isCertain), ...details];
  });
}
