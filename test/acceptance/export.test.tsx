import { deleteSop } from '@sop/client';
import { buildPhoto, buildStep, createApprovedSop, createDraftSop } from '@sop/fakes';
import { unzipSync } from 'fflate';

import { readDocxPart, waitForFile } from '../support/exported-files';
import { JPEG_BYTES } from '../support/fake-services';
import { extractPageTextsInChildProcess, renderPdfInChildProcess } from '../support/pdf-process';
import { createTestDevice, press, renderApp } from '../support/render-app';

function listTextsWithStyle(xml: string, styleId: string) {
  const paragraphs = xml.matchAll(new RegExp(`<w:pStyle w:val="${styleId}"/>(.*?)</w:p>`, 'g'));
  return Array.from(paragraphs, ([, paragraph]) => paragraph.replace(/<[^>]+>/g, ''));
}

it('acceptance 9: each page of a draft PDF is watermarked and shows the revision number', async () => {
  const device = await createTestDevice();
  device.services.printer.renderPdf = renderPdfInChildProcess;
  const steps = Array.from({ length: 60 }, (_, index) => buildStep({ text: `Close valve V-${index + 1}.` }));
  await createDraftSop(device.client, { title: 'Pump P-3 lockout', steps });
  await renderApp(device);
  await press('Pump P-3 lockout');
  await press('Export or share');

  await press('Share PDF');

  const pageTexts = extractPageTextsInChildProcess((await waitForFile(device.state.sharedFiles)).bytes);
  expect(pageTexts.length).toBeGreaterThan(1);
  expect(pageTexts.at(-1)).toContain('Close valve V-60.');
  for (const [index, pageText] of pageTexts.entries()) {
    // The footer has these words too, followed by a full stop.
    expect(pageText).toMatch(/UNCONTROLLED DRAFT(?!\.)/);
    expect(pageText).toContain('Draft · Rev 1');
    expect(pageText).toContain(`Page ${index + 1} of ${pageTexts.length}`);
  }
});

it('acceptance 10: the DOCX of an approved SOP has its headings, PPE list, steps and images', async () => {
  const device = await createTestDevice();
  await createApprovedSop(device.client, {
    title: 'Pump P-3 lockout',
    purpose: 'Isolate the pump.',
    ppeItems: [
      { id: 'glasses', name: 'Safety glasses' },
      { id: 'hat', name: 'Hard hat' },
    ],
    steps: [
      buildStep({ text: 'Open disconnect DS-12.', photo: buildPhoto() }),
      buildStep({ text: 'Close valve V-31.', photo: buildPhoto() }),
    ],
  });
  await renderApp(device);
  await press('Pump P-3 lockout');
  await press('Export or share');
  await press(/DOCX/, 'radio');

  await press('Share DOCX');

  const file = await waitForFile(device.state.sharedFiles);
  const xml = readDocxPart(file, 'document.xml');
  const jpegParts = Object.entries(unzipSync(file.bytes)).filter(([name]) => name.endsWith('.jpg'));
  expect(listTextsWithStyle(xml, 'Title')).toEqual(['Pump P-3 lockout']);
  expect(listTextsWithStyle(xml, 'Heading1')).toEqual(['Purpose', 'Required PPE', 'Procedure']);
  expect(listTextsWithStyle(xml, 'SOPPPEItem')).toEqual(['Safety glasses', 'Hard hat']);
  expect(listTextsWithStyle(xml, 'SOPStep')).toEqual(['Open disconnect DS-12.', 'Close valve V-31.']);
  expect(xml.match(/<wp:docPr [^>]*name="Photo"/g)).toHaveLength(2);
  expect(jpegParts.map(([, bytes]) => bytes)).toEqual([JPEG_BYTES, JPEG_BYTES]);
});

it('exports an approved revision from History while its SOP is in Trash', async () => {
  const device = await createTestDevice();
  const steps = [buildStep({ text: 'Close valve V-31.' })];
  await deleteSop(device.client, await createApprovedSop(device.client, { title: 'Old press', steps }));
  await renderApp(device, '/trash');
  await press(/^LOTO-001/);
  await press('History');
  await press('Export rev 1');
  await press(/DOCX/, 'radio');

  await press('Share DOCX');

  expect(readDocxPart(await waitForFile(device.state.sharedFiles), 'document.xml')).toContain(
    'Close valve V-31.',
  );
});
