export const PHOTO_CLAIM_TABLES = `
  create table photo_claims (
    workspace_id text not null references workspaces on delete cascade,
    media_id text not null,
    sop_id text not null,
    sha256 text,
    primary key (workspace_id, media_id)
  );
  create index on photo_claims (workspace_id, sop_id);
`;
