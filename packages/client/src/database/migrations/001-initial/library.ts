export const LIBRARY_STATEMENTS: string[] = [
  `create table library_rows (
    row_id integer primary key, sop_id text not null unique, location text not null,
    title text not null, title_sort_key text not null, code text not null, code_sort_key text not null,
    document_type text not null, category_id text, status text not null, revision_number integer not null,
    approved_revision_number integer, is_suspended integer not null, thumbnail_json text,
    updated_at_ms integer not null, deleted_at_ms integer, approved_revision_id text,
    approved_content_hash text,
    review_due_date text, review_start_date text, is_revision_needed integer not null,
    is_unsigned integer not null default 0)`,
  `create index library_rows_by_update on library_rows (location, updated_at_ms)`,
  `create index library_rows_by_title on library_rows (location, title_sort_key)`,
  `create index library_rows_by_code on library_rows (location, code_sort_key)`,
  `create index library_rows_by_category on library_rows (category_id)`,
  `create table library_tags (
    sop_id text not null, normalized_tag text not null, tag text not null,
    primary key (sop_id, normalized_tag)) without rowid`,
  `create index library_tags_by_tag on library_tags (normalized_tag, tag)`,
  `create table sop_codes (
    normalized_code text not null, sop_id text not null, is_reserved integer not null,
    primary key (normalized_code, sop_id)) without rowid`,
  `create index sop_codes_by_length on sop_codes (length(normalized_code), normalized_code)`,
  `create index sop_codes_by_sop on sop_codes (sop_id)`,
  `create virtual table search_index using fts5 (
    header, body, content = '', contentless_delete = 1, prefix = '1 2',
    tokenize = 'unicode61 remove_diacritics 2')`,
  // Merging eight segments at a time, not four, takes a quarter off indexing and does not slow a search.
  `insert into search_index (search_index, rank) values ('automerge', 8)`,
];
