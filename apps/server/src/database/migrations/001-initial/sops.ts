export const SOP_TABLES = `
  create table sops (
    workspace_id text not null references workspaces on delete cascade,
    id text not null,
    version bigint not null,
    reader_version bigint,
    byte_count bigint not null,
    latest_timestamp_ms bigint not null,
    deleted_at_ms bigint,
    is_purged boolean not null default false,
    editor_ids text[] not null,
    primary key (workspace_id, id)
  );
  create index on sops (workspace_id, version, id);
  create index on sops (workspace_id, reader_version, id);
  create index on sops (deleted_at_ms) where deleted_at_ms is not null and not is_purged;

  create table draft_fields (
    workspace_id text not null,
    sop_id text not null,
    path text not null,
    version bigint not null,
    field_json text not null,
    primary key (workspace_id, sop_id, path),
    foreign key (workspace_id, sop_id) references sops on delete cascade
  );
  create index on draft_fields (workspace_id, sop_id, version);

  create table sop_codes (
    workspace_id text not null,
    code_key text not null,
    sop_id text not null,
    is_reserved boolean not null,
    primary key (workspace_id, code_key, sop_id),
    foreign key (workspace_id, sop_id) references sops on delete cascade
  );
  create index on sop_codes (workspace_id, sop_id);

  create table change_results (
    workspace_id text not null references workspaces on delete cascade,
    member_id text not null,
    id text not null,
    rejection text,
    primary key (workspace_id, member_id, id)
  );

  create table events (
    workspace_id text not null references workspaces on delete cascade,
    id text not null,
    sop_id text not null,
    kind text not null,
    is_workflow boolean not null,
    version bigint not null,
    reader_version bigint,
    timestamp_ms bigint not null,
    event_json text not null,
    content_json text,
    code_key text,
    primary key (workspace_id, id)
  );
  create index on events (workspace_id, sop_id, version);
  create index on events (workspace_id, sop_id) where is_workflow;

  -- A photo may arrive before its SOP, so sop_id has no foreign key.
  create table media (
    workspace_id text not null references workspaces on delete cascade,
    sop_id text not null,
    id text not null,
    sha256 text not null,
    byte_count integer not null,
    is_approved boolean not null default false,
    created_at_ms bigint not null,
    primary key (workspace_id, sop_id, id)
  );
`;
