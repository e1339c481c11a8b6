import { expect, test } from '../browser/support/fixtures';
import { buildImportFiles, chooseFiles } from '../browser/support/import-actions';
import { getInput, press, waitForText } from './authoring-actions';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('templates', async ({ page, device, capture }) => {
  await device.launch('empty');
  await expect(page.getByText('From a template')).toBeVisible();
  await capture('template-empty-library');
  await press(page, /From a template/);
  await expect(page.getByText('Startup/shutdown')).toBeVisible();
  await capture('template-chooser');
  await press(page, /Lockout\/tagout/);
  await expect(page.getByText('Use this template')).toBeVisible();
  await capture('template-preview');
  await press(page, 'Use this template');
  await expect(page.getByText(/blanks to fill in/)).toBeVisible();
  await capture('template-builder');
  await press(page, /^Notify \[affected employees\] that \[equipment/);
  await capture('template-step-open');
  await press(page, 'Details', 'tab');
  await capture('template-details');
  await press(page, 'Safety', 'tab');
  await page.getByRole('textbox', { name: 'Method of E-1' }).scrollIntoViewIfNeeded();
  await capture('template-safety');
  await press(page, 'Submit for review');
  await expect(page.getByText('One thing to fix first')).toBeVisible();
  await capture('template-blocked');
  await press(page, 'Fill in the blanks');
  await expect(page.getByText(/^Blank 1 of/)).toBeVisible();
  await capture('template-fill');
});

test('import of several files', async ({ page, device, capture }) => {
  await device.launch('samples');
  await press(page, 'New SOP');
  await expect(page.getByText('Import a document')).toBeVisible();
  await capture('import-create-chooser');
  await press(page, /Import a document/);
  await expect(page.getByText('Bring in what you have')).toBeVisible();
  await capture('import-start');
  await press(page, /Paste text/);
  await expect(page.getByRole('textbox', { name: 'Procedure text' })).toBeVisible();
  await capture('import-paste');
  await press(page, 'Cancel');
  const { mixer, filter, pdf } = await buildImportFiles();
  await chooseFiles(page, [mixer, pdf, filter, { ...mixer, name: 'mixer (old).md' }]);
  await expect(page.getByText('Create 3 drafts')).toBeVisible();
  await capture('import-list');
  await press(page, 'Back');
  await capture('import-leave');
  await press(page, 'Stay');
  await press(page, /Filter F-9 change/);
  await expect(page.getByText('Close valve V-\u20608.')).toBeVisible();
  await capture('import-preview-photo');
  await press(page, 'Back');
  await press(page, 'Create 3 drafts');
  await expect(page.getByText('Go to the Library')).toBeVisible();
  await capture('import-created');
  await chooseFiles(page, [mixer]);
  await page.getByText('Some text not placed').click();
  await expect(page.getByText('Create draft', { exact: true })).toBeVisible();
  await capture('import-preview-code-taken');
});

test('import in progress', async ({ page, device, capture }) => {
  await device.launch('empty', '/import');
  const { mixer, filter } = await buildImportFiles();
  // The second file's picture never decodes, which holds the progress still.
  await page.evaluate(() => (HTMLImageElement.prototype.decode = () => new Promise(() => {})));
  await chooseFiles(page, [mixer, filter, mixer]);
  await expect(page.getByText('Reading 2 of 3')).toBeVisible();
  await capture('import-progress');
});

test('an imported draft and its hints', async ({ page, device, capture }) => {
  await device.launch('empty', '/import');
  await chooseFiles(page, [(await buildImportFiles()).mixer]);
  await expect(page.getByText('WI-204 · Rev C')).toBeVisible();
  await capture('import-preview');
  await press(page, /^Not placed/, 'tab');
  await capture('import-preview-unassigned');
  await press(page, 'Create draft');
  await expect(page.getByText('“As needed” is vague')).toBeVisible();
  await capture('hints-builder');
  await press(page, /^Hint: Face shield/);
  await capture('hints-advice');
  await press(page, 'Close');
  await press(page, 'View');
  await expect(page.getByText(/Tap a paragraph/)).toBeVisible();
  await capture('import-unassigned');
  await press(page, /Call the lab/);
  await capture('import-unassigned-menu');
  await press(page, 'Copy');
  await press(page, 'Delete all');
  await press(page, 'Delete');
  await expect(page.getByText('Nothing left to place')).toBeVisible();
  await capture('import-unassigned-empty');
  await press(page, 'Back to the draft');
  await press(page, 'Submit for review');
  await page.getByLabel('Full name').fill('Maintenance Tech');
  await press(page, 'Continue');
  await expect(page.getByText('3 writing hints')).toBeVisible();
  await capture('hints-review');
});

test('import of text without steps onto a full disk', async ({ page, device, capture }) => {
  await device.launch('empty', '/import');
  await press(page, /Paste text/);
  await getInput(page, 'Procedure text').fill('Visitor parking\n\nThe spaces by the gate are for visitors.');
  await press(page, 'Import');
  await waitForText(page, 'No steps were found');
  await capture('import-preview-no-steps');

  await press(page, 'Back');
  await device.setDiskFull(true);
  await press(page, 'Create 1 draft');
  await waitForText(page, /out of storage/);
  await capture('import-create-failed');
});
