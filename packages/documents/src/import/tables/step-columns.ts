import type { Cell } from '../blocks';
import { isInstruction, isMajority } from '../structure/wording';
import { getCellLine, getCellText } from './cells';

const NUMBER_PATTERN = /^(?:step\s*)?\(?\d{1,3}(?:\.\d{1,3})*[a-z]?[.):]?$|^\(?[a-z][.)]$/i;
const NUMBER_HEADING_PATTERN =
  /^(?:(?:step|task|item|sl?\.?|sr\.?) ?)?(?:no\.?|nr\.?|number|#)$|^(?:steps?|item|seq\.?|sequence)$/i;
const ACTION_HEADING_PATTERN =
  /\b(?:steps?|actions?|instructions?|tasks?|procedures?|activit(?:y|ies)|operations?|what to do|does what)\b|^what$/i;
const DESCRIPTION_HEADING_PATTERN = /\b(?:description|details?|check|checks|what|work|method)\b/i;
const CHECK_HEADING_PATTERN =
  /\b(?:items?|checks?|checkpoints?|points?|inspect\w*|description|components?)\b/i;
const RESULT_HEADING_PATTERN = /^(?:ok|pass|sat|satisfactory|done|completed?)(?: ?\/.*|\W*)$/i;
const OTHER_TABLE_PATTERN =
  /^(?:rev\b|revision|version|problem|symptom|fault|(?:possible |probable )?cause|term$|qty|quantity|part (?:no|number))/i;
export const HAZARD_HEADING_PATTERN =
  /hazard|\brisks?$|danger|warning|caution|^safety(?: notes?| points?)?$/i;
const MAX_HEADING_LENGTH = 70;

export interface StepColumns {
  /** Empty strings for a table without a header. */
  headings: string[];
  /** -1 when the rows have no number of their own. */
  numberIndex: number;
  actionIndex: number;
  /** True when the header says that the rows are steps. */
  isCertain: boolean;
}

export function isStepNumber(cell: Cell | undefined): boolean {
  return NUMBER_PATTERN.test(getCellLine(cell));
}

/** Returns true for the header of a parts list, a revision history or a troubleshooting table. */
export function isOtherTableHeader(row: Cell[]): boolean {
  return row.some((cell) => OTHER_TABLE_PATTERN.test(getCellLine(cell)));
}

/** Returns the columns of a table of steps, or null if `row` is not the header of one. */
export function parseStepHeader(row: Cell[], rowsBelow: Cell[][]): StepColumns | null {
  const headings = row.map(getCellLine);
  const isHeader =
    headings.filter(Boolean).length > 1 &&
    headings.every((text) => text.length <= MAX_HEADING_LENGTH && !/^\d|\w{4}\.$|: \S/.test(text));
  if (!isHeader || isOtherTableHeader(row)) return null;
  const numberIndex = headings.findIndex(
    (text, index) =>
      (NUMBER_HEADING_PATTERN.test(text) || (index === 0 && text === '')) &&
      isMajority(rowsBelow, (cells) => isStepNumber(cells[index]) || getCellText(cells[index]) === ''),
  );
  const findColumn = (pattern: RegExp): number =>
    headings.findIndex(
      (text, index) => index !== numberIndex && pattern.test(text) && !HAZARD_HEADING_PATTERN.test(text),
    );
  const isChecklist = headings.some((text) => RESULT_HEADING_PATTERN.test(text));
  const actionIndex = [
    findColumn(ACTION_HEADING_PATTERN),
    numberIndex >= 0 ? findColumn(DESCRIPTION_HEADING_PATTERN) : -1,
    isChecklist ? findColumn(CHECK_HEADING_PATTERN) : -1,
  ].find((index) => index >= 0);
  if (actionIndex === undefined) return null;
  const isCertain =
    isChecklist ||
    [numberIndex, actionIndex].some((index) => /\b(?:steps?|does what)\b/i.test(headings[index] ?? ''));
  const hasOwnNumbers = isMajority(rowsBelow, (cells) => /^\d+[.)] /.test(getCellLine(cells[actionIndex])));
  const hasInstructions = isMajority(rowsBelow, (cells) => isInstruction(getCellLine(cells[actionIndex])));
  return (isCertain && (numberIndex >= 0 || actionIndex === 0 || hasOwnNumbers)) || hasInstructions
    ? { headings, numberIndex, actionIndex, isCertain }
    : null;
}

/** Returns the columns of numbered instructions that have no header, or null if `row` starts none. */
export function detectStepColumns(row: Cell[], rowsBelow: Cell[][]): StepColumns | null {
  const rows = [row, ...rowsBelow].filter((cells) => isStepNumber(cells[0]));
  const isStepTable =
    isStepNumber(row[0]) && isMajority(rows, (cells) => isInstruction(getCellLine(cells[1])));
  return isStepTable ? { headings: [], numberIndex: 0, actionIndex: 1, isCertain: false } : null;
}
