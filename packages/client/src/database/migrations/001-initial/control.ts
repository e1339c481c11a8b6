// The unary plus removes a column's text affinity, which would keep SQLite from using the expression index.
const UPDATE_IS_UNSIGNED = `update library_rows set is_unsigned = (
  approved_revision_id is not null and not is_suspended and location = 'library' and not exists (
    select 1 from events
    where kind = 'revisionAcknowledged' and events.sop_id = library_rows.sop_id
      and json_extract(event_json, '$.actor.memberId') = (select +member_id from workspace)
      and json_extract(event_json, '$.revisionId') = +approved_revision_id
      and json_extract(event_json, '$.contentHash') = +approved_content_hash))`;

// An index and triggers follow every write to `events`, whether by an action, a sync, a merge or a rejection.
export const CONTROL_STATEMENTS: string[] = [
  `create index acknowledgements_by_member on events (
    sop_id, json_extract(event_json, '$.actor.memberId'), json_extract(event_json, '$.revisionId'),
    json_extract(event_json, '$.contentHash'))
    where kind = 'revisionAcknowledged'`,
  `create trigger is_unsigned_after_row_insert after insert on library_rows
    when new.approved_revision_id is not null
    begin ${UPDATE_IS_UNSIGNED} where row_id = new.row_id; end`,
  `create trigger is_unsigned_after_event_insert after insert on events
    when new.kind = 'revisionAcknowledged'
    begin ${UPDATE_IS_UNSIGNED} where sop_id = new.sop_id; end`,
  `create trigger is_unsigned_after_event_delete after delete on events
    when old.kind = 'revisionAcknowledged'
    begin ${UPDATE_IS_UNSIGNED} where sop_id = old.sop_id; end`,
  `create trigger is_unsigned_after_member_change after update of member_id on workspace
    when new.member_id != old.member_id
    begin ${UPDATE_IS_UNSIGNED}; end`,
  `create index tombstones on events (timestamp_ms) where kind = 'sopPurged'`,
  `create index unsigned_library_rows on library_rows (location, updated_at_ms) where is_unsigned`,
];
