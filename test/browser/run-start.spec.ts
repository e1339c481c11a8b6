import { expect, test } from './support/fixtures';

test('offers Start only after the last energy source has been on screen', async ({ page, device }) => {
  await device.launch('samples');
  await device.restart(`/sop/${device.getSopId('LOTO-003')}/run`);
  await expect(page.getByRole('button', { name: 'Read the rest' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Start/ })).toBeHidden();

  await page.getByText('Required PPE').hover();
  await page.mouse.wheel(0, 5000);

  await expect(page.getByRole('button', { name: /^Start/ })).toBeVisible();
});
