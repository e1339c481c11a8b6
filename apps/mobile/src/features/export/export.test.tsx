import { archiveSop, getPreferences, getRevisionView } from '@sop/client';
import { createEnergySource } from '@sop/domain';
import {
  approveNextRevision,
  buildPhoto,
  buildStep,
  buildSteps,
  createApprovedSop,
  createDraftSop,
  reviseSop,
  suspendApprovedRevision,
} from '@sop/fakes';

import { readDocxPart, waitForFile } from '../../../../../test/support/exported-files';
import { JPEG_BYTES } from '../../../../../test/support/fake-services';
import { renderPdfInChildProcess } from '../../../../../test/support/pdf-process';
import {
  advanceTime,
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';

async function openExport(createSop = createApprovedSop, { displayName = undefined, query = '' } = {}) {
  const device = await createTestDevice({ displayName });
  const steps = [buildStep(), buildStep({ photo: buildPhoto() })];
  const sopId = await createSop(device.client, { steps });
  await renderApp(device, `/sop/${sopId}/export${query}`);
  return { ...device, sopId };
}

async function shareDocx() {
  await press(/DOCX/, 'radio');
  await press('Share DOCX');
}

/** Holds the export at its photo. Returns the function that lets it go on. */
function holdPhoto({ services }) {
  let releasePhoto;
  const photoPromise = new Promise((resolve) => (releasePhoto = () => resolve({ bytes: JPEG_BYTES })));
  services.imageEncoder.encodeJpeg.mockReturnValue(photoPromise);
  return releasePhoto;
}

it.each([
  ['UNCONTROLLED DRAFT', createDraftSop, async () => {}],
  ['SUPERSEDED', createApprovedSop, (client, sopId) => approveNextRevision(client, sopId, { scope: 'All' })],
  ['ARCHIVED', createApprovedSop, archiveSop],
  ['DO NOT USE', createApprovedSop, suspendApprovedRevision],
])('announces the mark %s that the file then carries', async (watermark, createSop, changeStatus) => {
  const device = await createTestDevice();
  const sopId = await createSop(device.client);
  const { revision } = await getRevisionView(device.client, sopId);
  await changeStatus(device.client, sopId);
  await renderApp(device, `/sop/${sopId}/export?revisionId=${revision.id}`);

  await shareDocx();

  expect(readDocxPart(await waitForFile(device.state.sharedFiles), 'header1.xml')).toContain(watermark);
  expect(await screen.findByText(`Every page is marked ${watermark}`)).toBeOnTheScreen();
});

it('exports the revision that the user switches to, in the format already chosen', async () => {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client);
  await reviseSop(device.client, sopId, { steps: buildSteps('Wait 5 minutes.') });
  await renderApp(device, `/sop/${sopId}/export`);
  await press(/DOCX/, 'radio');

  await press(/Change revision/);
  await press(/Rev 2 · Draft/, 'radio');
  await press('Share DOCX');

  expect(readDocxPart(await waitForFile(device.state.sharedFiles), 'document.xml')).toContain(
    'Wait 5 minutes.',
  );
});

it('exports the status at the moment of export, not the one on screen', async () => {
  const device = await openExport();
  await screen.findByText('Approved copy');
  // The test's client does not notify the app of its commits, so the screen stays as it was.
  await suspendApprovedRevision(device.client, device.sopId);

  await shareDocx();

  expect((await waitForFile(device.state.sharedFiles)).fileName).toContain('Do not use');
});

it('sends a PDF to the printer when the route asks for printing', async () => {
  const device = await openExport(createApprovedSop, { query: '?format=print' });
  device.services.printer.renderPdf = renderPdfInChildProcess;

  await press('Print');

  expect((await waitForFile(device.state.printedFiles)).fileName).toBe(
    'LOTO-001 Pump P-3 lockout - Rev 1.pdf',
  );
  expect(device.state.sharedFiles).toEqual([]);
});

it('prints the placard of a lockout', async () => {
  const device = await createTestDevice();
  const energySources = [
    createEnergySource({ id: 'source', type: 'electrical', labelNumber: 1, isolationPoint: 'DS-12' }),
  ];
  const sopId = await createApprovedSop(device.client, { energySources });
  device.services.printer.renderPdf = renderPdfInChildProcess;
  await renderApp(device, `/sop/${sopId}/placard`);

  await press('Print');

  expect((await waitForFile(device.state.printedFiles)).fileName).toBe(
    'LOTO-001 Pump P-3 lockout - Placard - Rev 1.pdf',
  );
});

it('says why a lockout without energy sources has no placard', async () => {
  await openExport();

  expect(await screen.findByText(/lists no energy sources/)).toBeOnTheScreen();
});

it('prints the next review date of the approved revision', async () => {
  const device = await openExport();

  await shareDocx();

  expect(readDocxPart(await waitForFile(device.state.sharedFiles), 'document.xml')).toMatch(
    />Jan \d+, 2028</,
  );
});

it('exports on the chosen paper size', async () => {
  const device = await openExport();

  await press('A4', 'tab');
  await shareDocx();

  expect(readDocxPart(await waitForFile(device.state.sharedFiles), 'document.xml')).toContain(
    '<w:pgSz w:w="11900" w:h="16840"',
  );
});

it('remembers the chosen paper size', async () => {
  const device = await openExport();

  await press('A4', 'tab');

  expect((await getPreferences(device.client)).paperSize).toBe('a4');
});

it("asks for the user's name before exporting a draft, and prints it", async () => {
  const device = await openExport(createDraftSop, { displayName: '' });

  await shareDocx();
  await enterText('Full name', 'Dana Ruiz');
  await press('Continue');

  expect(readDocxPart(await waitForFile(device.state.sharedFiles), 'document.xml')).toContain('Dana Ruiz');
});

it('shows progress and keeps the screen awake only while it exports', async () => {
  const device = await openExport();
  const releasePhoto = holdPhoto(device);

  await shareDocx();
  expect(screen.getByRole('progressbar', { name: 'Export progress' })).toBeOnTheScreen();
  expect(device.state.isScreenKeptAwake).toBe(true);

  releasePhoto();
  await waitForFile(device.state.sharedFiles);
  expect(device.state.isScreenKeptAwake).toBe(false);
});

it.each(['Cancel', 'Back'])('shares nothing after %s', async (buttonName) => {
  const device = await openExport();
  const releasePhoto = holdPhoto(device);
  await shareDocx();

  await press(buttonName);
  releasePhoto();
  await advanceTime(30_000);

  expect(device.services.imageEncoder.encodeJpeg).toHaveBeenCalled();
  expect(device.state.sharedFiles).toEqual([]);
  expect(screen.queryByText('Nothing was exported')).toBeNull();
});

it('names a photo that cannot be read, and offers to edit the draft', async () => {
  const device = await openExport(createDraftSop);
  device.services.imageEncoder.encodeJpeg.mockRejectedValue(new Error('No such file'));

  await shareDocx();

  expect(await screen.findByText(/The photo of step 2 is missing or damaged/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it('explains a full disk, and exports at the next attempt', async () => {
  const device = await openExport();
  device.services.imageEncoder.encodeJpeg.mockRejectedValueOnce(new Error('ENOSPC'));
  await shareDocx();
  await screen.findByText(/This phone is out of storage/);

  await press('Share DOCX');

  await waitForFile(device.state.sharedFiles);
  expect(screen.queryByText('Nothing was exported')).toBeNull();
});

it('shows a failure of the share sheet', async () => {
  const device = await openExport();
  device.services.sharing.shareFile = () => Promise.reject(new Error('No space left on device'));

  await shareDocx();

  expect(await screen.findByText(/This phone is out of storage/, {}, { timeout: 30_000 })).toBeOnTheScreen();
});
