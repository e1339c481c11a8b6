import { createSafetyNote } from '@sop/domain';
import { approveNextRevision, buildStep } from '@sop/fakes';

import { press, renderApp, screen } from '../../../../../test/support/render-app';
import { createRun, DRAIN_STEP, openRun, pressAfterGuard } from '../../../../../test/support/runs';

describe('reading aloud', () => {
  it("says a step's warning first, then its text and its checks", async () => {
    const note = createSafetyNote({ id: 'hot', level: 'caution', text: 'Hot water.', stepId: 'drain' });
    const { state } = await openRun([DRAIN_STEP], { safetyNotes: [note] });

    await press('Read aloud');

    expect(state.voice.spokenTexts).toEqual([
      'Caution. Hot water.',
      'Step 1 of 1. Open drain V-33.',
      'Reading: Sump level. At most 100 mm',
    ]);
  });

  it('stops before the action when its warning cannot be spoken, and says so', async () => {
    const note = createSafetyNote({ id: 'arc', level: 'danger', text: 'Arc flash.', stepId: 'drain' });
    const { state } = await openRun([DRAIN_STEP], { safetyNotes: [note] });
    state.voice.failingTextPattern = /Danger/;

    await press('Read aloud');

    expect(state.voice.spokenTexts).toEqual(['Danger. Arc flash.']);
    expect(await screen.findByText(/^Reading aloud stopped/)).toBeOnTheScreen();
  });

  it('goes on with the next step', async () => {
    const { state } = await openRun([buildStep(), buildStep({ text: 'Press STOP.' })]);
    await press('Read aloud');

    await pressAfterGuard('Done, next');

    expect(state.voice.spokenTexts.at(-1)).toBe('Step 2 of 2. Press STOP.');
  });

  it('starts with the warning that the revision has been replaced', async () => {
    const device = await createRun([DRAIN_STEP]);
    await approveNextRevision(device.client, device.sopId, { title: 'Revised' });
    await renderApp(device, `/sop/${device.sopId}/run`);

    await press('Read aloud');

    expect(device.state.voice.spokenTexts[0]).toBe('Rev 2 has replaced rev 1');
  });
});
