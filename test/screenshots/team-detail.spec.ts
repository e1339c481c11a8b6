import { expect, test } from '../browser/support/fixtures';
import {
  createTextConflict,
  expectText,
  launchPair,
  openBuilder,
  openSop,
  returnToLibrary,
  writeDraft,
} from '../browser/support/review-actions';
import { pressButton } from '../browser/support/team-actions';

test('a conflict that is marked as seen, and screens that an author may not open', async ({
  createDevice,
}) => {
  const { author, teammate } = await launchPair(createDevice, 'Author');
  const { page, device, capture } = teammate;
  await writeDraft(author);
  await openBuilder(teammate);
  await createTextConflict(teammate, author);
  await returnToLibrary(teammate);
  await openSop(teammate);
  await expectText(teammate, 'Not approved yet');
  const sopPath = new URL(page.url()).pathname;
  await capture('detail-conflict');
  await pressButton(page, 'View');
  const seenButton = page.getByRole('button', { name: /^Mark as seen/ });
  await seenButton.scrollIntoViewIfNeeded();
  await capture('conflict-mark-as-seen');
  await seenButton.click();
  await expect(page.getByText('Seen', { exact: true })).toBeVisible();
  await capture('conflict-seen');

  for (const [name, path] of [
    ['control-role-missing', `${sopPath}/periodic-review`],
    ['backup-role-missing', '/backup'],
  ] as const) {
    await device.restart(path);
    await expectText(teammate, 'Not open to your role');
    await capture(name);
  }
});
