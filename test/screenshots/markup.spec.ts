import { test } from '../browser/support/fixtures';
import { addLabel, dragShape, openMarkupEditor } from '../browser/support/markup-actions';
import { expectText, openPendingReview, takeStepPhoto, writeDraft } from '../browser/support/review-actions';
import { pressButton } from '../browser/support/team-actions';

test('marking up a photo', async ({ page, device, capture }) => {
  const phone = { page, device };
  await device.launch('empty');
  await writeDraft(phone);
  await takeStepPhoto(phone, 1);
  await openMarkupEditor(page, 1);
  await capture('markup-empty');
  await pressButton(page, 'Add circle');
  await capture('markup-circle');
  await pressButton(page, 'Add arrow');
  await dragShape(page, 'Arrow', -110, -70);
  await addLabel(page, 'Lock here 关闭');
  await dragShape(page, 'Label', -70, -70);
  await capture('markup-label');
  await pressButton(page, 'Done');
  await capture('markup-builder');
  await page.getByRole('button', { name: /^Photo of step 1, marked/ }).click();
  await expectText(phone, 'Pinch or double-tap to zoom');
  await capture('markup-viewer');
});

test('changed markup in review', async ({ page, device, capture }) => {
  const phone = { page, device };
  await device.launch('samples');
  await openPendingReview(phone);
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await pressButton(page, 'Withdraw from review');
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('tab', { name: /^Steps/ }).click();
  await openMarkupEditor(page, 4);
  await pressButton(page, 'Add arrow');
  await dragShape(page, 'Arrow', -40, -20);
  await pressButton(page, 'Done');
  await pressButton(page, 'Submit for review');
  await page.getByRole('textbox', { name: /changed/ }).fill('Points at the handle.');
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
  await page.getByText('New markup').scrollIntoViewIfNeeded();
  await capture('markup-review');
});
