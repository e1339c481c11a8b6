import { createChecklistItem, createStep } from '@sop/domain';
import { buildPhoto } from '@sop/fakes';
import { buildExportDocument, buildExportOptions, SAMPLE_JPEG } from '@sop/fakes/export-builders';
import { buildFullContent, buildStepsWithNotes } from '@sop/fakes/export-cases';
import { extractPdfPageTexts } from '@sop/fakes/pdf-text';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';

import { ExportCancelledError, exportDocx, exportPdf } from '.';

const CHROMIUM_TIMEOUT_MS = 60_000;

async function extractPdfText(bytes) {
  return (await extractPdfPageTexts(bytes)).join(' ');
}

async function extractDocxText(bytes) {
  const xml = strFromU8(unzipSync(bytes)['word/document.xml']);
  const text = xml.replace(/<w:br\/>|<\/w:p>/g, ' ').replace(/<[^>]+>/g, '');
  return text
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&quot;', '"')
    .replaceAll('&amp;', '&');
}

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

describe.each([
  { format: 'PDF', exportFile: exportPdf, extractText: extractPdfText },
  { format: 'DOCX', exportFile: exportDocx, extractText: extractDocxText },
])('$format export', { timeout: CHROMIUM_TIMEOUT_MS }, ({ exportFile, extractText }) => {
  async function exportText(content, overrides = {}) {
    return extractText(await exportFile(buildExportDocument(content, overrides), buildExportOptions()));
  }

  it.each([
    ['plain text', 'text'],
    ['markup', '<script>x</script><b>&amp;"{steps-0}'],
    ['Polish, Cyrillic, Chinese and emoji', 'Łódź Проверьте 关闭阀 🔒'],
  ])('prints %s unchanged in every field', async (_name, value) => {
    const expectedTexts = [];
    const getText = (fieldName) => {
      expectedTexts.push(removeWhitespace(`${fieldName}:${value}`));
      return `${fieldName}: ${value}`;
    };

    const text = await exportText(buildFullContent(getText), {
      workspaceName: getText('workspace'),
      authorName: getText('author'),
      changeSummary: getText('changeSummary'),
      approval: { ...buildExportDocument().approval, approverName: getText('approver') },
      status: 'suspended',
      suspensionReason: getText('suspensionReason'),
    });

    expect(expectedTexts.filter((expectedText) => !removeWhitespace(text).includes(expectedText))).toEqual(
      [],
    );
  });

  it('prints the text around control characters, line breaks and lone surrogates', async () => {
    const text = await exportText(buildFullContent((fieldName) => `${fieldName}\u00001\r\n5 \uD800 end`));

    expect(text).toMatch(/step 1 5 \uFFFD? ?end/);
  });

  it('prints the type, the energy label, the signal words and the critical flag', async () => {
    const text = await exportText(buildFullContent((fieldName) => fieldName));

    expect(text).toMatch(/Lockout\/tagout procedure.*DANGER.*E-1.*NOTICE.*Critical/);
  });

  it('prints the approval time with its zone', async () => {
    expect(await exportText({})).toContain('Shift Supervisor Jan 8, 2027, 14:32 UTC-5');
  });

  it('says when an approval is a self-approval', async () => {
    const approval = { ...buildExportDocument().approval, isSelfApproval: true };

    expect(await exportText({}, { approval })).toContain('Shift Supervisor (self-approved)');
  });

  it('prints the next review date', async () => {
    expect(await exportText({})).toMatch(/Next review.*UTC-5 Jan 8, 2028/);
  });

  it('says that the next review of a draft is set on approval', async () => {
    expect(await exportText({}, { status: 'draft', approval: null })).toContain('Set on approval');
  });

  it('prints the unit and the limits of a reading', async () => {
    const reading = { unit: 'bar', minimum: 4, maximum: 6.5 };
    const checklist = [createChecklistItem({ id: 'check', text: 'Pressure', reading })];

    const text = await exportText({ steps: [createStep({ id: 'step', checklist })] });

    expect(text).toContain('Pressure (Reading: 4 to 6.5 bar)');
  });

  it.each(['<b>&amp;"', 'Łódź ВЫКЛ 关闭阀', 'a\u0000b'])(
    'prints the photo label %j as text',
    async (labelText) => {
      const annotations = [{ id: 'label', shape: 'label', start: { x: 0.5, y: 0.5 }, text: labelText }];

      const text = await exportText({
        steps: [createStep({ id: 'step', photo: buildPhoto({ annotations }) })],
      });

      expect(removeWhitespace(text)).toContain(removeWhitespace(labelText.replace('\u0000', '')));
    },
  );

  it('asks for a step photo at the size that the page needs', async () => {
    const photo = buildPhoto({ width: 2048, height: 1536 });
    const loadPhoto = vi.fn(async () => SAMPLE_JPEG);

    await exportFile(
      buildExportDocument({ steps: [createStep({ id: 'step', photo })] }),
      buildExportOptions({ loadPhoto }),
    );

    expect(loadPhoto.mock.calls).toEqual([[photo, 508]]);
  });

  it('rejects when a photo cannot be loaded', async () => {
    const options = buildExportOptions({ loadPhoto: () => Promise.reject(new Error('File is missing')) });

    await expect(exportFile(buildExportDocument(buildStepsWithNotes(1)), options)).rejects.toThrow(
      'File is missing',
    );
  });

  it('rejects when a photo is not a JPEG', async () => {
    const options = buildExportOptions({ loadPhoto: async () => new Uint8Array() });

    await expect(exportFile(buildExportDocument(buildStepsWithNotes(1)), options)).rejects.toThrow(
      'mediaId media-0',
    );
  });

  it('reports progress that rises from 0 to 1', async () => {
    const fractions = [];
    const options = buildExportOptions({ onProgress: ({ fraction }) => fractions.push(fraction) });

    await exportFile(buildExportDocument(buildStepsWithNotes(3)), options);

    expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  it('stops at the next photo when a timer cancels it', async () => {
    let isCancelled = false;
    const loadPhoto = vi.fn(async () => {
      setTimeout(() => (isCancelled = true), 0);
      return SAMPLE_JPEG;
    });
    const options = buildExportOptions({ loadPhoto, isCancelled: () => isCancelled });

    await expect(exportFile(buildExportDocument(buildStepsWithNotes(3)), options)).rejects.toThrow(
      ExportCancelledError,
    );
    expect(loadPhoto).toHaveBeenCalledOnce();
  });
});
