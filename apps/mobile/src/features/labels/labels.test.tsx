import { createApprovedSop, reviseSop } from '@sop/fakes';

import { waitForFile } from '../../../../../test/support/exported-files';
import { renderPdfInChildProcess } from '../../../../../test/support/pdf-process';
import {
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';

async function createLibrary() {
  const device = await createTestDevice();
  device.services.printer.renderPdf = renderPdfInChildProcess;
  const sopIds = [];
  for (const title of ['Pump lockout', 'Press lockout', 'Pump seal change'])
    sopIds.push(await createApprovedSop(device.client, { title }));
  return { ...device, sopIds };
}

it('prints the labels of the SOPs that are chosen from the Library', async () => {
  const device = await createLibrary();
  await renderApp(device);
  await press('Print QR labels');

  await press(/Pump lockout/, 'checkbox');
  await press(/Press lockout/, 'checkbox');
  await press('Print 2 labels');

  expect((await waitForFile(device.state.printedFiles)).fileName).toBe('2 QR labels.pdf');
});

it('selects only the matches of a search with "Select all"', async () => {
  await renderApp(await createLibrary(), '/labels');
  await enterText('Search', 'pump');

  await press('Select all');

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});

it('puts the approved title on the label of an SOP with a draft', async () => {
  const device = await createLibrary();
  await reviseSop(device.client, device.sopIds[0], { title: 'Unapproved title' });
  await renderApp(device, `/labels?sopId=${device.sopIds[0]}`);

  await press('Share as PDF');

  expect((await waitForFile(device.state.sharedFiles)).fileName).toBe('LOTO-001 Pump lockout - QR label.pdf');
});

it('keeps the selection after printing fails', async () => {
  const device = await createLibrary();
  device.services.printer.renderPdf = () => Promise.reject(new Error('ENOSPC'));
  await renderApp(device, `/labels?sopId=${device.sopIds[0]}`);

  await press('Print 1 label');

  expect(await screen.findByText(/This phone is out of storage/, {}, { timeout: 30_000 })).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});
