/** Replaces the row of each field with one row for the fields of a draft that share a version. */
export const DRAFT_PART_TABLES = `
  create table draft_parts (
    workspace_id text not null,
    sop_id text not null,
    version bigint not null,
    entries_json text not null,
    primary key (workspace_id, sop_id, version),
    foreign key (workspace_id, sop_id) references sops on delete cascade
  );
  -- Compressing a part takes longer than writing it.
  alter table draft_parts alter entries_json set storage external;
  insert into draft_parts
    select workspace_id, sop_id, version, string_agg('"' || path || '":' || field_json, ',')
    from draft_fields
    group by workspace_id, sop_id, version;
  drop table draft_fields;
`;
