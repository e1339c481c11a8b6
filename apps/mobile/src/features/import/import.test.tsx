import { countSops } from '@sop/client';
import { createDraftSop } from '@sop/fakes';

import { buildPickedFile } from '../../../../../test/support/fake-services';
import { buildDocxWithPhoto, MIXER_MARKDOWN, PDF_TEXT } from '../../../../../test/support/import-files';
import {
  advanceTime,
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';

const READ_TIMEOUT_MS = 1000;
const MIXER_FILE = buildPickedFile('mixer.md', MIXER_MARKDOWN);

let device;
let filterFile;

beforeAll(async () => {
  // The first load of the parser takes longer than a query waits.
  await import('@sop/documents/import');
  filterFile = buildPickedFile(
    'filter.docx',
    await buildDocxWithPhoto(Uint8Array.of(0x89, 0x50, 0x4e, 0x47)),
  );
}, 60_000);

beforeEach(async () => {
  device = await createTestDevice();
});

async function chooseFiles(...files) {
  device.state.pickedFiles = files;
  await renderApp(device, '/import');
  await press(/Choose files/);
  await advanceTime(READ_TIMEOUT_MS);
}

async function countDrafts() {
  return (await countSops(device.client)).library;
}

it('previews a single file before it creates anything', async () => {
  await chooseFiles(MIXER_FILE);

  expect(await screen.findByText('WI-204 · Rev C')).toBeOnTheScreen();
  expect(await countDrafts()).toBe(0);
});

it('previews the text that was not assigned', async () => {
  await chooseFiles(MIXER_FILE);

  await press(/^Not placed/, 'tab');

  expect(await screen.findByText('Call the lab if the swab test fails twice.')).toBeOnTheScreen();
});

it('opens the draft with the document’s number and revision label', async () => {
  await chooseFiles(MIXER_FILE);

  await press('Create draft');

  expect(await screen.findByText('WI-204 · Imported from Rev C')).toBeOnTheScreen();
});

it('says which SOP has taken the document’s number', async () => {
  await createDraftSop(device.client, { code: 'WI-204', title: 'Old mixer sheet' });

  await chooseFiles(MIXER_FILE);

  expect(await screen.findByText(/“Old mixer sheet” already has this document’s number/)).toBeOnTheScreen();
});

it('names the cause and the way out for a refused file', async () => {
  await chooseFiles(buildPickedFile('scan.pdf', PDF_TEXT));

  expect(await screen.findByText(/This is a PDF.*copy its text and paste it/)).toBeOnTheScreen();
});

it('creates the other drafts when one file is refused', async () => {
  await chooseFiles(buildPickedFile('scan.pdf', PDF_TEXT), MIXER_FILE, filterFile);

  await press('Create 2 drafts');

  await screen.findByRole('button', { name: 'Go to the Library' });
  expect(await countDrafts()).toBe(2);
});

it('gives two files with one document number different codes', async () => {
  await chooseFiles(MIXER_FILE, MIXER_FILE);

  await press('Create 2 drafts');

  expect(await screen.findByText('Draft WI-204 created')).toBeOnTheScreen();
  expect(await screen.findByText(/^Draft [A-Z]+-001 created/)).toBeOnTheScreen();
});

it('refuses an oversized file without reading it', async () => {
  const readAll = jest.fn();

  await chooseFiles({ ...MIXER_FILE, sizeBytes: 26 * 1024 * 1024, readAll });

  expect(await screen.findByText(/larger than 25 MB/)).toBeOnTheScreen();
  expect(readAll).not.toHaveBeenCalled();
});

it('says when a file cannot be opened', async () => {
  await chooseFiles({ ...MIXER_FILE, readAll: () => Promise.reject(new Error('EACCES')) });

  expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();
});

it('reports a picture that the phone cannot decode', async () => {
  device.services.imageEncoder.encodeJpeg.mockRejectedValue(new Error('unsupported image'));

  await chooseFiles(filterFile);

  expect(await screen.findByText('1 picture could not be read')).toBeOnTheScreen();
});

it('keeps the files that were read before a cancel', async () => {
  await chooseFiles(MIXER_FILE, { ...filterFile, readAll: () => new Promise(() => {}) });
  await screen.findByText('Reading 2 of 2');

  await press('Cancel');

  expect(await screen.findByRole('button', { name: 'Create 1 draft' })).toBeOnTheScreen();
});

it('keeps a document whose draft could not be stored, for another try', async () => {
  await chooseFiles(MIXER_FILE, filterFile);
  jest.spyOn(device.services.fileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await press('Create 2 drafts');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Create 1 draft' })).toBeOnTheScreen();
});

it('leaves out a document that the author skips', async () => {
  await chooseFiles(MIXER_FILE, filterFile);

  await press(/Mixer MX-2 cleaning/);
  await press('Skip');

  expect(await screen.findByRole('button', { name: 'Create 1 draft' })).toBeOnTheScreen();
});

it('asks before leaving documents that have no draft yet', async () => {
  await chooseFiles(MIXER_FILE, filterFile);

  await press('Back');

  expect(await screen.findByText('Leave without creating the drafts?')).toBeOnTheScreen();
});

it('imports the text on the clipboard', async () => {
  device.state.clipboardText = MIXER_MARKDOWN;
  await renderApp(device, '/import');

  await press(/Paste text/);
  await advanceTime(READ_TIMEOUT_MS);

  expect(await screen.findByText('Stop the mixer and lock out DS-\u20607.')).toBeOnTheScreen();
});

it('offers a field to paste into when the clipboard gives nothing', async () => {
  await renderApp(device, '/import');

  await press(/Paste text/);
  await enterText('Procedure text', MIXER_MARKDOWN);
  await press('Import');
  await advanceTime(READ_TIMEOUT_MS);

  expect(await screen.findByText('Stop the mixer and lock out DS-\u20607.')).toBeOnTheScreen();
});
