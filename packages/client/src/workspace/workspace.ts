import {
  assembleFields,
  computeFieldChanges,
  createChangedFields,
  fieldMapSchema,
  hasPermission,
  MAX_NAME_LENGTH,
  rolesSchema,
  workspaceSettingsSchema,
  type FieldMap,
  type Member,
  type Permission,
  type Role,
  type WorkspaceMode,
  type WorkspaceSettings,
} from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { ClientError, requireFound } from '../client-error';
import type { Tables } from '../database/tables';
import { findLatestWriteMs } from '../sync/latest-writes';
import { enqueueChange } from '../sync/outbox';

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

/** A device's id is in every field that it writes, so it is short. 48 random bits suffice within a workspace. */
const DEVICE_ID_LENGTH = 12;

function generateDeviceId(client: Client): string {
  return client.generateId().slice(-DEVICE_ID_LENGTH);
}

/** A solo workspace keeps its id: its import into a team tells its own fields by it, and it has no other writer. */
export async function replaceDeviceId(client: Client): Promise<void> {
  await client.database
    .updateTable('workspace')
    .set({ deviceId: generateDeviceId(client) })
    .where('mode', '=', 'team')
    .execute();
}

export function parseMemberRow({ id, displayName, rolesJson, joinedAtMs }: Tables['members']): Member {
  return { id, displayName, joinedAtMs, roles: rolesSchema.parse(JSON.parse(rolesJson)) };
}

export function toMemberRow({ roles, ...member }: Member): Tables['members'] {
  return { ...member, rolesJson: JSON.stringify(roles) };
}

export async function insertWorkspace(
  client: Client,
  id: string,
  mode: WorkspaceMode,
  member: Omit<Member, 'joinedAtMs'>,
): Promise<void> {
  const { timeMs } = client.clock.getTime();
  const deviceId = generateDeviceId(client);
  await client.database
    .insertInto('members')
    .values(toMemberRow({ ...member, joinedAtMs: timeMs }))
    .execute();
  await client.database
    .insertInto('workspace')
    .values({ id, mode, createdAtMs: timeMs, deviceId, memberId: member.id, fieldsJson: '{}' })
    .execute();
}

export function assertPermission({ member }: Workspace, permission: Permission): void {
  if (!hasPermission(member, permission))
    throw new ClientError('role_missing', `memberId ${member.id} lacks permission ${permission}`);
}

/** Returns null before onboarding. */
export async function findWorkspace(client: Client): Promise<Workspace | null> {
  const row = await client.database
    .selectFrom('workspace')
    .innerJoin('members', 'members.id', 'workspace.memberId')
    .select([
      'workspace.id',
      'mode',
      'deviceId',
      'memberId',
      'fieldsJson',
      'displayName',
      'rolesJson',
      'joinedAtMs',
    ])
    .executeTakeFirst();
  if (!row) return null;

  const fields = fieldMapSchema.parse(JSON.parse(row.fieldsJson));
  const member = parseMemberRow({ ...row, id: row.memberId });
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
    const { generateId } = transaction;
    await insertWorkspace(transaction, generateId(), 'solo', {
      id: generateId(),
      displayName: '',
      roles: SOLO_ROLES,
    });
    const categories = INITIAL_CATEGORY_NAMES.map((name) => ({ id: generateId(), name }));
    await updateWorkspaceSettings(transaction, (settings) => ({ ...settings, categories }));
  });
}

export function updateWorkspaceSettings(
  client: Client,
  update: (settings: WorkspaceSettings) => WorkspaceSettings,
): Promise<void> {
  return runTransaction(client, async (transaction) => {
    const workspace = await getWorkspace(transaction);
    assertPermission(workspace, 'manageWorkspace');
    const { name, categories, fields, deviceId, mode } = workspace;
    const changes = computeFieldChanges({ name, categories }, update({ name, categories }));
    const changedFields = createChangedFields(fields, changes, {
      deviceId,
      timeMs: transaction.clock.getTime().timeMs,
      latestWriteMs: await findLatestWriteMs(transaction, null),
    });
    await transaction.database
      .updateTable('workspace')
      .set({ fieldsJson: JSON.stringify({ ...fields, ...changedFields }) })
      .execute();
    if (mode === 'team')
      await enqueueChange(transaction, {
        id: transaction.generateId(),
        kind: 'settings',
        fields: changedFields,
      });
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

/** Sets the name in a solo workspace; in a team it is the account's. Existing records keep the name that they were signed with. */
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
