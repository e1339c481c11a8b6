import { act } from 'expo-router/testing-library';

import {
  advanceTime,
  createTestDevice,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';

/** Starts the app at `url`, and returns a function that delivers a link to it as the system does. */
async function renderAppWithLinks(url) {
  const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  addEventListener.mockClear();
  await renderApp(await createTestDevice(), url);
  return async (link) => {
    await act(() => addEventListener.mock.lastCall[1]({ url: link }));
    await advanceTime(100);
  };
}

it('opens a scanned link with the revision of its printed copy', async () => {
  const openLink = await renderAppWithLinks('/');

  await openLink('sopbuilder://scan/sop-1?rev=3&hash=0123abcd');

  expect(screen.getSearchParams()).toMatchObject({ sopId: 'sop-1', rev: '3', hash: '0123abcd' });
});

it('keeps no parameter of the previous scanned link', async () => {
  const openLink = await renderAppWithLinks('/');
  await openLink('sopbuilder://scan/sop-1?rev=3&hash=0123abcd');

  await openLink('sopbuilder://scan/sop-1?rev=4');

  expect(screen.getSearchParams()).not.toHaveProperty('hash');
});

it('returns from a scanned link to the screen that was open', async () => {
  const openLink = await renderAppWithLinks('/categories');
  await openLink('sopbuilder://scan/sop-1');

  await press('Close');

  expect(screen).toHavePathname('/categories');
});

it('stays on the current screen for the redirect of a Microsoft sign-in', async () => {
  const openLink = await renderAppWithLinks('/categories');

  await openLink('sopbuilder://onedrive-auth/?code=1&state=2');

  expect(screen).toHavePathname('/categories');
});
