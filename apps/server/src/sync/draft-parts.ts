import { parseStoredFields, type FieldMap } from '@sop/domain';

/** A part is stored without its braces, so that PostgreSQL can join several into one object. */
export function serializeDraftPart(fields: FieldMap): string {
  return JSON.stringify(fields).slice(1, -1);
}

export function parseDraftPart(entriesJson: string): FieldMap {
  return parseStoredFields(`{${entriesJson}}`);
}
