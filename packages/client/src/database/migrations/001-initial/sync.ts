export const SYNC_STATEMENTS: string[] = [
  `create table outbox (
    sequence integer primary key autoincrement, id text not null unique, sop_id text, kind text not null,
    change_json text not null, hidden_sop_title text)`,
  `create index outbox_by_sop on outbox (sop_id)`,
  `create table recovered_changes (
    id text primary key, sop_id text, title text not null, reason text not null, is_own integer not null,
    recovered_at_ms integer not null, group_id text not null, change_json text not null)`,
  `create table sync_state (
    cursor text, is_member_removed integer not null, is_restoring integer not null,
    reset_id text not null default '', last_synced_at_ms integer)`,
  `create table unreconciled_sops (sop_id text primary key) without rowid`,
  `create table jobs (
    kind text not null, subject_id text not null, token text not null, due_at_ms integer not null,
    failure_count integer not null default 0, failure_reason text, primary key (kind, subject_id))`,
  `create index jobs_by_due_time on jobs (kind, due_at_ms)`,
  `create table latest_writes (document_id text primary key, timestamp_ms integer not null) without rowid`,
];
