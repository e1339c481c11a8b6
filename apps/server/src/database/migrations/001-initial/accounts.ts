export const ACCOUNT_TABLES = `
  create table users (
    id text primary key,
    email text not null unique,
    display_name text not null,
    created_at_ms bigint not null
  );

  create table sessions (
    id text primary key,
    user_id text not null references users on delete cascade,
    refresh_token_hash text not null unique,
    expires_at_ms bigint not null
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    email_hash text primary key,
    code_hash text not null,
    expires_at_ms bigint not null
  );

  create table rate_limits (
    key text primary key,
    request_count integer not null,
    expires_at_ms bigint not null
  );

  create table mail_outbox (
    id bigint generated always as identity primary key,
    recipient text not null,
    subject text not null,
    body text not null,
    attempt_count integer not null default 0,
    next_attempt_at_ms bigint not null default 0
  );
  create index on mail_outbox (next_attempt_at_ms, id);
`;
