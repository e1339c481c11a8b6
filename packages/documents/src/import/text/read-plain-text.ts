import { createParagraph, type Block, type SourceDocument } from '../blocks';
import { isHeadingLike } from '../structure/wording';

const RULE_PATTERN = /^[-=_*~─━═+|: ]{3,}$/;
/** A row of a drawn table, or of cells that were copied from Word or a spreadsheet. */
const CELL_BOUNDARY_PATTERN = /\t|\s\|\s|^\||\|$/;
/** A tab after a list marker separates no cells. */
const MARKER_AND_TEXT_PATTERN = /^\S{1,8}\t+[^\t]*$/;
/** A line inside a box that is drawn with characters. */
const BOXED_LINE_PATTERN = /^(\s*)([*#!│║]) +(\S.{0,120}?) +\2\s*$/;
const TABLE_HEADER_PATTERN = /^(?:step|no\.?|#)\t/i;
/** The page header or footer of a printout. */
const PAGE_LINE_PATTERN = /(?:^|\s\s|\t)page \d+ of \d+$|^uncontrolled (?:copy )?(?:when|if) printed\.?$/i;
/** Without such a line, ">" may mean "more than". */
const EMAIL_QUOTE_SIGN_PATTERN = /wrote: *$|^> ?$/m;
/** In a quoted "> > 5 bar", the second sign is part of the text. */
const QUOTE_PREFIX_PATTERN = /^>(?: ?>(?! ?\d+(?![\d)]|\.\s)))* ?/;

function listUnquotedLines(source: string): string[] {
  const lines = source.split('\n');
  if (!EMAIL_QUOTE_SIGN_PATTERN.test(source)) return lines;
  return lines.map((line, index) => {
    const isInQuote = [lines[index - 1], lines[index + 1]].some((other) => other?.startsWith('>'));
    return isInQuote ? line.replace(QUOTE_PREFIX_PATTERN, '') : line;
  });
}

function splitCells(line: string): string[] {
  return line.includes('|') ? line.replace(/^\s*\||\|\s*$/g, '').split('|') : line.trimEnd().split('\t');
}

function isTableRow(text: string, isInTable: boolean): boolean {
  if (!CELL_BOUNDARY_PATTERN.test(text)) return false;
  if (!isInTable && /^(?:[^\p{L}\s]{1,8}|\p{L}\W?)\t/u.test(text) && !TABLE_HEADER_PATTERN.test(text))
    return false;
  return isInTable || !MARKER_AND_TEXT_PATTERN.test(text) || TABLE_HEADER_PATTERN.test(text);
}

/** Returns a block for each line. Blank lines carry no meaning. */
export function readPlainText(source: string): SourceDocument {
  const body: Block[] = [];
  const margins: Block[] = [];
  for (const line of listUnquotedLines(source)) {
    const text = line.trim();
    const lastBlock = body.at(-1);
    if (text === '') continue;
    if (PAGE_LINE_PATTERN.test(text)) {
      margins.push(createParagraph(text.replace(/ {3,}/g, '\t')));
    } else if (RULE_PATTERN.test(text)) {
      const isUnderline =
        lastBlock?.kind === 'paragraph' && /^[-=~]/.test(text) && isHeadingLike(lastBlock.text.trim());
      if (isUnderline) lastBlock.isEmphasized = true;
    } else if (isTableRow(text, lastBlock?.kind === 'table')) {
      const row = splitCells(line).map((cellText) => [createParagraph(cellText.trim())]);
      if (lastBlock?.kind === 'table') lastBlock.rows.push(row);
      else body.push({ kind: 'table', rows: [row] });
    } else {
      body.push(createParagraph(line.replace(BOXED_LINE_PATTERN, '$1$3'), { mayContinueLine: true }));
    }
  }
  return { body, margins };
}
