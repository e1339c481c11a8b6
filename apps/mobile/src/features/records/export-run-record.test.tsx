import { stopRun } from '@sop/client';

import { waitForFile } from '../../../../../test/support/exported-files';
import {
  extractPageTextsInChildProcess,
  renderPdfInChildProcess,
} from '../../../../../test/support/pdf-process';
import { renderApp } from '../../../../../test/support/render-app';
import { createRun, DRAIN_STEP, LOCK_STEP, pressAfterGuard } from '../../../../../test/support/runs';

it('shares the record as a PDF', async () => {
  const device = await createRun([LOCK_STEP, DRAIN_STEP]);
  device.services.printer.renderPdf = renderPdfInChildProcess;
  await renderApp(device, `/record/${await stopRun(device.client, device.sopId, 'Called away.')}`);

  await pressAfterGuard('Export PDF record');

  const { bytes } = await waitForFile(device.state.sharedFiles);
  expect(extractPageTextsInChildProcess(bytes)[0]).toContain('Called away.');
});
