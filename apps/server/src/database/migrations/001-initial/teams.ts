export const TEAM_TABLES = `
  create table workspaces (
    id text primary key,
    version bigint not null,
    roster_version bigint not null,
    is_awaiting_import boolean not null,
    fields_json text not null,
    created_at_ms bigint not null
  );

  create table workspace_versions (
    workspace_id text not null references workspaces on delete cascade,
    version bigint not null,
    version_id text not null,
    primary key (workspace_id, version)
  );

  create table members (
    workspace_id text not null references workspaces on delete cascade,
    id text not null,
    user_id text references users on delete set null,
    display_name text not null,
    roles text[] not null,
    joined_at_ms bigint not null,
    removed_at_ms bigint,
    min_invite_version bigint not null default 0,
    primary key (workspace_id, id),
    unique (user_id, workspace_id)
  );

  create table member_log (
    id bigint generated always as identity primary key,
    workspace_id text not null references workspaces on delete cascade,
    time_ms bigint not null,
    action text not null,
    actor_name text not null,
    member_name text not null,
    previous_roles text[] not null,
    roles text[] not null
  );
  create index on member_log (workspace_id, id);

  create table invites (
    id text primary key,
    workspace_id text not null,
    code text not null unique,
    role text not null,
    creator_id text not null,
    created_version bigint not null,
    use_count integer not null default 0,
    expires_at_ms bigint not null,
    foreign key (workspace_id, creator_id) references members on delete cascade
  );
  create index on invites (workspace_id);

  create table share_links (
    id text primary key,
    workspace_id text not null,
    sop_id text not null,
    revision_id text not null,
    revision_number integer not null,
    token text not null unique,
    creator_id text not null,
    expires_at_ms bigint not null,
    revoked_at_ms bigint,
    foreign key (workspace_id, creator_id) references members on delete cascade
  );
  create index on share_links (workspace_id, sop_id);
`;
