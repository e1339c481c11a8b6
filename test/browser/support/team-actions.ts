import { expect, type Page } from '@playwright/test';
import { fetchServerInfo } from '@sop/preview/device';

import type { DeviceFixtures } from './fixtures';
import { createEmail, Inbox } from './inbox';

export type Phone = Pick<DeviceFixtures, 'page' | 'device'>;
type InviteRole = 'Reader' | 'Author' | 'Approver';

/** Presses the visible button whose name is `name`, or starts with it and continues with a description. */
export function pressButton(page: Page, name: string) {
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return page.getByRole('button', { name: new RegExp(`^${escapedName}( |$)`) }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function expectLibrary(page: Page, workspaceName?: string) {
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  if (workspaceName) await expect(getVisibleText(page, workspaceName)).toBeVisible();
}

/** A covered screen stays in the page, so the same text can be there several times. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Fills in the open sign-in form, and the emailed code. */
export async function submitSignIn(page: Page, email: string) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Email me a code');
  // The server sends the email before it answers, so the newest code is the right one from here on.
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  const { inboxUrl } = await fetchServerInfo(new URL(page.url()).origin);
  await page.getByLabel('Six-digit code').fill(await new Inbox(inboxUrl).readSignInCode(email));
}

export async function submitName(page: Page, name: string) {
  await page.getByLabel('Full name').fill(name);
  await pressButton(page, 'Continue');
}

/** Signs a launched phone in to a new account, and ends on the list of workspaces. Returns the email. */
export async function signIn({ page, device }: Phone, name: string) {
  const email = createEmail(name.replaceAll(' ', '-'));
  await device.restart('/sign-in');
  await submitSignIn(page, email);
  await submitName(page, name);
  await expect(page.getByRole('heading', { name: 'Workspaces' })).toBeVisible();
  return email;
}

/** Starts on the list of workspaces, and ends on the new team's Library. */
export async function createTeam({ page }: Phone, teamName = 'North Plant') {
  await pressButton(page, 'Create a team');
  await page.getByLabel('Team name').fill(teamName);
  await pressButton(page, 'Create team');
  await expectLibrary(page, teamName);
  await expect(getVisibleText(page, 'No procedures yet')).toBeVisible();
}

/** Starts on the list of workspaces, and ends on the Library, with the phone's procedures in the team. */
export async function convertToTeam({ page }: Phone, teamName = 'North Plant') {
  await pressButton(page, 'Turn this phone’s workspace into a team');
  await page.getByLabel('Team name').fill(teamName);
  await pressButton(page, 'Upload and create team');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible({ timeout: 60_000 });
}

/** Starts on a tab of the owner's phone, and ends on its Library. */
export async function createInvite({ page, device }: Phone, role: InviteRole) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Invites');
  await pressButton(page, 'New invite');
  await page.getByRole('radio', { name: new RegExp(`^${role}`) }).click();
  await pressButton(page, 'Create invite');
  await pressButton(page, 'Share invite');
  const [link = ''] = /sopbuilder:\S+/.exec(await device.readSharedText()) ?? [];
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Invites', exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Library');
  const { search, searchParams } = new URL(link);
  return { link, path: `/join${search}`, code: searchParams.get('code') ?? '' };
}

/** `member` starts on the list of workspaces and `owner` on a tab. Both end on the team's Library. */
export async function joinTeam(owner: Phone, member: Phone, role: InviteRole) {
  const { code } = await createInvite(owner, role);
  await pressButton(member.page, 'Join a team');
  await member.page.getByLabel('Invite code').fill(code);
  await pressButton(member.page, 'Join team');
  await expectLibrary(member.page);
}

/** Launches `phone`, signs it in as `name` and creates "North Plant". Returns the email. */
export async function launchOwner(phone: Phone, name = 'Plant Manager') {
  await phone.device.launch('none');
  const email = await signIn(phone, name);
  await createTeam(phone);
  return email;
}

/** Launches `phone`, signs it in as `name` and joins the team of `owner`. Returns the email. */
export async function launchMember(owner: Phone, phone: Phone, name: string, role: InviteRole) {
  await phone.device.launch('none');
  const email = await signIn(phone, name);
  await joinTeam(owner, phone, role);
  return email;
}

/** Starts on a tab of an owner's phone. */
export async function openMember({ page }: Phone, name: string) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Members');
  await pressButton(page, name);
}

/** Starts on a tab of the owner's phone, and ends on its list of members. */
export async function removeMember(owner: Phone, name: string) {
  await openMember(owner, name);
  await pressButton(owner.page, 'Remove from team');
  await pressButton(owner.page, 'Remove member');
  await expect(owner.page.getByText(`${name} was removed.`)).toBeVisible();
}

/** Starts on a tab. */
export async function openAccount({ page }: Phone) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Account');
}

/** Starts on onboarding, and enters the code for `email`. */
export async function signInAgain({ page }: Phone, email: string) {
  await pressButton(page, 'Sign in for team review');
  await submitSignIn(page, email);
}

/** Starts on the account screen. */
export async function signOut({ page }: Phone) {
  await pressButton(page, 'Sign out Unsynced');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
}
