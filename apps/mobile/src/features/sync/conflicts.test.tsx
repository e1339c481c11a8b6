import { createDraftSop } from '@sop/fakes';

import { press, screen } from '../../../../../test/support/render-app';
import {
  buildTeamSteps,
  createTestTeam,
  openApp,
  setStepText,
  syncAll,
} from '../../../../../test/support/team';

describe('a conflict that is marked as seen', () => {
  beforeEach(async () => {
    const { author, owner } = await createTestTeam();
    const sopId = await createDraftSop(author.client, { steps: buildTeamSteps() });
    await syncAll(author, owner);
    await setStepText(author, sopId, 'Wait 5 minutes.');
    owner.services.clock.advance(1000);
    await setStepText(owner, sopId, 'Wait 10 minutes.');
    await syncAll(author, owner, author);
    await openApp(author, `/sop/${sopId}`);
    await press('View');
    await press('Mark as seen, Step 1');
  });

  it('raises no banner', async () => {
    await press('Back');

    await screen.findByText('Not approved yet');
    expect(screen.queryByText(/conflicted with/)).toBeNull();
  });

  it('can still be put back', async () => {
    expect(screen.getByRole('button', { name: 'Use this instead, Step 1' })).toBeOnTheScreen();
  });
});
