import { expect, test } from '../browser/support/fixtures';
import { scrollToTop } from '../browser/support/scroll-actions';
import {
  createTeam,
  getVisibleText,
  launchMember,
  launchOwner,
  openAccount,
  openTab,
  pressButton,
  removeMember,
  signIn,
} from '../browser/support/team-actions';

const LONGEST_MEMBER_NAME = 'Assistant Mechanical Maintenance Superintendent, Night Shift';
const LONGEST_TEAM_NAME = 'Northwestern Pulp, Paper and Packaging Works, Recovery Plant';

test('members', async ({ page, device, capture, createDevice }) => {
  const owner = { page, device };
  const reader = await createDevice();
  await launchOwner(owner);
  await launchMember(owner, await createDevice(), 'Shift Supervisor', 'Approver');
  await launchMember(owner, reader, 'Line Operator', 'Reader');
  await openTab(reader.page, 'Settings');
  await expect(reader.page.getByText('3 members')).toBeVisible();
  await reader.capture('settings-reader');
  await pressButton(reader.page, 'Leave team');
  await expect(reader.page.getByText('Leave North Plant?')).toBeVisible();
  await reader.capture('team-leave');
  await reader.device.restart('/members');
  await expect(reader.page.getByText(/An owner invites people/)).toBeVisible();
  await reader.capture('members-reader');
  await reader.device.restart('/teams');

  await openTab(page, 'Settings');
  await capture('settings-owner');
  await pressButton(page, 'Members');
  await expect(page.getByText(/line-operator-/)).toBeVisible();
  await capture('members');
  await pressButton(page, 'Shift Supervisor');
  await page.getByRole('checkbox', { name: /^Author/ }).click();
  await capture('member');
  await pressButton(page, 'Back');
  await expect(page.getByText('Discard the new roles?')).toBeVisible();
  await capture('member-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Remove from team');
  await expect(page.getByText('Remove Shift Supervisor?')).toBeVisible();
  await capture('member-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Save roles');
  await expect(page.getByText(/Shift Supervisor is now/)).toBeVisible();
  await device.restart();
  await removeMember(owner, 'Line Operator');
  await device.restart('/member-log');
  await expect(page.getByText('Plant Manager removed Line Operator')).toBeVisible();
  await capture('member-log');
  await expect(reader.page.getByText('You are no longer a member')).toBeVisible();
  await reader.capture('workspaces-removed');
});

test('the only owner, with the longest names', async ({ page, device, capture }) => {
  await device.launch('empty');
  await signIn({ page, device }, 'Plant Manager');
  await createTeam({ page, device }, LONGEST_TEAM_NAME);
  await openAccount({ page, device });
  await pressButton(page, 'Your name');
  await page.getByLabel('Full name').fill(LONGEST_MEMBER_NAME);
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, LONGEST_MEMBER_NAME)).toBeVisible();
  await device.restart('/teams');
  await expect(page.getByText('In use')).toBeVisible();
  await capture('workspaces-longest');
  await device.restart('/new-invite');
  await pressButton(page, 'Create invite');
  await expect(page.getByLabel('QR code of this invite')).toBeVisible();
  await capture('invite-longest');
  await device.restart('/settings');
  await scrollToTop(page.getByRole('heading', { name: 'Team', exact: true }));
  await capture('settings-longest');
  await pressButton(page, 'Leave team');
  await expect(page.getByText('Your team needs an owner')).toBeVisible();
  await capture('team-leave-last-owner');
  await pressButton(page, 'Open Members');
  await pressButton(page, LONGEST_MEMBER_NAME);
  await page.getByRole('checkbox', { name: /^Owner/ }).click();
  await scrollToTop(page.getByRole('heading', { name: LONGEST_MEMBER_NAME }));
  await capture('member-longest-no-role');
  await device.restart('/member/unknown');
  await expect(page.getByText('No longer a member')).toBeVisible();
  await capture('member-not-found');
  await device.setOffline(true);
  await device.restart('/members');
  await expect(page.getByText('Team features unavailable')).toBeVisible();
  await capture('members-offline');
});
