import { idSchema, userSchema } from '@sop/domain';
import type { Kysely } from 'kysely';
import { z } from 'zod';

import { openDatabase } from '../database/open-database';
import type { SessionDependencies } from '../dependencies';

const accountSchema = z.object({
  serverUrl: z.string(),
  user: userSchema,
  /** True when the server has refused the session. The account's work stays available until the user signs in again. */
  isSessionEnded: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

const workspaceEntrySchema = z.object({
  /** The name of the workspace's database and of its directory of files. */
  storageId: idSchema,
  /** Null for the device-only workspace, and for a backup copy. */
  team: z.object({ workspaceId: idSchema, accountKey: z.string() }).nullable(),
  /** Set for the read-only copy that a team's backup opens as. */
  isBackupCopy: z.boolean().optional(),
});
export type WorkspaceEntry = z.infer<typeof workspaceEntrySchema>;

/** Returns the entry of the device-only workspace. */
export function findSoloEntry<Entry extends WorkspaceEntry>(entries: Entry[]): Entry | undefined {
  return entries.find(({ team, isBackupCopy }) => team === null && !isBackupCopy);
}

const registrySchema = z.object({
  account: accountSchema.nullable().default(null),
  /** Includes the teams of accounts that have signed out, whose unsynced work is kept. */
  entries: z.array(workspaceEntrySchema).default([]),
  activeStorageId: idSchema.nullable().default(null),
  /** Also in the keychain of the phone that wrote it. */
  installationId: idSchema.nullable().default(null),
});

/** What the device knows outside any workspace. */
export type Registry = z.infer<typeof registrySchema>;

export type RegistryDatabase = Kysely<{ registry: { id: number; registryJson: string } }>;

const REGISTRY_MIGRATIONS = [['create table registry (id integer primary key, registry_json text not null)']];

/** The email identifies the account, because a restore of the server can give the same person a new user id. */
export function getAccountKey({ serverUrl, user }: Pick<Account, 'serverUrl' | 'user'>): string {
  return `${user.email} ${serverUrl}`;
}

export function openRegistryDatabase(dependencies: SessionDependencies): Promise<RegistryDatabase> {
  return openDatabase(dependencies.openSqlConnection('registry'), REGISTRY_MIGRATIONS);
}

export async function loadRegistry(database: RegistryDatabase): Promise<Registry> {
  const row = await database.selectFrom('registry').select('registryJson').executeTakeFirst();
  return registrySchema.parse(JSON.parse(row?.registryJson ?? '{}'));
}

export async function storeRegistry(database: RegistryDatabase, registry: Registry): Promise<void> {
  await database
    .replaceInto('registry')
    .values({ id: 1, registryJson: JSON.stringify(registry) })
    .execute();
}
