import {
  assembleFields,
  computeFieldChanges,
  createChangedFields,
  hasPermission,
  MAX_NAME_LENGTH,
  parseStoredFields,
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

export const SOLO_ROLES: Role[] = ['owner', 'author', 'approver'];

/** Every solo workspace starts with the same writes, so two that merge do not get these categories twice. */
const INITIAL_CATEGORIES = ['Production', 'Utilities', 'Warehouse'].map((name) => ({
  id: name.toLowerCase(),
  name,
}));
const INITIAL_WRITER = { deviceId: 'initial', timeMs: 0 };

/** A device's id is in every field that it writes, so it is short. 48 random bits suffice within a workspace. */
const DEVICE_ID_LENGTH = 12;

function generateDeviceId(client: Client): string {
  return client.generateId().slice(-DEVICE_ID_LENGTH);
}

/** Call it when this device may have a copy of another's id. */
export async function replaceDeviceId(client: Client, mode: WorkspaceMode): Promise<void> {
  await client.database
    .updateTable('workspace')
    .set({ deviceId: generateDeviceId(client) })
    .where('mode', '=', mode)
    .execute();
}

export function parseMemberRow({ id, displayName, rolesJson, joinedAtMs }: Tables['members']): Member {
  return { id, displayName, joinedAtMs, roles: rolesSchema.parse(JSON.parse(rolesJson)) };
}

export function toMemberRow({ id, displayName, roles, joinedAtMs }: Member): Tables['members'] {
  return { id, displayName, joinedAtMs, rolesJson: JSON.stringify(roles) };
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
    .leftJoin('backupCopy', (join) => join.onTrue())
    .select([
      'workspace.id',
      'mode',
      'deviceId',
      'memberId',
      'fieldsJson',
      'displayName',
      'rolesJson',
      'joinedAtMs',
      'sourceWorkspaceId',
    ])
    .executeTakeFirst();
  if (!row) return null;

  const fields = parseStoredFields(row.fieldsJson);
  const member = parseMemberRow({ ...row, id: row.memberId });
  return {
    id: row.id,
    mode: row.mode,
    deviceId: row.deviceId,
    member: row.sourceWorkspaceId === null ? member : { ...member, isReadOnly: true },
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
    const fields = createChangedFields(
      {},
      computeFieldChanges({}, { categories: INITIAL_CATEGORIES }),
      INITIAL_WRITER,
    );
    await transaction.database
      .updateTable('workspace')
      .set({ fieldsJson: JSON.stringify(fields) })
      .execute();
  });
}

type SettingsUpdate = (settings: WorkspaceSettings) => WorkspaceSettings;

/** Checks no permission. */
export function writeWorkspaceSettings(client: Client, update: SettingsUpdate): Promise<void> {
  return runTransaction(client, async (transaction) => {
    const { name, categories, fields, deviceId, mode } = await getWorkspace(transaction);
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

export function updateWorkspaceSettings(client: Client, update: SettingsUpdate): Promise<void> {
  return runTransaction(client, async (transaction) => {
    assertPermission(await getWorkspace(transaction), 'manageWorkspace');
    await writeWorkspaceSettings(transaction, update);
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
