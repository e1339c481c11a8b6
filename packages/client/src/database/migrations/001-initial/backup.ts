/** The tables whose rows belong to an SOP's entry in the backup. */
const SOP_TABLE_NAMES = [
  'drafts',
  'events',
  'favourites',
  'voice_captures',
  'interviews',
  'interview_answers',
  'transcript_offers',
];
const WORKSPACE_TABLE_NAMES = ['workspace', 'members'];

const COUNT_CHANGE = 'update backup_state set change_count = change_count + 1;';

/** Triggers track the changes, so that no writer can leave one out of the backup. */
function createTriggers(tableName: string, createBody: (row: 'new' | 'old') => string): string[] {
  return ['insert', 'update', 'delete'].map(
    (operation) => `create trigger ${tableName}_${operation}_for_backup after ${operation} on ${tableName}
      begin ${createBody(operation === 'delete' ? 'old' : 'new')} end`,
  );
}

export const BACKUP_STATEMENTS: string[] = [
  `create table backup_state (
    id integer primary key, is_enabled integer not null, change_count integer not null default 0,
    synced_change_count integer, remote_tag text, synced_sha256 text,
    byte_count integer not null default 0, solo_tag text, is_moved_to_team integer not null default 0,
    last_synced_at_ms integer, error_reason text, retry_at_ms integer)`,
  `create table backup_copy (source_workspace_id text not null)`,
  `create table backup_entries (sop_id text primary key, sha256 text not null) without rowid`,
  `create table backup_media (
    id text not null, format text not null, sop_id text not null, sha256 text not null,
    is_uploaded integer not null default 0, is_pending integer not null default 0,
    primary key (id, format)) without rowid`,
  `create table personal_fields (document_id text primary key, fields_json text not null)`,
  `create table purge_coverage (sop_id text primary key, coverage_json text not null)`,
  ...SOP_TABLE_NAMES.flatMap((tableName) =>
    createTriggers(
      tableName,
      (row) => `delete from backup_entries where sop_id = ${row}.sop_id; ${COUNT_CHANGE}`,
    ),
  ),
  ...WORKSPACE_TABLE_NAMES.flatMap((tableName) => createTriggers(tableName, () => COUNT_CHANGE)),
];
