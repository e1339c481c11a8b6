import {
  applyFieldChanges,
  assembleFields,
  computeFieldChanges,
  fieldMapSchema,
  MAX_NAME_LENGTH,
  roleSchema,
  workspaceSettingsSchema,
  type FieldMap,
  type Member,
  type Role,
  type WorkspaceMode,
  type WorkspaceSettings,
} from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { ClientError, requireFound } from '../client-error';

export interface Workspace extends WorkspaceSettings {
  id: string;
  mode: WorkspaceMode;
  deviceId: string;
  /** The member who uses this device. */
  member: Member;
  fields: FieldMap;
}

const SOLO_ROLES: Role[] = ['owner', 'author', 'approver'];
const INITIAL_CATEGORY_NAMES = ['Production', 'Utilities', 'Warehouse'];

/** Returns null before onboarding. */
export async function findWorkspace(client: Client): Promise<Workspace | null> {
  const row = await client.database
    .selectFrom('workspace')
    .innerJoin('members', 'members.id', 'workspace.memberId')
    .select(['workspace.id', 'mode', 'deviceId', 'memberId', 'fieldsJson', 'displayName', 'rolesJson'])
    .executeTakeFirst();
  if (!row) return null;

  const fields = fieldMapSchema.parse(JSON.parse(row.fieldsJson));
  const member = {
    id: row.memberId,
    displayName: row.displayName,
    roles: roleSchema.array().parse(JSON.parse(row.rolesJson)),
  };
  return {
    id: row.id,
    mode: row.mode,
    deviceId: row.deviceId,
    member,
    fields,
    ...workspaceSettingsSchema.parse(assembleFields(fields)),
  };
}

export async function getWorkspace(client: Client): Promise<Workspace> {
  return requireFound(await findWorkspace(client), 'workspace');
}

/** Creates the device-only workspace, unless there already is one. */
export function createSoloWorkspace(client: Client): Promise<void> {
  return runTransaction(client, async (transaction) => {
    if (await findWorkspace(transaction)) return;
    const { database, generateId } = transaction;
    const { timeMs } = transaction.clock.getTime();
    const memberId = generateId();
    await database
      .insertInto('members')
      .values({ id: memberId, displayName: '', rolesJson: JSON.stringify(SOLO_ROLES), joinedAtMs: timeMs })
      .execute();
    await database
      .insertInto('workspace')
      .values({
        id: generateId(),
        mode: 'solo',
        createdAtMs: timeMs,
        deviceId: generateId(),
        memberId,
        fieldsJson: '{}',
      })
      .execute();
    const categories = INITIAL_CATEGORY_NAMES.map((name) => ({ id: generateId(), name }));
    await updateWorkspaceSettings(transaction, (settings) => ({ ...settings, categories }));
  });
}

export function updateWorkspaceSettings(
  client: Client,
  update: (settings: WorkspaceSettings) => WorkspaceSettings,
): Promise<void> {
  return runTransaction(client, async (transaction) => {
    const { name, categories, fields, deviceId } = await getWorkspace(transaction);
    const changes = computeFieldChanges({ name, categories }, update({ name, categories }));
    const updatedFields = applyFieldChanges(fields, changes, {
      deviceId,
      timeMs: transaction.clock.getTime().timeMs,
    });
    await transaction.database
      .updateTable('workspace')
      .set({ fieldsJson: JSON.stringify(updatedFields) })
      .execute();
  });
}

/** Returns `name` on one line without outer white space, or throws when it is empty or too long. */
export function parseName(name: string): string {
  const trimmedName = name.trim().replace(/\s+/g, ' ');
  if (trimmedName === '') throw new ClientError('text_missing', 'name is empty');
  if (trimmedName.length > MAX_NAME_LENGTH) {
    throw new ClientError(
      'name_too_long',
      `name length ${trimmedName.length} exceeds MAX_NAME_LENGTH ${MAX_NAME_LENGTH}`,
    );
  }
  return trimmedName;
}

export function renameWorkspace(client: Client, name: string): Promise<void> {
  return updateWorkspaceSettings(client, (settings) => ({ ...settings, name: parseName(name) }));
}

/** Existing records keep the name that they were signed with. */
export function setDisplayName(client: Client, displayName: string): Promise<void> {
  return runTransaction(client, async (transaction) => {
    const { member } = await getWorkspace(transaction);
    await transaction.database
      .updateTable('members')
      .set({ displayName: parseName(displayName) })
      .where('id', '=', member.id)
      .execute();
  });
}
