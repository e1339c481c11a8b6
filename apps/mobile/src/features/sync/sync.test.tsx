import {
  addComment,
  completeStep,
  getSoloWorkspace,
  listLibraryRows,
  listRecoveredItems,
  openSession,
  returnReview,
  startRun,
  stopRun,
} from '@sop/client';
import { createDraftSop } from '@sop/fakes';
import { act } from '@testing-library/react-native';

import { advanceTime, press, screen } from '../../../../../test/support/render-app';
import { buildTeamSteps, createTestTeam, openApp, waitForSync } from '../../../../../test/support/team';

const BANNER_TIMEOUT_MS = 3000;

let team;
beforeEach(async () => {
  team = await createTestTeam();
});

describe('the banner', () => {
  it('counts the changes that are saved offline', async () => {
    team.author.setServerReachable(false);
    await createDraftSop(team.author.client);
    await openApp(team.author);

    await act(async () => team.author.state.setOnline(false));

    expect(screen.getByText('Offline. 2 changes saved on this phone.')).toBeOnTheScreen();
  });

  it('appears for a waiting change only after a delay', async () => {
    team.author.state.fetch = () => new Promise(() => {});
    await createDraftSop(team.author.client);
    await openApp(team.author);
    expect(screen.queryByText(/waiting to sync/)).toBeNull();

    await advanceTime(BANNER_TIMEOUT_MS);

    expect(screen.getByText('2 changes waiting to sync.')).toBeOnTheScreen();
  });

  it('says that team features are unavailable when the server does not answer', async () => {
    team.reader.setServerReachable(false);

    await openApp(team.reader);
    await advanceTime(BANNER_TIMEOUT_MS);

    expect(screen.getByText('Team features unavailable.')).toBeOnTheScreen();
  });

  it('leads to the sign-in form when the session has ended', async () => {
    team.author.services.secrets.clear();
    await openApp(team.author);

    await press('Sign in');

    expect(screen).toHavePathname('/sign-in');
  });
});

describe('the Sync screen', () => {
  beforeEach(async () => {
    team.author.setServerReachable(false);
    await createDraftSop(team.author.client);
    await openApp(team.author, '/sync');
  });

  it('lists what is waiting, and the next try', async () => {
    expect(await screen.findByText('New procedure')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next try: 09:00')).toBeOnTheScreen();
  });

  it('sends it before the next try on "Sync now"', async () => {
    team.author.setServerReachable(true);

    await press('Sync now');
    await waitForSync();

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});

describe('Recovered', () => {
  async function openRecoveredItem(device) {
    await device.sync();
    team.server.behavior.rejection = null;
    await openApp(device, '/sync');
    await press(/Pump P-3 lockout/);
  }

  async function openRejectedDraft() {
    await createDraftSop(team.author.client, { steps: buildTeamSteps() });
    team.server.behavior.rejection = 'change_invalid';
    await openRecoveredItem(team.author);
  }

  it('shows a rejected comment and return as selectable text', async () => {
    const target = await team.submitSop();
    await addComment(team.approver.client, target, 'Name the lock.');
    await returnReview(team.approver.client, target, 'Add the drain step.');
    team.server.behavior.rejection = 'target_not_current';

    await openRecoveredItem(team.approver);

    expect(await screen.findByText('Name the lock.')).toHaveProp('selectable', true);
    expect(screen.getByText('Add the drain step.')).toHaveProp('selectable', true);
  });

  it('shows the steps and the reason of a rejected run', async () => {
    const { sopId } = await team.approveSop();
    await startRun(team.reader.client, sopId);
    await completeStep(team.reader.client, sopId, 'wait');
    await stopRun(team.reader.client, sopId, 'No lock left.');
    team.server.behavior.rejection = 'change_invalid';

    await openRecoveredItem(team.reader);

    expect(await screen.findByText(/No lock left\..*1\. Wait 2 minutes\. \(done\)/)).toBeOnTheScreen();
  });

  it('opens a rejected draft as a new one', async () => {
    await openRejectedDraft();

    await press('Save as new draft');

    expect(await screen.findByLabelText('Step 2')).toHaveDisplayValue('Lock DS-12.');
  });

  it("saves a removed member's draft in the device-only workspace", async () => {
    await createDraftSop(team.author.client);
    team.author.remove();
    await openRecoveredItem(team.author);

    await press('Save as new draft');

    await screen.findByText('Saved on this phone');
    const solo = await getSoloWorkspace(await openSession(team.author.services));
    expect(await listLibraryRows(solo.client)).toMatchObject([{ title: 'Pump P-3 lockout' }]);
  });

  it('dismisses an item only after a confirmation', async () => {
    await openRejectedDraft();
    await press('Dismiss');
    expect(await listRecoveredItems(team.author.client)).toHaveLength(1);

    await press('Dismiss for good');

    expect(await listRecoveredItems(team.author.client)).toEqual([]);
  });
});
