import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { importDocument } from './import-document';
import { MAX_FILE_SIZE_BYTES, MAX_PARAGRAPH_COUNT, MAX_UNPACKED_SIZE_BYTES } from './import-error';

const PROCEDURE = [
  'Pump P-3 lockout',
  'Purpose',
  'Make the operator’s pump safe.',
  'Required PPE',
  '- Safety glasses',
  'Procedure',
  '1. Press “Stop”.',
  'WARNING: The casing is hot.',
  '2. Drain the casing.',
].join('\n');

function importBytes(fileName, bytes, options) {
  return importDocument({ fileName, bytes }, options);
}

function importText(text, fileName = '') {
  return importBytes(fileName, strToU8(text));
}

function buildNumberedSteps(stepCount) {
  return Array.from({ length: stepCount }, (_, index) => `${index + 1}. Open valve V-${index}.`).join('\n');
}

function buildCompoundFile(streamName) {
  const bytes = new Uint8Array(1024);
  bytes.set([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1]);
  bytes.set(Buffer.from(streamName, 'utf16le'), 640);
  return bytes;
}

function buildDocx(text) {
  const xml = `<w:document><w:body><w:p><w:r><w:t>${text}</w:t></w:r></w:p></w:body></w:document>`;
  return zipSync({ 'word/document.xml': strToU8(xml) }, { level: 0 });
}

function patchCentralDirectory(zip, write) {
  const bytes = Buffer.from(zip);
  write(bytes.subarray(bytes.indexOf('PK\x01\x02')));
  return bytes;
}

describe.each(['pump.txt', 'pump.md'])('the form of %s', (fileName) => {
  it.each([
    ['Windows line ends', PROCEDURE.replaceAll('\n', '\r\n')],
    ['old Mac line ends', PROCEDURE.replaceAll('\n', '\r')],
    ['a byte-order mark', `\uFEFF${PROCEDURE}`],
    ['blank lines', `\n\n${PROCEDURE.replaceAll('\n', '\n\n\n')}\n`],
    ['trailing spaces', PROCEDURE.replaceAll('\n', '  \n')],
    ['non-breaking spaces', PROCEDURE.replaceAll(' ', '\u00A0')],
    [
      'uppercase headings',
      PROCEDURE.replace(/^(Purpose|Required PPE|Procedure)$/gm, (name) => name.toUpperCase()),
    ],
    [
      'lowercase headings',
      PROCEDURE.replace(/^(Purpose|Required PPE|Procedure)$/gm, (name) => name.toLowerCase()),
    ],
  ])('gives the same result with %s', async (_, text) => {
    expect(await importText(text, fileName)).toEqual(await importText(PROCEDURE));
  });
});

describe('refusals', () => {
  it.each([
    ['a PDF under another name', 'a.docx', strToU8('%PDF-1.7'), 'pdf'],
    ['an old Word file', 'a.doc', buildCompoundFile('WordDocument'), 'legacy_doc'],
    ['a Word file with a password', 'a.docx', buildCompoundFile('EncryptedPackage'), 'encrypted'],
    [
      'an encrypted archive',
      'a.docx',
      patchCentralDirectory(buildDocx('Open.'), (record) => record.writeUInt16LE(1, 8)),
      'encrypted',
    ],
    ['a truncated DOCX', 'a.docx', buildDocx('Open.').slice(0, 90), 'damaged'],
    ['a DOCX with malformed XML', 'a.docx', buildDocx('<w:b>'), 'damaged'],
    [
      'a DOCX with a changed digit',
      'a.docx',
      Buffer.from(Buffer.from(buildDocx('40 Nm')).toString('latin1').replace('40 Nm', '90 Nm'), 'latin1'),
      'damaged',
    ],
    ['a spreadsheet', 'a.xlsx', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }), 'unsupported_format'],
    ['rich text', 'a.txt', strToU8('{\\rtf1 Open.}'), 'unsupported_format'],
    ['Latin-1 text', 'a.txt', Buffer.from('Heat to 40 °C.', 'latin1'), 'not_utf8'],
    ['UTF-16 text without a byte-order mark', 'a.txt', Buffer.from('Open.', 'utf16le'), 'not_utf8'],
    ['blank text', '', strToU8(' \n\n'), 'empty'],
    ['201 steps', '', strToU8(buildNumberedSteps(201)), 'too_many_steps'],
    ['too many lines', 'a.txt', strToU8('Text.\n'.repeat(MAX_PARAGRAPH_COUNT + 1)), 'too_long'],
    [
      'too many paragraphs',
      'a.docx',
      zipSync({
        'word/document.xml': strToU8(`<document>${'<p/>'.repeat(MAX_PARAGRAPH_COUNT + 1)}</document>`),
      }),
      'too_long',
    ],
    ['a file past the size limit', 'a.txt', new Uint8Array(MAX_FILE_SIZE_BYTES + 1), 'file_too_large'],
    [
      'a DOCX past the unpacked limit',
      'a.docx',
      patchCentralDirectory(buildDocx('Open.'), (record) =>
        record.writeUInt32LE(MAX_UNPACKED_SIZE_BYTES + 1, 24),
      ),
      'unpacked_too_large',
    ],
  ])('refuses %s', async (_, fileName, bytes, reason) => {
    await expect(importBytes(fileName, bytes)).rejects.toMatchObject({ name: 'ImportError', reason });
  });

  it('accepts 200 steps', async () => {
    expect((await importText(buildNumberedSteps(200))).steps).toHaveLength(200);
  });
});

describe('progress', () => {
  it('rises from 0 to 1', async () => {
    const fractions = [];

    await importBytes('a.docx', buildDocx('Open.'), { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([0, ...fractions.slice(1, -1).sort(), 1]);
  });

  it('stops when a timer cancels the import', async () => {
    let isCancelled = false;
    setTimeout(() => (isCancelled = true), 0);

    const result = importBytes('a.docx', buildDocx('Open.'), { isCancelled: () => isCancelled });

    await expect(result).rejects.toMatchObject({ reason: 'cancelled' });
  });
});
