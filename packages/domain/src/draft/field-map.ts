import { z } from 'zod';

const fieldSchema = z.object({
  value: z.unknown(),
  timestampMs: z.int().min(0),
  deviceId: z.string().max(64),
  /** The latest timestamp of each other device that the writer had seen. Absent when there is none. */
  versionVector: z.record(z.string().max(64), z.number()).optional(),
});
export type Field = z.infer<typeof fieldSchema>;

/** Maps a field path, such as `title` or `steps.<id>.text`, to its value and write history. */
export const fieldMapSchema = z.record(z.string(), fieldSchema);
export type FieldMap = z.infer<typeof fieldMapSchema>;

/** Maps a field path to its new JSON value. */
export type FieldChanges = Record<string, unknown>;

export interface FieldWriter {
  deviceId: string;
  timeMs: number;
  /** The paths whose stored value the writer has not seen. Writing one is a conflict, not a replacement. */
  unseenPaths?: ReadonlySet<string>;
}

/** The `deviceId` of the fields that the server writes. */
export const SERVER_DEVICE_ID = 'server';

/** The field that marks a list item as removed. Every item has it. */
export const REMOVED_FIELD_NAME = 'removed';

export function isJsonEqual(left: unknown, right: unknown): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

export function isEmptyValue(value: unknown): boolean {
  return value === '' || value === null || value === false || (Array.isArray(value) && value.length === 0);
}

/** Returns `steps.<id>.` for `steps.<id>.removed`, or null for any other path. */
export function getRemovedItemPrefix(path: string): string | null {
  return path.endsWith(`.${REMOVED_FIELD_NAME}`) ? path.slice(0, -REMOVED_FIELD_NAME.length) : null;
}

/** Returns the latest timestamp of `deviceId` in the history of `field`, or -1. */
export function getSeenTimestampMs(field: Field, deviceId: string): number {
  return field.deviceId === deviceId ? field.timestampMs : (field.versionVector?.[deviceId] ?? -1);
}

function createVersionVector(seenFields: Field[], writerId: string): Field['versionVector'] {
  const timestampsMs = new Map<string, number>();
  for (const field of seenFields) {
    for (const [deviceId, timestampMs] of Object.entries({
      ...field.versionVector,
      [field.deviceId]: field.timestampMs,
    })) {
      if (deviceId !== writerId)
        timestampsMs.set(deviceId, Math.max(timestampMs, timestampsMs.get(deviceId) ?? 0));
    }
  }
  return timestampsMs.size > 0 ? Object.fromEntries(timestampsMs) : undefined;
}

/** A removal follows every field of its item, so that an edit which it did not follow shows as a conflict. */
function listSeenFields(
  fields: FieldMap,
  path: string,
  value: unknown,
  { unseenPaths }: FieldWriter,
): Field[] {
  const itemPrefix = value === true ? getRemovedItemPrefix(path) : null;
  const paths =
    itemPrefix === null ? [path] : Object.keys(fields).filter((other) => other.startsWith(itemPrefix));
  return paths.filter((other) => !unseenPaths?.has(other)).flatMap((other) => fields[other] ?? []);
}

/** Returns the fields that writing `changes` over `fields` creates. A value that is already stored creates none. */
export function createChangedFields(fields: FieldMap, changes: FieldChanges, writer: FieldWriter): FieldMap {
  const { deviceId } = writer;
  // A device's timestamps in one document only increase, even when its clock goes back.
  const ownLatestMs = Object.values(fields).reduce(
    (latestMs, field) => Math.max(latestMs, getSeenTimestampMs(field, deviceId)),
    -1,
  );
  const writes = Object.entries(changes).filter(([path, value]) => {
    const previous = fields[path];
    // An absent field reads as its schema default, so an empty first value needs no storage.
    return previous
      ? !isJsonEqual(previous.value, value)
      : !isEmptyValue(value) || getRemovedItemPrefix(path) !== null;
  });
  // The writes share one timestamp, which follows that of every value that they replace.
  const timestampMs = writes.reduce(
    (latestMs, [path]) => Math.max(latestMs, (fields[path]?.timestampMs ?? -1) + 1),
    Math.max(writer.timeMs, ownLatestMs + 1),
  );

  return Object.fromEntries(
    writes.map(([path, value]) => {
      const versionVector = createVersionVector(listSeenFields(fields, path, value, writer), deviceId);
      return [path, { value, timestampMs, deviceId, ...(versionVector && { versionVector }) }];
    }),
  );
}

/** Returns `fields` with `changes` written by `writer`. */
export function applyFieldChanges(fields: FieldMap, changes: FieldChanges, writer: FieldWriter): FieldMap {
  return { ...fields, ...createChangedFields(fields, changes, writer) };
}
