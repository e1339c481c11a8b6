export const SOP_STATEMENTS: string[] = [
  `create table workspace (
    id text primary key, mode text not null, created_at_ms integer not null,
    device_id text not null, member_id text not null, fields_json text not null)`,
  `create table members (
    id text primary key, display_name text not null, roles_json text not null, joined_at_ms integer not null)`,
  `create table preferences (name text primary key, value text not null)`,
  `create table drafts (sop_id text primary key, updated_at_ms integer not null, fields_json text not null)`,
  `create table events (
    id text primary key, sop_id text not null, kind text not null, is_workflow integer not null,
    is_unsynced integer not null, timestamp_ms integer not null, event_json text not null)`,
  `create index events_by_sop on events (sop_id, is_workflow, kind)`,
  `create index events_by_timestamp on events (sop_id, timestamp_ms)`,
  `create table submission_contents (
    submission_id text primary key, sop_id text not null, title text not null, code text not null,
    content_json text not null)`,
  `create index submission_contents_by_sop on submission_contents (sop_id)`,
  `create table media (
    id text primary key, sop_id text not null, sha256 text not null, width integer not null,
    height integer not null, state text not null, is_released integer not null default 0)`,
  `create index media_by_sop on media (sop_id)`,
  `create table favourites (sop_id text primary key) without rowid`,
  `create table seen_conflicts (
    sop_id text not null, event_id text not null, primary key (sop_id, event_id)) without rowid`,
  `create table review_rows (
    submission_id text primary key, sop_id text not null, revision_number integer not null,
    state text not null, has_unsynced_decision integer not null, starter_id text not null,
    approver_id text, submitter_id text not null,
    submitter_name text not null, change_summary text not null, submitted_at_ms integer not null)`,
  `create index review_rows_by_sop on review_rows (sop_id)`,
  `create index review_rows_by_state on review_rows (state, submitted_at_ms)`,
  `create index review_rows_by_submitter on review_rows (submitter_id, submitted_at_ms)`,
];
