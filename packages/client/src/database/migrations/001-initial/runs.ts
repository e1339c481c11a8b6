export const RUN_STATEMENTS: string[] = [
  `create table unfinished_runs (id text primary key, sop_id text not null unique, run_json text not null)`,
  `create table run_rows (
    run_id text primary key, sop_id text not null, revision_number integer not null,
    title text not null, code text not null, outcome text not null, member_name text not null,
    ended_at_ms integer not null, utc_offset_minutes integer not null, completed_step_count integer not null,
    step_count integer not null, failed_check_count integer not null)`,
  `create index run_rows_by_end on run_rows (ended_at_ms)`,
  `create index run_rows_by_sop on run_rows (sop_id, ended_at_ms)`,
];
