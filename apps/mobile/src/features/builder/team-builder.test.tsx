import {
  archiveSop,
  deleteSop,
  getDraftContent,
  listRecoveredItems,
  submitForReview,
  updateDraft,
} from '@sop/client';
import { moveStep } from '@sop/domain';
import { buildStep, createDraftSop } from '@sop/fakes';

import { waitForAutosave } from '../../../../../test/support/authoring';
import { advanceTime, enterText, press, screen } from '../../../../../test/support/render-app';
import {
  addStepPhoto,
  buildTeamSteps,
  createTestTeam,
  getReviewUrl,
  openApp,
  setStepText,
  syncAll,
  waitForSync,
} from '../../../../../test/support/team';
import * as stepNumberModule from '../../ui/sop/step-number';

let team, sopId;
beforeEach(async () => {
  team = await createTestTeam();
  sopId = await createDraftSop(team.author.client, { steps: buildTeamSteps() });
  await team.syncTeam();
});

const openBuilder = () => openApp(team.author, `/sop/${sopId}/edit`);

it("shows a teammate's edit while it is open", async () => {
  await openBuilder();

  await setStepText(team.owner, sopId, 'Wait 5 minutes.');
  await team.owner.sync();
  await waitForSync();

  expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Wait 5 minutes.');
});

it.each([
  ['submitted', submitForReview],
  ['archived', archiveSop],
  ['deleted', deleteSop],
])('keeps unsaved text when a teammate has %s the SOP', async (verb, lockDraft) => {
  await openBuilder();
  await lockDraft(team.owner.client, sopId);
  await enterText('Step 2', 'Lock and tag DS-12.');

  await team.owner.sync();
  await waitForSync();

  expect(screen.getByText(new RegExp(`^Plant Manager ${verb} it`))).toBeOnTheScreen();
  expect((await getDraftContent(team.author.client, sopId)).steps[1].text).toBe('Lock and tag DS-12.');
});

it('says so when the author is removed from the team', async () => {
  await openBuilder();

  team.author.remove();
  await waitForSync();

  expect(screen.getByText('You are no longer in this team')).toBeOnTheScreen();
});

it('keeps unsaved text under Recovered when the author role is taken away', async () => {
  await openBuilder();
  await enterText('Step 2', 'Lock and tag DS-12.');

  team.author.setRoles(['approver']);
  await waitForSync();

  expect(screen.getByText('Edits did not reach the team')).toBeOnTheScreen();
  expect(await listRecoveredItems(team.author.client)).toMatchObject([
    { editedContent: { steps: [{ text: 'Lock and tag DS-12.' }] } },
  ]);
});

it('offers an author no new category', async () => {
  await openBuilder();
  await press('Details', 'tab');

  await press('Category: None');

  expect(screen.getByRole('radio', { name: 'None' })).toBeOnTheScreen();
  expect(screen.queryByText('New category')).toBeNull();
});

it('shows a failed upload at its step', async () => {
  team.server.behavior.isMediaFailing = true;
  await addStepPhoto(team.author, sopId);

  await openBuilder();

  expect(await screen.findByText(/^Upload failed/)).toBeOnTheScreen();
});

it('renders only the edited step while typing, saving and syncing', async () => {
  // Each step renders one StepNumber, which is not memoized.
  const stepNumberSpy = jest.spyOn(stepNumberModule, 'StepNumber');
  await addStepPhoto(team.author, sopId);
  await openBuilder();
  await advanceTime(2000);
  stepNumberSpy.mockClear();

  await enterText('Step 2', 'Lock and tag DS-12.');
  await waitForAutosave();
  await waitForSync();

  expect(stepNumberSpy.mock.calls.map(([props]) => props.value)).toEqual([2]);
});

describe("a conflict on a step's text", () => {
  beforeEach(async () => {
    await setStepText(team.author, sopId, 'Wait 5 minutes.');
    team.owner.services.clock.advance(1000);
    await setStepText(team.owner, sopId, 'Wait 10 minutes.');
    await syncAll(team.author, team.owner, team.author);
  });

  async function restoreLosingText() {
    await openBuilder();
    await press('View');
    await press('Use this instead, Step 1');
  }

  it('puts the losing text in the open editor', async () => {
    await restoreLosingText();

    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Wait 5 minutes.');
  });

  it('can take that back', async () => {
    await restoreLosingText();

    await press('Undo', 'text');

    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Wait 10 minutes.');
  });

  it('is in History with both texts', async () => {
    await openApp(team.author, `/sop/${sopId}/history`);

    expect(await screen.findByText('Wait 5 minutes.')).toBeOnTheScreen();
    expect(screen.getByText('Wait 10 minutes.')).toBeOnTheScreen();
  });

  it('is in the review, where it cannot be restored', async () => {
    const target = await submitForReview(team.author.client, sopId);
    await team.syncTeam();

    await openApp(team.owner, getReviewUrl(target));

    expect(await screen.findByText('Wait 5 minutes.')).toBeOnTheScreen();
    expect(screen.queryByText('Use this instead')).toBeNull();
  });
});

it('raises an alert for a conflict in the order of the steps', async () => {
  await updateDraft(team.author.client, sopId, (content) => moveStep(content, 0, 1));
  await updateDraft(team.owner.client, sopId, (content) => ({
    ...content,
    steps: [buildStep(), ...content.steps],
  }));
  await syncAll(team.author, team.owner, team.author);

  await openBuilder();

  expect(await screen.findByText('Check the order of the steps.')).toBeOnTheScreen();
});
