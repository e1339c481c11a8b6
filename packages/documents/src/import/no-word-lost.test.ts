import { createImportedContent } from '@sop/domain';
import { Document, Header, HeadingLevel, Packer, Paragraph, Table, TableCell, TableRow } from 'docx';
import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { expect, it } from 'vitest';

import { importDocument } from './import-document';

const SEED = 7;
/** Each "@" becomes a word that occurs once in the document. The other words steer the interpretation. */
const WORD_PATTERN = /zq\d+x/g;

const marker = fc.constantFrom(
  '',
  '',
  '',
  '1. ',
  '2. ',
  '3. ',
  '1) ',
  '(2) ',
  'a) ',
  'b) ',
  'i. ',
  '1.1 ',
  '1.2 ',
  '1.1.1 ',
  '- ',
  '• ',
  '☐ ',
  '☒ ',
  '- [ ] ',
  'Step 1: ',
  'Step 2 ',
  '# ',
  '## ',
  '> ',
);
const text = fc.constantFrom(
  ...[
    '@',
    '@ @',
    '@ @.',
    '@:',
    'Open @ @.',
    'Close the @',
    'the @ and',
    'If @, stop @:',
    '@ 2.5 @',
    '**@**',
    '*@ @.* @',
    '[@](@)',
    '![@](@)',
    '[@]: @',
    '<!-- @ -->',
    '<@>',
    '```@',
    '`@`',
    '!!! danger "@"',
    '!!! @',
    '---',
  ],
  ...[
    'Purpose',
    'Scope',
    'PPE',
    'Safety',
    'Tools',
    'Procedure',
    'References',
    'Responsibilities',
    'Procedure @',
    'Tools @:',
    'Purpose: @',
    'Scope: @ @',
    'Never:',
    'Do not wear @:',
  ],
  ...[
    'PPE: @ gloves, @ boots',
    '@ gloves and @ goggles',
    'Wear @ gloves @.',
    'Do not wear @ gloves.',
    'None',
    'WARNING',
    'DANGER: @',
    '@. Caution: @',
    'Note: @',
    'Figure 1 @',
  ],
  ...[
    'Title: @',
    'Doc No: @',
    'Rev: @',
    'Equipment: @',
    '@ Rev C @',
    '@ https://@.example',
    '@ ..... 3',
    '@\t@',
  ],
);
const line = fc
  .tuple(fc.constantFrom('', '', '', '  ', '    ', '\t'), marker, text)
  .map((parts) => parts.join(''));
const cell = fc.oneof(text, fc.constantFrom('', '1', '2', '@', 'Open @.', 'Title', 'Rev'));
const headerRow = fc.constantFrom(
  ['Step', 'Action'],
  ['No.', 'Task @', 'Hazards @', '@'],
  ['Energy source @', 'Location @', '@'],
  ['Doc No', 'Rev', '@'],
  ['@', '@'],
);
const table = fc
  .tuple(headerRow, fc.array(fc.array(cell, { minLength: 1, maxLength: 4 }), { maxLength: 4 }))
  .map(([header, rows]) => [header, ...rows]);
const blocks = fc
  .array(fc.oneof({ arbitrary: line, weight: 10 }, fc.constant(''), table), { maxLength: 25, size: 'max' })
  .map((items) => {
    let wordCount = 0;
    return JSON.parse(JSON.stringify([...items, '@']).replaceAll('@', () => `zq${wordCount++}x`));
  });

function formatTable([header, ...rows]) {
  return [header, header.map(() => '-'), ...rows].map((row) => `| ${row.join(' | ')} |`).join('\n');
}

function buildText(items) {
  return strToU8(items.map((item) => (typeof item === 'string' ? item : formatTable(item))).join('\n'));
}

function buildDocxBlock(item) {
  if (typeof item !== 'string') {
    const buildCell = (cellText) => new TableCell({ children: [new Paragraph(cellText)] });
    return new Table({ rows: item.map((row) => new TableRow({ children: row.map(buildCell) })) });
  }
  if (item.startsWith('# ')) return new Paragraph({ text: item.slice(2), heading: HeadingLevel.HEADING_1 });
  return new Paragraph(item.startsWith('- ') ? { text: item.slice(2), bullet: { level: 0 } } : item);
}

function buildDocx([first, ...others]) {
  const headers = { default: new Header({ children: [buildDocxBlock(first)] }) };
  return Packer.toBuffer(new Document({ sections: [{ headers, children: others.map(buildDocxBlock) }] }));
}

it.each([
  ['a.txt', buildText, 1000],
  ['a.md', buildText, 1000],
  ['a.docx', buildDocx, 150],
])('puts every word of %s in the draft', { timeout: 120_000 }, async (fileName, buildBytes, numRuns) => {
  const property = fc.asyncProperty(blocks, async (items) => {
    const imported = await importDocument({ fileName, bytes: await buildBytes(items) });
    const draftJson = JSON.stringify(
      createImportedContent(imported, { photos: [], usedCodes: [], idPrefix: 'a' }),
    ).toLowerCase();

    const lostWords = JSON.stringify(items)
      .match(WORD_PATTERN)
      .filter((word) => !draftJson.includes(word));

    expect(lostWords).toEqual([]);
  });

  await fc.assert(property, { seed: SEED, numRuns });
});
