import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';

import type { Database } from './database';
import { ACCOUNT_TABLES } from './migrations/001-initial/accounts';
import { SOP_TABLES } from './migrations/001-initial/sops';
import { TEAM_TABLES } from './migrations/001-initial/teams';
import { PHOTO_CLAIM_TABLES } from './migrations/002-photo-claims';
import { MEDIA_USAGE_COLUMNS } from './migrations/003-media-usage';
import { DRAFT_PART_TABLES } from './migrations/004-draft-parts';

function createMigration(scripts: string[]): Migration {
  return {
    async up(database) {
      for (const script of scripts) await sql.raw(script).execute(database);
    },
  };
}

/** These run in the order of their names. A migration that has been released is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-initial': createMigration([ACCOUNT_TABLES, TEAM_TABLES, SOP_TABLES]),
  '002-photo-claims': createMigration([PHOTO_CLAIM_TABLES]),
  '003-media-usage': createMigration([MEDIA_USAGE_COLUMNS]),
  '004-draft-parts': createMigration([DRAFT_PART_TABLES]),
};

/** Applies pending migrations in one transaction. Kysely's advisory lock makes a second instance wait. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('migration failed', { cause: error });
}
