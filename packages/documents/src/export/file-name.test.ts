import { buildExportDocument } from '@sop/fakes/export-builders';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createExportFileName } from './file-name';

describe('createExportFileName', () => {
  it('names an approved revision by code, title and revision', () => {
    expect(createExportFileName(buildExportDocument(), 'pdf')).toBe('LOTO-003 Pump P-3 lockout - Rev 3.pdf');
  });

  it.each([
    ['draft', 'Draft'],
    ['superseded', 'Superseded'],
    ['suspended', 'Do not use'],
  ])('adds the status %s', (status, expectedLabel) => {
    const fileName = createExportFileName(buildExportDocument({}, { status }), 'docx');

    expect(fileName).toBe(`LOTO-003 Pump P-3 lockout - Rev 3 - ${expectedLabel}.docx`);
  });

  it('removes path separators and reserved characters', () => {
    const document = buildExportDocument({ code: '../A/B', title: 'Łódź: 50% <open>?' });

    expect(createExportFileName(document, 'pdf')).toBe('A B Łódź 50 open - Rev 3.pdf');
  });

  it('avoids a Windows device name', () => {
    expect(createExportFileName(buildExportDocument({ code: 'CON.1' }), 'pdf')).toMatch(/^CON_1 /);
  });

  it('returns a safe name under 255 bytes for any code and title', () => {
    const text = fc.string({ unit: 'binary', maxLength: 120, size: 'max' });

    fc.assert(
      fc.property(text, text, (code, title) => {
        const fileName = createExportFileName(
          buildExportDocument({ code, title }, { status: 'superseded' }),
          'docx',
        );

        expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThan(255);
        expect(fileName).toMatch(/^(?![. ])[^<>:"/\\|?*\p{Cc}\p{Cs}]*Rev 3 - Superseded\.docx$/u);
      }),
    );
  });
});
