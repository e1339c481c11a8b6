// Indexes on `events` need no projection to be kept in step with sync, merges and rejections.
export const CONTROL_STATEMENTS: string[] = [
  `create index acknowledgements_by_member on events (
    sop_id, json_extract(event_json, '$.actor.memberId'), json_extract(event_json, '$.revisionId'),
    json_extract(event_json, '$.contentHash'))
    where kind = 'revisionAcknowledged'`,
];
