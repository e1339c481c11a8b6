import { listFieldConflicts, mergeDraftFields, selectWinningFields, type FieldMap } from '@sop/domain';

import type { Client } from '../client';
import { createFieldChanges } from './outbox';
import { reconcileSettings, type ReconcileContext } from './reconcile';
import { deleteReturnedChanges, storeRecoveredChanges } from './recovered-store';

/** Names a new team until its first pull. The field loses to every real write, so that pull drops it. */
export async function storeProvisionalName({ database }: Client, name: string): Promise<void> {
  const fields: FieldMap = { name: { value: name, timestampMs: 0, deviceId: 'provisional' } };
  await database
    .updateTable('workspace')
    .set({ fieldsJson: JSON.stringify(fields) })
    .execute();
}

/** The settings have no events to log a conflict in, so a name that loses stays under its writer's Recovered. */
async function recoverLosingNames(
  { client, workspace }: ReconcileContext,
  serverFields: FieldMap,
): Promise<void> {
  const losingEntries = listFieldConflicts(
    workspace.fields,
    selectWinningFields(workspace.fields, serverFields),
  )
    .filter(
      ({ losingField }) =>
        losingField.deviceId === workspace.deviceId && typeof losingField.value === 'string',
    )
    .map(({ path, losingField }) => [path, losingField] as const);
  await storeRecoveredChanges(client, createFieldChanges(client, null, Object.fromEntries(losingEntries)), {
    reason: 'concurrent_edit',
    isOwn: true,
    groupId: client.generateId(),
  });
}

/** Merges the workspace's name and categories. `serverFields` is the whole of them. */
export async function applySettings(
  context: ReconcileContext,
  serverFields: FieldMap,
  isReset: boolean,
): Promise<void> {
  const { client, workspace } = context;
  await recoverLosingNames(context, serverFields);
  const fields = isReset
    ? await reconcileSettings(context, serverFields)
    : mergeDraftFields(workspace.fields, serverFields);
  await client.database
    .updateTable('workspace')
    .set({ fieldsJson: JSON.stringify(fields) })
    .execute();
  await deleteReturnedChanges(client, null, serverFields, []);
}
