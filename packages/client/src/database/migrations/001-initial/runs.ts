export const RUN_STATEMENTS: string[] = [
  `create table unfinished_runs (
    id text primary key, sop_id text not null unique, signer_name text, run_json text not null)`,
  `create table run_rows (
    run_id text primary key, sop_id text not null, revision_number integer not null,
    title text not null, code text not null, outcome text not null, member_name text not null,
    ended_at_ms integer not null, utc_offset_minutes integer not null, completed_step_count integer not null,
    step_count integer not null, failed_check_count integer not null, problem_count integer not null,
    previous_run_id text)`,
  `create index run_rows_by_end on run_rows (ended_at_ms)`,
  `create index run_rows_by_sop on run_rows (sop_id, ended_at_ms)`,
  `create index run_rows_by_outcome on run_rows (outcome, sop_id)`,
  `create index run_rows_by_previous_run on run_rows (previous_run_id)`,
  `create table problem_rows (
    run_id text not null, problem_id text not null, sop_id text not null, revision_number integer not null,
    step_number integer, note text not null, photo_json text, reporter_name text not null,
    reported_at_ms integer not null, utc_offset_minutes integer not null, is_resolved integer not null,
    primary key (run_id, problem_id))`,
  `create index problem_rows_by_sop on problem_rows (sop_id, is_resolved, reported_at_ms)`,
  `create table problem_resolution_rows (
    event_id text primary key, sop_id text not null, run_id text not null, problem_id text not null)`,
  `create index problem_resolution_rows_by_problem on problem_resolution_rows (run_id, problem_id)`,
  `create index problem_resolution_rows_by_sop on problem_resolution_rows (sop_id)`,
  `create index media_by_state on media (state, sop_id)`,
];
