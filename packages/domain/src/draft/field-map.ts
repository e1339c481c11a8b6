import { z } from 'zod';

const fieldSchema = z.object({
  value: z.unknown(),
  timestampMs: z.number(),
  deviceId: z.string(),
  /** The latest timestamp per device in this field's history. */
  versionVector: z.record(z.string(), z.number()),
});

/** Maps a field path, such as `title` or `steps.<id>.text`, to its value and write history. */
export const fieldMapSchema = z.record(z.string(), fieldSchema);
export type FieldMap = z.infer<typeof fieldMapSchema>;

/** Maps a field path to its new JSON value. */
export type FieldChanges = Record<string, unknown>;

export interface FieldWriter {
  deviceId: string;
  timeMs: number;
}

/** The field that marks a list item as removed. Every item has it. */
export const REMOVED_FIELD_NAME = 'removed';

export function isJsonEqual(left: unknown, right: unknown): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

/** An absent field reads as its schema default, so an empty first value needs no storage. */
function isImplicitValue(path: string, value: unknown): boolean {
  if (path.endsWith(`.${REMOVED_FIELD_NAME}`)) return false;
  return value === '' || value === null || value === false || (Array.isArray(value) && value.length === 0);
}

/** Returns `fields` with `changes` written by `writer`. A value that is already stored keeps its history. */
export function applyFieldChanges(fields: FieldMap, changes: FieldChanges, writer: FieldWriter): FieldMap {
  const updatedFields = { ...fields };
  for (const [path, value] of Object.entries(changes)) {
    const previous = fields[path];
    if (previous ? isJsonEqual(previous.value, value) : isImplicitValue(path, value)) continue;
    // A write must sort after the value that it replaces, even when the clock has gone back.
    const timestampMs = Math.max(writer.timeMs, (previous?.timestampMs ?? 0) + 1);
    updatedFields[path] = {
      value,
      timestampMs,
      deviceId: writer.deviceId,
      versionVector: { ...previous?.versionVector, [writer.deviceId]: timestampMs },
    };
  }
  return updatedFields;
}
