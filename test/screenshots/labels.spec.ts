import { formatSopLink } from '@sop/domain';

import { test } from '../browser/support/fixtures';
import { expectText } from '../browser/support/review-actions';
import { exportPageCode, scanFromLibrary } from '../browser/support/scan-actions';
import { convertToTeam, pressButton, signIn } from '../browser/support/team-actions';

test.slow();

test('choosing labels', async ({ page, device, capture }) => {
  await device.launch('samples');
  await expectText({ page, device }, 'Pump P-3 lockout');
  await capture('labels-library');
  await pressButton(page, 'Print QR labels');
  await expectText({ page, device }, '0 selected');
  await capture('labels-none');
  await pressButton(page, 'Select all');
  await page.getByRole('checkbox').first().click();
  await capture('labels-selected');
});

test('placard', async ({ page, device, capture }) => {
  await device.launch('samples');
  await device.restart(`/sop/${device.getSopId('LOTO-003')}/placard`);
  await page.getByText('Lockout placard').scrollIntoViewIfNeeded();
  await capture('export-placard');
});

test('scanner', async ({ page, device, capture }) => {
  const phone = { page, device };
  await device.launch('samples');
  await scanFromLibrary(phone, 'https://example.com');
  await expectText(phone, /is not from a SOP Builder label/);
  await capture('scan-foreign');
  await device.setCameraPermission('blocked');
  await expectText(phone, 'Camera access is off');
  await capture('scan-denied');
});

test('answers to a scan', async ({ page, device, capture }) => {
  const phone = { page, device };
  await device.launch('samples');
  const formatLink = (code: string, copy = null) => formatSopLink({ sopId: device.getSopId(code), copy });
  const cases = [
    ['scan-current', await exportPageCode(phone, 'LOTO-003'), 'This copy is current'],
    ['scan-superseded', await exportPageCode(phone, 'LOTO-003', /Rev 1/), 'This copy is superseded'],
    ['scan-draft', formatLink('LOTO-003', { revisionNumber: 3, hashPrefix: null }), 'This copy is a draft'],
    ['scan-suspended', formatLink('LOTO-002'), 'This procedure is suspended'],
    ['scan-archived', formatLink('OPS-001'), 'This procedure is archived'],
    ['scan-unknown', formatSopLink({ sopId: 'unknown', copy: null }), 'This procedure is not on this phone'],
  ];
  await device.restart();
  for (const [name, link, expectedTitle] of cases) {
    await scanFromLibrary(phone, link);
    await expectText(phone, expectedTitle);
    await capture(name);
    await pressButton(page, 'Close');
  }
});

test('a copy that is newer than an offline phone', async ({ page, device, capture }) => {
  const phone = { page, device };
  await device.launch('samples');
  await signIn(phone, 'Plant Manager');
  await convertToTeam(phone);
  await device.setOffline(true);
  const copy = { revisionNumber: 3, hashPrefix: '0123abcd' };
  await scanFromLibrary(phone, formatSopLink({ sopId: device.getSopId('LOTO-003'), copy }));
  await expectText(phone, 'This copy is newer than this phone');
  await capture('scan-newer');
});
