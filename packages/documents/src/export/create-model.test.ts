import { createReference, createSafetyNote, createStep } from '@sop/domain';
import { buildPhoto } from '@sop/fakes';
import { buildExportDocument } from '@sop/fakes/export-builders';
import { describe, expect, it } from 'vitest';

import { createPrintModel } from './create-model';

function listBlocks(content, heading) {
  return createPrintModel(buildExportDocument(content)).sections.find(
    (section) => section.heading === heading,
  ).blocks;
}

describe('createPrintModel', () => {
  it('says "No PPE required" when the author chose that', () => {
    expect(listBlocks({ isPpeNotRequired: true }, 'Required PPE')).toMatchObject([
      { text: 'No PPE required' },
    ]);
  });

  it('does not say "No PPE required" when PPE is unanswered', () => {
    expect(listBlocks({}, 'Required PPE')).toMatchObject([{ text: 'Not specified' }]);
  });

  it('prints a note whose step was removed as a general note', () => {
    const safetyNotes = [createSafetyNote({ id: 'note', level: 'danger', text: '480 V', stepId: 'removed' })];

    expect(listBlocks({ safetyNotes }, 'Safety notes')).toMatchObject([
      { signalWord: 'DANGER', text: '480 V' },
    ]);
  });

  it('keeps the aspect ratio of a portrait photo', () => {
    const steps = [createStep({ id: 'step', photo: buildPhoto({ width: 1024, height: 2048 }) })];

    expect(listBlocks({ steps }, 'Procedure')).toMatchObject([{ photo: { width: 83, height: 166 } }]);
  });

  it.each(['javascript:alert(1)', 'file:///manual.pdf', 'https://', 'https://example.com/a b', 'Shelf 4'])(
    'prints the address "%s" without a hyperlink',
    (url) => {
      const references = [createReference({ id: 'link', kind: 'link', url })];

      expect(listBlocks({ references }, 'References')).toMatchObject([{ address: url, href: null }]);
    },
  );

  it('labels content without an approval as a draft even when its status is approved', () => {
    const { marks } = createPrintModel(buildExportDocument({}, { status: 'approved', approval: null }));

    expect(marks).toMatchObject({ statusAndRevision: 'Draft · Rev 3', watermark: 'UNCONTROLLED DRAFT' });
  });
});
