import { createTestDevice, press, renderApp, screen } from '../../../../../test/support/render-app';
import { createTestTeam, openApp } from '../../../../../test/support/team';

it('previews a template from the empty Library', async () => {
  await renderApp(await createTestDevice());

  await press(/From a template/);
  await press(/Lockout\/tagout/);

  expect(await screen.findByText('[equipment name] lockout')).toBeOnTheScreen();
});

it('opens the Builder on a draft with the next code of the template’s type', async () => {
  await renderApp(await createTestDevice(), '/template/inspection');

  await press('Use this template');

  expect(await screen.findByText('INSP-001')).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ blanks to fill in$/)).toBeOnTheScreen();
});

it('shows nothing for a type without a template', async () => {
  await renderApp(await createTestDevice(), '/template/other');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

it.each(['/templates', '/template/safety', '/import'])('refuses %s to an approver', async (url) => {
  const team = await createTestTeam();

  await openApp(team.approver, url);

  expect(await screen.findByText('Not open to your role')).toBeOnTheScreen();
});

it('offers neither templates nor import in a reader’s empty Library', async () => {
  const team = await createTestTeam();

  await openApp(team.reader);

  await screen.findByText('No approved procedures yet');
  expect(screen.queryByText(/From a template|Import a document/)).toBeNull();
});
