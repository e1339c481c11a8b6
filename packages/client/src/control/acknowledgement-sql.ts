import { sql, type SqlBool } from 'kysely';

// SQLite uses the index `acknowledgements_by_member` only for these exact expressions, without parameters.
export const IS_ACKNOWLEDGEMENT = sql<SqlBool>`kind = 'revisionAcknowledged'`;
export const EVENT_MEMBER_ID = sql<string>`json_extract(event_json, '$.actor.memberId')`;
