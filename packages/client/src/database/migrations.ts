/** The schema of a workspace's database. A released entry never changes. */
export const WORKSPACE_MIGRATIONS: string[][] = [
  [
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
    `create table unfinished_runs (id text primary key, sop_id text not null unique, run_json text not null)`,

    `create table voice_captures (
      sequence integer primary key autoincrement, id text not null unique, sop_id text not null,
      answer_key text, step_id text, state text not null, audio_format text,
      duration_ms integer not null default 0, transcript text not null default '',
      command_text text not null default '', step_text_at_start text not null default '',
      is_superseded integer not null default 0, is_server_fallback integer not null default 0)`,
    `create index voice_captures_by_sop on voice_captures (sop_id)`,
    `create table interviews (
      sop_id text primary key, answer_key text not null, is_finished integer not null default 0,
      batch_id text not null, is_raw_transcript integer not null default 0)`,
    `create table interview_answers (
      sop_id text not null, answer_key text not null, typed_text text not null default '',
      is_drafted integer not null default 0, primary key (sop_id, answer_key))`,
    `create table transcript_offers (
      id text primary key, sop_id text not null, answer_key text, field_path text, voice_capture_id text,
      text text not null, replaced_text text not null)`,

    `create table outbox (
      sequence integer primary key autoincrement, id text not null unique, sop_id text, kind text not null,
      change_json text not null)`,
    `create index outbox_by_sop on outbox (sop_id)`,
    `create table recovered_changes (
      id text primary key, sop_id text, title text not null, reason text not null, is_own integer not null,
      recovered_at_ms integer not null, change_json text not null)`,
    `create table sync_state (
      cursor text, is_member_removed integer not null, is_restoring integer not null, last_synced_at_ms integer)`,
    `create table unreconciled_sops (sop_id text primary key) without rowid`,
    `create table jobs (
      kind text not null, subject_id text not null, token text not null, due_at_ms integer not null,
      failure_count integer not null default 0, failure_reason text, primary key (kind, subject_id))`,
    `create index jobs_by_due_time on jobs (kind, due_at_ms)`,

    // The remaining tables are projections of the drafts and events.
    `create table library_rows (
      row_id integer primary key, sop_id text not null unique, location text not null,
      title text not null, title_sort_key text not null, code text not null, code_sort_key text not null,
      document_type text not null, category_id text, status text not null, revision_number integer not null,
      approved_revision_number integer, is_suspended integer not null, thumbnail_media_id text,
      updated_at_ms integer not null, deleted_at_ms integer)`,
    `create index library_rows_by_update on library_rows (location, updated_at_ms)`,
    `create index library_rows_by_title on library_rows (location, title_sort_key)`,
    `create index library_rows_by_code on library_rows (location, code_sort_key)`,
    `create index library_rows_by_category on library_rows (category_id)`,
    `create table library_tags (
      sop_id text not null, normalized_tag text not null, tag text not null,
      primary key (sop_id, normalized_tag)) without rowid`,
    `create index library_tags_by_tag on library_tags (normalized_tag)`,
    `create table sop_codes (
      normalized_code text not null, sop_id text not null, is_reserved integer not null,
      primary key (normalized_code, sop_id)) without rowid`,
    `create index sop_codes_by_sop on sop_codes (sop_id)`,
    `create virtual table search_index using fts5 (
      header, body, content = '', contentless_delete = 1, prefix = '1 2 3',
      tokenize = 'unicode61 remove_diacritics 2')`,
    // Merging eight segments at a time, not four, takes a quarter off indexing and does not slow a search.
    `insert into search_index (search_index, rank) values ('automerge', 8)`,
    `create table review_rows (
      submission_id text primary key, sop_id text not null, revision_number integer not null,
      state text not null, has_unsynced_decision integer not null, starter_id text not null,
      approver_id text, submitter_id text not null,
      submitter_name text not null, change_summary text not null, submitted_at_ms integer not null)`,
    `create index review_rows_by_sop on review_rows (sop_id)`,
    `create index review_rows_by_state on review_rows (state, submitted_at_ms)`,
    `create index review_rows_by_submitter on review_rows (submitter_id, submitted_at_ms)`,
    `create table run_rows (
      run_id text primary key,  sop_id text not null, revision_number integer not null,
      title text not null, code text not null, outcome text not null, member_name text not null,
      ended_at_ms integer not null, utc_offset_minutes integer not null, completed_step_count integer not null,
      step_count integer not null, failed_check_count integer not null)`,

    `create index run_rows_by_end on run_rows (ended_at_ms)`,
    `create index run_rows_by_sop on run_rows (sop_id, ended_at_ms)`,
  ],
  [
    `create table latest_writes (document_id text primary key, timestamp_ms integer not null) without rowid`,
    `alter table sync_state add column reset_id text not null default ''`,
    `alter table recovered_changes add column group_id text not null default ''`,
  ],
];
