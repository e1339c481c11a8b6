import { formatSopLink, MS_PER_DAY, TRASH_RETENTION_DAYS } from '@sop/domain';

import { test } from '../browser/support/fixtures';
import { expectText } from '../browser/support/review-actions';
import { exportPageCode, scanFromLibrary } from '../browser/support/scan-actions';
import { convertToTeam, createTeam, pressButton, signIn } from '../browser/support/team-actions';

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
  await page
    .getByLabel(/^Search/)
    .last()
    .fill('turbine');
  await expectText({ page, device }, 'No matches');
  await capture('labels-no-matches');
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
  await device.setCameraPermission('granted');
  await pressButton(page, 'Scan a QR code');
  await expectText(phone, /^Point the camera/);
  await capture('scan-viewfinder');
  await device.scanQrCode('https://example.com');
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

test('codes of procedures that cannot be used', async ({ page, device, capture }) => {
  const phone = { page, device };
  await device.launch('samples');
  const trashedPath = `/scan/${device.getSopId('MNT-003')}`;
  for (const [name, path, expectedTitle] of [
    ['scan-trash', trashedPath, 'This procedure is in Trash'],
    ['scan-not-approved', `/scan/${device.getSopId('SAF-002')}`, 'This procedure is not approved yet'],
    ['scan-mismatched', `/scan/${device.getSopId('LOTO-001')}?rev=1&hash=0123abcd`, 'does not match'],
    ['scan-unreadable', '/scan/unknown?rev=x', 'This code cannot be read'],
  ] as const) {
    await device.restart(path);
    await expectText(phone, expectedTitle);
    await capture(name);
  }
  await page.clock.setSystemTime(Date.now() + (TRASH_RETENTION_DAYS + 1) * MS_PER_DAY);
  await device.restart(trashedPath);
  await expectText(phone, 'This procedure was deleted');
  await capture('scan-purged');
});

test('a code of another workspace', async ({ page, device, capture }) => {
  const phone = { page, device };
  await device.launch('samples');
  await signIn(phone, 'Plant Manager');
  await createTeam(phone, 'South Plant');
  await scanFromLibrary(phone, formatSopLink({ sopId: device.getSopId('LOTO-003'), copy: null }));
  await expectText(phone, 'This code is from another workspace');
  await capture('scan-other-workspace');
});
