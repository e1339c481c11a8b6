import { API_ERROR_STATUSES } from '@sop/domain';

import { test } from '../browser/support/fixtures';
import {
  expectText,
  launchPair,
  returnToLibrary,
  SOP_TITLE,
  takeStepPhoto,
  waitUntilSynced,
  writeDraft,
} from '../browser/support/review-actions';
import { scrollToEnd } from '../browser/support/scroll-actions';
import { getServices } from '../browser/support/services';
import { launchOwner, openTab, pressButton, removeMember, signIn } from '../browser/support/team-actions';

test('first sync', async ({ page, device, capture }) => {
  const phone = { page, device };
  await device.launch('none');
  await signIn(phone, 'Plant Manager');
  await page.route('**/sync/**', () => {});
  await pressButton(page, 'Create a team');
  await page.getByLabel('Team name').fill('North Plant');
  await pressButton(page, 'Create team');
  await expectText(phone, 'Loading your team’s procedures');
  await capture('sync-library-loading');
  await device.setOffline(true);
  await expectText(phone, 'Not loaded yet');
  await capture('sync-library-not-loaded');
  await openTab(page, 'Reviews');
  await expectText(phone, /^Reviews appear once/);
  await capture('sync-reviews-not-loaded');
  await openTab(page, 'Settings');
  await pressButton(page, 'Members');
  await expectText(phone, /^The other members appear once/);
  await capture('sync-members-not-loaded');
});

test('a device-only workspace', async ({ page, device, capture }) => {
  await device.launch('empty', '/sync');
  await expectText({ page, device }, 'Nothing to sync');
  await capture('sync-solo');
});

test('offline, unreachable, synced and signed out', async ({ page, device, capture, serverUrl }) => {
  const phone = { page, device };
  await launchOwner(phone);
  await device.setOffline(true);
  await writeDraft(phone);
  await takeStepPhoto(phone, 1);
  await expectText(phone, 'Photo waiting to upload');
  await capture('sync-builder-photo-waiting');
  await returnToLibrary(phone);
  await expectText(phone, 'Offline. 3 changes saved on this phone.');
  await capture('sync-library-offline');
  await pressButton(page, 'View');
  await expectText(phone, 'Photo to send');
  await capture('sync-offline');

  await page.route(`${serverUrl}/**`, (route) => route.abort());
  await device.setOffline(false);
  await expectText(phone, /^Team features unavailable$/);
  await capture('sync-unreachable');
  await returnToLibrary(phone);
  await expectText(phone, /^Team features unavailable\. 3 changes/);
  await capture('sync-library-unreachable');

  await page.unrouteAll();
  await page.route('**/sync/**', (route) =>
    route.fulfill({
      status: API_ERROR_STATUSES.storage_full,
      headers: { 'access-control-allow-origin': '*' },
      json: { reason: 'storage_full', message: '' },
    }),
  );
  await pressButton(page, 'View');
  await pressButton(page, 'Sync now');
  await expectText(phone, /^Sync is not working$/);
  await capture('sync-failed');

  await page.unrouteAll();
  await waitUntilSynced(phone);
  await capture('sync-up-to-date');

  const services = await getServices(page);
  await services.evaluate(({ secretStore }) => secretStore.deleteSecret('refreshToken'));
  await device.restart();
  await expectText(phone, 'Sign in again to sync.');
  await capture('sync-library-signed-out');
  await device.restart('/sync');
  await expectText(phone, /^Your sign-in has ended/);
  await capture('sync-signed-out');
});

test('a removed member and their recovered work', async ({ createDevice }) => {
  const { author: owner, teammate } = await launchPair(createDevice, 'Author');
  await teammate.device.setOffline(true);
  await writeDraft(teammate);
  await takeStepPhoto(teammate, 1);
  await returnToLibrary(teammate);
  await removeMember(owner, 'Electrician');
  await teammate.device.setOffline(false);
  await expectText(teammate, 'You are no longer in this team');
  await teammate.capture('sync-library-removed');
  await pressButton(teammate.page, 'View');
  await expectText(teammate, /^Recovered$/);
  await teammate.capture('sync-recovered-list');
  await pressButton(teammate.page, SOP_TITLE);
  await expectText(teammate, 'What was edited');
  await teammate.capture('sync-recovered-item');
  await scrollToEnd(teammate.page);
  await teammate.capture('sync-recovered-steps');
  await pressButton(teammate.page, 'Dismiss');
  await expectText(teammate, 'Dismiss this for good?');
  await teammate.capture('sync-recovered-dismiss');
  await pressButton(teammate.page, 'Keep it');
  await pressButton(teammate.page, 'Save as new draft');
  await expectText(teammate, /^Saved on this phone$/);
  await teammate.capture('sync-recovered-saved');
  await pressButton(teammate.page, 'Go there now');
  await expectText(teammate, 'On this device');
  await expectText(teammate, SOP_TITLE);
});
