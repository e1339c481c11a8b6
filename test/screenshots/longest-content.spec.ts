import { pickFile } from '../browser/support/backup-actions';
import { expect, test } from '../browser/support/fixtures';
import { expectText } from '../browser/support/review-actions';
import { startRun } from '../browser/support/run-actions';
import { scrollToEnd, scrollToTop } from '../browser/support/scroll-actions';
import { expectLibrary, pressButton } from '../browser/support/team-actions';
import { buildLongestWorkspace } from '../support/longest-workspace';

let workspace: Awaited<ReturnType<typeof buildLongestWorkspace>>;

test.beforeEach(async ({ page, device }) => {
  workspace = await buildLongestWorkspace();
  await device.launch('none');
  await pressButton(page, 'Restore a backup');
  await pickFile(page, 'From a file', workspace.file);
  await expectLibrary(page);
});

test('reading the longest SOP', async ({ page, device, capture }) => {
  const { sopId, suspendedSopId, runId } = workspace;
  for (const [name, path, expectedText] of [
    ['detail-suspended', `/sop/${suspendedSopId}`, 'Do not use'],
    ['scan', `/scan/${suspendedSopId}`, 'This procedure is suspended'],
    ['run-not-runnable', `/sop/${suspendedSopId}/run`, 'Do not use'],
    ['export', `/sop/${sopId}/export`, 'Approved copy'],
    ['reviews', `/sop/${sopId}/periodic-reviews`, 'Past reviews'],
    ['labels', `/labels?sopId=${sopId}`, /^LOTO-HDS/],
    ['records', '/records', 'To finish'],
    ['record', `/record/${runId}`, 'Locks may still be on'],
    ['detail', `/sop/${sopId}`, 'Open problems'],
  ] as const) {
    await device.restart(path);
    await expectText({ page, device }, expectedText);
    await capture(`longest-${name}`);
  }
  await scrollToTop(page.getByRole('heading', { name: 'Open problems' }));
  await capture('longest-detail-problem');
  await scrollToTop(page.getByRole('heading', { name: 'Required PPE' }));
  await capture('longest-detail-hazards');
  await expect(async () => {
    await scrollToEnd(page);
    await expect(page.getByText('Document type')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await capture('longest-detail-end');
});

test('running the longest SOP', async ({ page, device, capture }) => {
  await device.restart(`/sop/${workspace.sopId}/run`);
  await expectText({ page, device }, /handed over a run/);
  await capture('longest-run-start');
  await startRun(page);
  await capture('longest-run-step');
  const title = page.getByRole('heading', { name: 'Step 1 of 200' });
  expect(await title.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
  await page.getByRole('button', { name: /Enter the reading$/ }).click();
  await expect(page.getByRole('textbox', { name: /^Reading/ })).toBeVisible();
  await capture('longest-run-reading-prompt');
  await page.getByRole('textbox', { name: /^Reading/ }).fill('123456.7');
  await pressButton(page, 'Record');
  await expectText({ page, device }, /^Passed/);
  await scrollToEnd(page);
  await capture('longest-run-reading');
});
