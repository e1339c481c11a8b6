import { formatSopLink } from '@sop/domain';

import { test } from './support/fixtures';
import { expectText } from './support/review-actions';
import { exportPageCode, scanFromLibrary } from './support/scan-actions';
import { createTeam, expectLibrary, pressButton, signIn } from './support/team-actions';

test('reports the code of a superseded export as superseded, offline', async ({ page, device }) => {
  const phone = { page, device };
  await device.launch('samples');
  const codeText = await exportPageCode(phone, 'LOTO-003', /Rev 1/);
  await device.restart();
  await device.setOffline(true);

  await scanFromLibrary(phone, codeText);

  await expectText(phone, 'This copy is superseded');
  await pressButton(page, 'Open current Rev 2');
  await expectText(phone, 'LOTO-003 · Rev 2');
});

test('opens a label’s link with the Library behind it', async ({ page, device }) => {
  await device.launch('samples');
  const link = formatSopLink({ sopId: device.getSopId('LOTO-003'), copy: null });

  await device.restart(link.replace('sopbuilder:/', ''));

  await expectText({ page, device }, 'LOTO-003 · Rev 2');
  await pressButton(page, 'Back');
  await expectLibrary(page);
});

test('switches to the workspace of a scanned label', async ({ page, device }) => {
  const phone = { page, device };
  await device.launch('samples');
  await signIn(phone, 'Plant Manager');
  await createTeam(phone, 'South Plant');
  await scanFromLibrary(phone, formatSopLink({ sopId: device.getSopId('LOTO-003'), copy: null }));

  await pressButton(page, 'Switch workspace');

  await expectText(phone, 'LOTO-003 · Rev 2');
  await pressButton(page, 'Back');
  await expectLibrary(page, 'North Plant');
});
