export const VOICE_STATEMENTS: string[] = [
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
];
