import { exportWorkspace, getRevisionView, importWorkspace, openSession } from '@sop/client';
import { createPrintedCopy, formatSopLink, MS_PER_DAY } from '@sop/domain';

import { buildPickedFile } from '../../../../../test/support/fake-services';
import { createFakeServices, renderApp, screen } from '../../../../../test/support/render-app';
import { createTestTeam, openApp } from '../../../../../test/support/team';

const WARNING_PATTERN = /may have been replaced or suspended since/;

/** Returns a device whose only workspace is a read-only backup of the team of `owner`. */
async function createBackupDevice(owner) {
  const chunks = [];
  await exportWorkspace(owner.client, { write: async (bytes) => void chunks.push(bytes.slice()) });
  const bytes = new Uint8Array(Buffer.concat(chunks));
  const file = buildPickedFile('Team.zip', bytes);
  const device = createFakeServices();
  await importWorkspace(await openSession(device.services), {
    byteCount: file.sizeBytes,
    read: file.readRange,
  });
  return device;
}

it.each(['', '/export'])('warns on "/sop/<id>%s" when the phone has not synced for days', async (path) => {
  const { reader, approveSop } = await createTestTeam();
  const { sopId } = await approveSop();
  reader.setServerReachable(false);
  reader.services.clock.advance(3 * MS_PER_DAY);

  await openApp(reader, `/sop/${sopId}${path}`);

  expect(await screen.findByText(WARNING_PATTERN)).toBeOnTheScreen();
});

it('does not warn after a recent sync', async () => {
  const { reader, approveSop } = await createTestTeam();
  const { sopId } = await approveSop();

  await openApp(reader, `/sop/${sopId}`);

  await screen.findByText('Approved by Shift Supervisor');
  expect(screen.queryByText(WARNING_PATTERN)).toBeNull();
});

it('warns on an SOP of a read-only backup', async () => {
  const { owner, approveSop } = await createTestTeam();
  const { sopId } = await approveSop();

  await renderApp(await createBackupDevice(owner), `/sop/${sopId}`);

  expect(await screen.findByText('From a read-only backup')).toBeOnTheScreen();
});

it('does not call a scanned page current in a read-only backup', async () => {
  const { owner, approveSop } = await createTestTeam();
  const { sopId } = await approveSop();
  const { revision } = await getRevisionView(owner.client, sopId);
  const link = formatSopLink({ sopId, copy: createPrintedCopy(revision.number, revision.approval) });

  await renderApp(await createBackupDevice(owner), link.replace('sopbuilder:/', ''));

  expect(await screen.findByText('A backup cannot check this copy')).toBeOnTheScreen();
});
