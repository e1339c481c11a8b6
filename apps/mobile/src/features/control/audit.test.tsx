import { startRun, stopRun } from '@sop/client';
import { acknowledgeApprovedRevision, createApprovedSop, reviewApprovedRevision } from '@sop/fakes';
import { strFromU8 } from 'fflate';

import { waitForFile } from '../../../../../test/support/exported-files';
import {
  extractPageTextsInChildProcess,
  renderPdfInChildProcess,
} from '../../../../../test/support/pdf-process';
import { createTestDevice, press, renderApp, screen } from '../../../../../test/support/render-app';

let device, sopId;
beforeEach(async () => {
  device = await createTestDevice();
  sopId = await createApprovedSop(device.client);
  await acknowledgeApprovedRevision(device.client, sopId);
  await reviewApprovedRevision(device.client, sopId);
  await startRun(device.client, sopId);
  await stopRun(device.client, sopId, 'Wrong pump.');
});

it('shows the full trail in History, newest first', async () => {
  await renderApp(device, `/sop/${sopId}/history`);

  await press('Full trail', 'tab');

  const titles = await screen.findAllByText(/^(Run: |Reviewed|Read and|Self-approved$|Submitted|Created)/);
  expect(titles.map((text) => text.props.children)).toEqual([
    'Run: Stopped',
    'Reviewed, no change',
    'Read and understood',
    'Self-approved',
    'Submitted for review',
    'Created',
  ]);
});

it('shares the audit report from History', async () => {
  device.services.printer.renderPdf = renderPdfInChildProcess;
  await renderApp(device, `/sop/${sopId}/history`);
  await press('Audit report');

  await press('Share PDF');

  const text = extractPageTextsInChildProcess((await waitForFile(device.state.sharedFiles)).bytes).join(' ');
  expect(text).toMatch(/Self-approved .* Read and understood .* Reviewed, no change .* Reason: Wrong pump\./);
}, 60_000);

it('says that nothing was exported when printing fails', async () => {
  await renderApp(device, `/sop/${sopId}/audit-report`);

  await press('Share PDF');

  expect(await screen.findByText('Nothing was exported', {}, { timeout: 30_000 })).toBeOnTheScreen();
}, 60_000);

it('shares the master list as CSV', async () => {
  await renderApp(device, '/master-list');

  await press('Share CSV');

  const { fileName, bytes } = await waitForFile(device.state.sharedFiles);
  expect(fileName).toBe('Master list - 2027-01-10.csv');
  expect(strFromU8(bytes)).toContain('"LOTO-001","Pump P-3 lockout","Lockout/tagout",,"Approved",1,');
});
