import { listOpenProblems, reportProblem, startRun, stopRun } from '@sop/client';

import { enterText, press, renderApp, screen } from '../../../../../test/support/render-app';
import { createRun, DRAIN_STEP, openRun } from '../../../../../test/support/runs';
import { createTestTeam, openApp } from '../../../../../test/support/team';

describe('a problem', () => {
  it('is reported with a note and a photo', async () => {
    const { getRun } = await openRun([DRAIN_STEP]);
    await press('Report a problem');
    await enterText('What is wrong?', 'V-33 leaks.');
    await press('Add a photo');
    await press(/gallery/i);

    await press('Report');

    expect((await getRun()).problems).toMatchObject([
      { stepId: 'drain', note: 'V-33 leaks.', photo: { mediaId: expect.stringMatching(/^problem-/) } },
    ]);
  });

  it('keeps its note when it cannot be stored', async () => {
    const { services } = await openRun([DRAIN_STEP]);
    await press('Report a problem');
    await enterText('What is wrong?', 'V-33 leaks.');
    services.setDiskFull(true);

    await press('Report');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue('V-33 leaks.');
  });

  it('is resolved from the SOP', async () => {
    const device = await createRun([DRAIN_STEP]);
    const { client, sopId } = device;
    await reportProblem(client, sopId, { stepId: 'drain', note: 'V-33 leaks.', jpeg: null });
    await stopRun(client, sopId, '');
    await renderApp(device, `/sop/${sopId}`);

    await press('Resolve: V-33 leaks.');
    await enterText('What was done?', 'New seal.');
    await press('Mark resolved');

    expect(await listOpenProblems(client, sopId, 10)).toEqual([]);
  });

  it('is shown before the next run starts', async () => {
    const device = await createRun([DRAIN_STEP]);
    await reportProblem(device.client, device.sopId, { stepId: null, note: 'V-33 leaks.', jpeg: null });
    await stopRun(device.client, device.sopId, '');

    await renderApp(device, `/sop/${device.sopId}/run`);

    expect(await screen.findByText('V-33 leaks.')).toBeOnTheScreen();
  });

  it('is listed for a reader without "Resolve"', async () => {
    const { reader, approveSop } = await createTestTeam();
    const { sopId } = await approveSop();
    await startRun(reader.client, sopId);
    await reportProblem(reader.client, sopId, { stepId: null, note: 'V-33 leaks.', jpeg: null });
    await stopRun(reader.client, sopId, '');

    await openApp(reader, `/sop/${sopId}`);

    expect(await screen.findByText('V-33 leaks.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Resolve/ })).toBeNull();
  });
});
