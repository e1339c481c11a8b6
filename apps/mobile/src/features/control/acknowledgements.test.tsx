import { approveReview, findOwnAcknowledgement, submitForReview } from '@sop/client';
import {
  acknowledgeApprovedRevision,
  createApprovedSop,
  reviseSop,
  suspendApprovedRevision,
} from '@sop/fakes';
import { waitFor } from 'expo-router/testing-library';

import { createTestDevice, press, renderApp, screen } from '../../../../../test/support/render-app';
import { createTestTeam, openApp } from '../../../../../test/support/team';

describe('in a team', () => {
  let team, sopId;
  beforeEach(async () => {
    team = await createTestTeam();
    ({ sopId } = await team.approveSop());
  });

  it('stops asking a reader who has signed offline', async () => {
    team.reader.setServerReachable(false);
    await openApp(team.reader, `/sop/${sopId}`);
    await press('Read and sign');

    await press('Sign rev 1');

    await screen.findByText('Approved by Shift Supervisor');
    expect(screen.queryByText('Not signed yet')).toBeNull();
  });

  it('says that an offline signature is waiting', async () => {
    team.reader.setServerReachable(false);
    await acknowledgeApprovedRevision(team.reader.client, sopId);

    await openApp(team.reader, `/sop/${sopId}/acknowledge`);

    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('asks again after a new revision, and shows what changed', async () => {
    await acknowledgeApprovedRevision(team.reader.client, sopId);
    await reviseSop(team.author.client, sopId, { scope: 'Pump house' });
    const target = await submitForReview(team.author.client, sopId, 'Added the scope.');
    await team.syncTeam();
    await approveReview(team.approver.client, target);
    await team.syncTeam();
    await openApp(team.reader, `/sop/${sopId}`);
    await screen.findByText('Changed since you signed rev 1');

    await press('Read and sign');

    expect(await screen.findByRole('tab', { name: 'Changes 1' })).toBeSelected();
  });

  it('filters the Library to what the member has not signed', async () => {
    await acknowledgeApprovedRevision(team.reader.client, sopId);
    await approveReview(team.approver.client, await team.submitSop({ title: 'Mixer lockout' }));
    await team.syncTeam();
    await openApp(team.reader);

    await press('To do');
    await press(/^To sign/, 'radio');

    await waitFor(() =>
      expect(screen.getAllByText(/ lockout$/).map((text) => text.props.children)).toEqual(['Mixer lockout']),
    );
  });

  it('shows an offline approver who has signed', async () => {
    await acknowledgeApprovedRevision(team.reader.client, sopId);
    await team.reader.sync();
    await team.approver.sync();
    team.approver.setServerReachable(false);

    await openApp(team.approver, `/sop/${sopId}/acknowledgements`);

    expect(await screen.findByText('1 of 4 signed rev 1')).toBeOnTheScreen();
  });

  it('does not show an author who has signed', async () => {
    await openApp(team.author, `/sop/${sopId}/acknowledgements`);

    expect(await screen.findByText('Not open to your role')).toBeOnTheScreen();
  });
});

describe('in a solo workspace', () => {
  let device, sopId;
  beforeEach(async () => {
    device = await createTestDevice();
    sopId = await createApprovedSop(device.client);
  });

  it('signs from the menu', async () => {
    await renderApp(device, `/sop/${sopId}`);
    await press('More actions');
    await press('Read and sign');

    await press('Sign rev 1');

    expect(await findOwnAcknowledgement(device.client, sopId)).toMatchObject({ revision: { number: 1 } });
  });

  it('offers no signature for a suspended revision', async () => {
    await suspendApprovedRevision(device.client, sopId);

    await renderApp(device, `/sop/${sopId}/acknowledge`);

    await screen.findByText('It is out of use, so there is nothing to sign.');
    expect(screen.queryByRole('button', { name: 'Sign rev 1' })).toBeNull();
  });
});
