import type { Block, Paragraph } from '../blocks';
import { createDataRow, getCellLine } from '../tables/cells';
import { isMajority } from './wording';

const CONTENTS_HEADING_PATTERN = /^(?:table of contents|contents|index):?$/i;
const PAGE_NUMBER_PATTERN = /(?<!^step)[\s.]\d{1,3}$/i;

/** Returns the entries that `block` consists of, or null if it is no part of a table of contents. */
function listEntries(block: Block): Paragraph[] | null {
  if (block.kind === 'table') {
    const hasPageNumbers = isMajority(block.rows, (row) => /^\d{1,3}$/.test(getCellLine(row.at(-1))));
    return hasPageNumbers ? block.rows.flatMap(createDataRow) : null;
  }
  const text = block.text.trim();
  const isEntry = block.headingLevel === null && PAGE_NUMBER_PATTERN.test(text);
  return isEntry || (text === '' && block.marker === '') ? [block] : null;
}

/** Makes the entries of a typed table of contents asides, so that they open no sections. */
export function markContentsEntries(blocks: Block[]): Block[] {
  let isInContents = false;
  return blocks.flatMap((block): Block | Block[] => {
    const entries = isInContents ? listEntries(block) : null;
    if (entries) return entries.map((entry) => ({ ...entry, role: 'aside' }));
    isInContents = block.kind === 'paragraph' && CONTENTS_HEADING_PATTERN.test(block.text.trim());
    return block;
  });
}
