import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { importDocument } from '../import-document';

const IMAGE_BYTES = new Uint8Array([1, 2, 3]);
const IMAGE = '<w:r><w:drawing><a:blip r:embed="image"/></w:drawing></w:r>';
const NUMBERING = `<w:numbering><w:abstractNum w:abstractNumId="0">
  <w:lvl w:ilvl="0"><w:start w:val="1"/><w:numFmt w:val="decimal"/><w:lvlText w:val="%1."/></w:lvl>
  <w:lvl w:ilvl="1"><w:start w:val="1"/><w:numFmt w:val="decimal"/><w:lvlText w:val="%1.%2"/></w:lvl>
  <w:lvl w:ilvl="2"><w:start w:val="1"/><w:numFmt w:val="lowerLetter"/><w:lvlText w:val="(%3)"/></w:lvl>
  </w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>
  <w:num w:numId="2"><w:abstractNumId w:val="0"/><w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride></w:num></w:numbering>`;
const STYLES = `<w:styles><w:style w:styleId="Base"><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr></w:style>
  <w:style w:styleId="PlantStep"><w:basedOn w:val="Base"/></w:style></w:styles>`;

function buildRun(text, properties = '') {
  return `<w:r><w:rPr>${properties}</w:rPr><w:t>${text}</w:t></w:r>`;
}

function buildParagraph(content, properties = '') {
  return `<w:p><w:pPr>${properties}</w:pPr>${content.startsWith('<') ? content : buildRun(content)}</w:p>`;
}

function buildStyled(styleId, content) {
  return buildParagraph(content, `<w:pStyle w:val="${styleId}"/>`);
}

function buildItem(content, levelIndex = 0, listId = 1) {
  return buildParagraph(
    content,
    `<w:numPr><w:ilvl w:val="${levelIndex}"/><w:numId w:val="${listId}"/></w:numPr>`,
  );
}

function buildTable(rows) {
  const buildCell = (content) =>
    `<w:tc>${content.startsWith('<') ? content : buildParagraph(content)}</w:tc>`;
  return `<w:tbl>${rows.map((row) => `<w:tr>${row.map(buildCell).join('')}</w:tr>`).join('')}</w:tbl>`;
}

/** The keys of `otherParts` are relationship types. */
function importDocx(blocks, otherParts = {}) {
  const parts = { numbering: NUMBERING, styles: STYLES, ...otherParts };
  const relationships = Object.keys(parts).map(
    (type) => `<Relationship Id="${type}" Type="/${type}" Target="${type}.xml"/>`,
  );
  const bytes = zipSync({
    'word/document.xml': strToU8(`<w:document><w:body>${blocks.join('')}</w:body></w:document>`),
    'word/_rels/document.xml.rels': strToU8(
      `<Relationships>${relationships.join('')}<Relationship Id="image" Type="/image" Target="media/a.png"/></Relationships>`,
    ),
    'word/media/a.png': IMAGE_BYTES,
    ...Object.fromEntries(Object.entries(parts).map(([type, xml]) => [`word/${type}.xml`, strToU8(xml)])),
  });
  return importDocument({ fileName: 'a.docx', bytes });
}

async function listStepTexts(blocks, otherParts) {
  return (await importDocx(blocks, otherParts)).steps.map((step) => step.text);
}

describe('inline content', () => {
  const superscript = '<w:vertAlign w:val="superscript"/>';

  it.each([
    [
      'a superscript in two runs',
      buildRun('10') + buildRun('-', superscript) + buildRun('3', superscript),
      '10⁻³',
    ],
    ['a raised digit', buildRun('10') + buildRun('2', '<w:position w:val="8"/>'), '10²'],
    ['a superscript without Unicode form', buildRun('2') + buildRun('1.5', superscript), '2^(1.5)'],
    [
      'the font Symbol',
      buildRun('5 ') + buildRun('m', '<w:rFonts w:ascii="Symbol"/>') + buildRun('L'),
      '5 μL',
    ],
    ['an inserted symbol', '<w:r><w:sym w:font="Symbol" w:char="F0B1"/></w:r>' + buildRun('2'), '±2'],
    [
      'a fraction',
      buildRun('1 ') + '<m:oMath><m:f><m:num><m:t>1</m:t></m:num><m:den><m:t>2</m:t></m:den></m:f></m:oMath>',
      '1 (1/2)',
    ],
    ['a ticked Wingdings box', '<w:r><w:sym w:font="Wingdings" w:char="F0FE"/></w:r>', '☒'],
    ['a non-breaking hyphen', '<w:r><w:noBreakHyphen/><w:t>5</w:t></w:r>', '-5'],
    ['a simple field', `<w:fldSimple w:instr="REF a">${buildRun('40')}</w:fldSimple>`, '40'],
    ['a complex field', `<w:r><w:instrText>REF a</w:instrText></w:r>${buildRun('40')}`, '40'],
    ['a content control', `<w:sdt><w:sdtContent>${buildRun('40')}</w:sdtContent></w:sdt>`, '40'],
    [
      'tracked changes',
      `<w:del><w:r><w:delText>40</w:delText></w:r></w:del><w:ins>${buildRun('60')}</w:ins>`,
      '60',
    ],
    ['struck text', buildRun('40', '<w:strike/>') + buildRun(' 60'), '[struck out: 40] 60'],
  ])('reads %s', async (_, runs, expectedText) => {
    expect(await listStepTexts([buildItem(buildRun('Set ') + runs)])).toEqual([`Set ${expectedText}`]);
  });

  it('puts a footnote where it is referred to', async () => {
    const footnotes = `<w:footnotes><w:footnote w:id="2">${buildParagraph('Dry threads.')}</w:footnote></w:footnotes>`;

    const texts = await listStepTexts(
      [buildItem(`${buildRun('Torque it.')}<w:r><w:footnoteReference w:id="2"/></w:r>`)],
      { footnotes },
    );

    expect(texts).toEqual(['Torque it. [Dry threads.]']);
  });

  it('keeps deleted text and comments unassigned', async () => {
    const comments = `<w:comments><w:comment>${buildParagraph('Ask Ann.')}</w:comment></w:comments>`;

    const content = await importDocx(
      [buildItem(`${buildRun('Drain it.')}<w:del><w:r><w:delText>Wait.</w:delText></w:r></w:del>`)],
      { comments },
    );

    expect(content.unassignedText).toBe('Deleted in tracked changes: Wait.\nComment: Ask Ann.');
  });

  it('reads a text box once', async () => {
    const textBox = `<w:txbxContent>${buildParagraph('DANGER: It is live.')}</w:txbxContent>`;
    const alternatives = `<mc:AlternateContent><mc:Choice>${textBox}</mc:Choice><mc:Fallback>${textBox}</mc:Fallback></mc:AlternateContent>`;

    const { safetyNotes } = await importDocx([buildParagraph(alternatives), buildItem('Open it.')]);

    expect(safetyNotes).toMatchObject([{ level: 'danger', text: 'It is live.' }]);
  });
});

describe('automatic numbers', () => {
  it('tells headings, steps and sub-steps apart in one list', async () => {
    const blocks = [
      buildItem('Purpose'),
      buildItem('To isolate.', 1),
      buildItem('Procedure'),
      buildItem('Remove the guard.', 1),
      buildItem('Undo it.', 2),
      buildItem('Lift it.', 2),
      buildItem('Clean it.', 1),
    ];

    expect(await listStepTexts(blocks)).toEqual([
      'Remove the guard.\n(a) Undo it.\n(b) Lift it.',
      'Clean it.',
    ]);
  });

  it('restarts a list', async () => {
    const blocks = [
      buildStyled('Heading1', 'Tools'),
      buildItem('Rag'),
      buildStyled('Heading1', 'Definitions'),
      buildItem('Hot', 0, 2),
      buildItem('Cold', 0, 2),
    ];

    expect((await importDocx(blocks)).unassignedText).toBe('Tools\n1. Rag\n\nDefinitions\n1. Hot\n2. Cold');
  });

  it('takes the numbering of an inherited style', async () => {
    expect(
      await listStepTexts([buildStyled('PlantStep', 'Pare.'), buildStyled('PlantStep', 'Cierre.')]),
    ).toEqual(['Pare.', 'Cierre.']);
  });

  it('leaves out a table of contents', async () => {
    expect(
      await listStepTexts([buildStyled('TOC1', '1. Stop the pump 2'), buildItem('Stop the pump.')]),
    ).toEqual(['Stop the pump.']);
  });
});

describe('tables', () => {
  const header = ['Step', 'Action', 'Hazard'];

  it('finds the title, the number and the revision in the page header', async () => {
    const table = buildTable([
      ['Acme Inc', 'Title: Seal change', 'Doc No: MNT-014'],
      ['', 'Page 1', 'Rev. C'],
    ]);

    const content = await importDocx([buildItem('Stop it.')], { header: `<w:hdr>${table}</w:hdr>` });

    expect(content).toMatchObject({ title: 'Seal change', documentNumber: 'MNT-014', revisionLabel: 'C' });
  });

  it('finds the title, the number and the revision between the tabs of a page header', async () => {
    const header = `<w:hdr>${buildParagraph('MNT-014\tSeal change\tRev\tC')}</w:hdr>`;

    expect(await importDocx([buildItem('Stop it.')], { header })).toMatchObject({
      title: 'Seal change',
      documentNumber: 'MNT-014',
      revisionLabel: 'C',
    });
  });

  it('reads automatic numbers in a column of their own', async () => {
    expect(
      await listStepTexts([
        buildTable([header, [buildItem(''), 'Stop it.', ''], [buildItem(''), 'Lock it.', '']]),
      ]),
    ).toEqual(['Stop it.', 'Lock it.']);
  });

  it('reads a row that spans the table as a section title', async () => {
    const { steps } = await importDocx([
      buildTable([
        header,
        ['Isolation'],
        ['1', 'Stop it.', ''],
        ['Return to service'],
        ['2', 'Start it.', ''],
      ]),
    ]);

    expect(steps.map((step) => step.sectionTitle)).toEqual(['Isolation', 'Return to service']);
  });

  it('gives a merged hazard cell to each of its steps', async () => {
    const mergedCell = '<w:tcPr><w:vMerge/></w:tcPr><w:p/>';

    const { safetyNotes } = await importDocx([
      buildTable([header, ['1', 'Open it.', 'Hot oil'], ['2', 'Drain it.', mergedCell]]),
    ]);

    expect(safetyNotes.map((note) => note.stepIndex)).toEqual([0, 1]);
  });

  it('reads a form that is one table', async () => {
    const table = buildTable([
      ['Title', 'Seal change'],
      ['Purpose', 'To stop leaks.'],
      ['PPE', 'Gloves'],
      ['Procedure', buildItem('Stop it.') + buildItem('Lock it.')],
    ]);

    expect(await importDocx([table])).toMatchObject({
      title: 'Seal change',
      purpose: 'To stop leaks.',
      ppe: ['Gloves'],
      steps: [{ text: 'Stop it.' }, { text: 'Lock it.' }],
    });
  });

  it('reads a signal word in a cell of its own', async () => {
    const { safetyNotes } = await importDocx([
      buildItem('Stop it.'),
      buildTable([['CAUTION', 'Hot oil.']]),
      buildItem('Drain it.'),
    ]);

    expect(safetyNotes).toEqual([{ level: 'caution', text: 'Hot oil.', stepIndex: 1 }]);
  });
});

describe('images', () => {
  it('gives an image to the step above it', async () => {
    const { images } = await importDocx([
      buildItem('Stop it.'),
      buildParagraph(IMAGE),
      buildItem('Lock it.'),
    ]);

    expect(images).toEqual([{ bytes: IMAGE_BYTES, extension: 'png', caption: '', stepIndex: 0 }]);
  });

  it('makes a reference of the second image of a step', async () => {
    const { images } = await importDocx([buildItem(buildRun('Stop it.') + IMAGE + IMAGE)]);

    expect(images[1]).toEqual({ bytes: IMAGE_BYTES, extension: 'png', caption: 'Step 1' });
  });

  it('makes a captioned reference of an image outside the steps', async () => {
    const { images } = await importDocx([
      buildStyled('Heading1', 'Overview'),
      buildParagraph(IMAGE),
      buildStyled('Caption', 'The pump'),
    ]);

    expect(images).toEqual([{ bytes: IMAGE_BYTES, extension: 'png', caption: 'The pump' }]);
  });
});
