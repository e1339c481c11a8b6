export const MEDIA_USAGE_COLUMNS = `
  alter table workspaces
    add column media_byte_count bigint not null default 0,
    add column problem_media_byte_count bigint not null default 0;
  update workspaces set (media_byte_count, problem_media_byte_count) = (
    select coalesce(sum(byte_count), 0), coalesce(sum(byte_count) filter (where id like 'problem-%'), 0)
    from media where workspace_id = workspaces.id);
`;
