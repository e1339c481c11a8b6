export const SOP_TABLES = `
  create table sops (
    workspace_id text not null references workspaces on delete cascade,
    id text not null,
    version bigint not null,
    reader_version bigint,
    created_version bigint not null,
    byte_count integer not null,
    deleted_at_ms bigint,
    is_purged boolean not null default false,
    fields_json text not null,
    field_versions_json text not null,
    editor_ids text[] not null,
    primary key (workspace_id, id)
  );
  create index on sops (workspace_id, version);
  create index on sops (workspace_id, reader_version);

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
    primary key (workspace_id, id)
  );
  create index on events (workspace_id, sop_id);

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
