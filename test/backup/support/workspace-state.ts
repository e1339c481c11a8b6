import { getWorkspace } from '@sop/client';

import { dumpDeviceState } from '../../teams/support/device-state';
import type { BackupDevice } from './devices';

const PERSONAL_TABLES = [
  'favourites',
  'interviews',
  'interviewAnswers',
  'transcriptOffers',
  'voiceCaptures',
] as const;

/** Returns the device's photos and recordings, by their path in its workspace. */
export function listMediaFiles({ dependencies }: Pick<BackupDevice, 'dependencies'>) {
  const files = [...dependencies.fileStore.files].map(([path, bytes]) => [
    path.slice(path.indexOf('/') + 1),
    Buffer.from(bytes).toString('hex'),
  ]);
  return Object.fromEntries(files.filter(([path]) => !path.startsWith('backup/')));
}

/** Returns everything that two devices of one solo workspace must agree on, except media files. */
export async function dumpWorkspaceState({ client }: BackupDevice) {
  const { id, member } = await getWorkspace(client);
  const state = await dumpDeviceState(client);
  // The time at which a device created its member row, and the sequence of its captures, are local.
  state.members = { id: member.id, displayName: member.displayName };
  state.events = state.events.map((row) => ({ ...row, eventJson: JSON.parse(row.eventJson) }));
  for (const table of PERSONAL_TABLES) {
    const rows = await client.database.selectFrom(table).selectAll().execute();
    state[table] = rows.map(({ sequence, ...row }) => JSON.stringify(row)).toSorted();
  }
  return { id, ...state };
}
