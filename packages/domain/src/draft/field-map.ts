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

/** Reads fields that were validated before they were stored. A draft is read at each edit, so they are not validated again. */
export function parseStoredFields(fieldsJson: string): FieldMap {
  return JSON.parse(fieldsJson) as FieldMap;
}

/** Maps a field path to its new JSON value. */
export type FieldChanges = Record<string, unknown>;

export interface FieldWriter {
  deviceId: string;
  timeMs: number;
  /** The paths whose stored value the writer has not seen. Writing one is a conflict, not a replacement. */
  unseenPaths?: ReadonlySet<string>;
  /** The timestamp of the device's latest write to this document, which a merge may have replaced since. */
  latestWriteMs?: number;
}

/** The `deviceId` of the fields that the server writes. */
export const SERVER_DEVICE_ID = 'server';

/** The field that marks a list item as removed. A new item has it only if it has no other field. */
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

/** Returns `steps.<id>.` and `steps.<id>.checklist.<id>.` for a path under both. */
export function listItemPrefixes(path: string): string[] {
  const segments = path.split('.');
  const prefixes: string[] = [];
  for (let length = 2; length < segments.length; length += 2)
    prefixes.push(`${segments.slice(0, length).join('.')}.`);
  return prefixes;
}

/** Returns true when the item at `itemPrefix` was removed by someone who had not seen `field`. */
export function isRemovedUnseen(fields: FieldMap, itemPrefix: string, field: Field): boolean {
  const removal = fields[itemPrefix + REMOVED_FIELD_NAME];
  return removal?.value === true && getSeenTimestampMs(removal, field.deviceId) < field.timestampMs;
}

/** A value that arrived under a removed item has never been on the writer's screen. */
function isSeenByWriter(fields: FieldMap, path: string, field: Field, { unseenPaths }: FieldWriter): boolean {
  return (
    !unseenPaths?.has(path) &&
    !listItemPrefixes(path).some((prefix) => isRemovedUnseen(fields, prefix, field))
  );
}

/** A removal follows every field of its item that the writer saw, so that any other edit shows as a conflict. */
function addItemTimestamps(
  timestampsMs: Map<string, number>,
  fields: FieldMap,
  itemPrefix: string,
  writer: FieldWriter,
): void {
  const entries = Object.entries(fields).filter(([path]) => path.startsWith(itemPrefix));
  for (const [, { deviceId, timestampMs }] of entries)
    timestampsMs.set(deviceId, Math.max(timestampMs, timestampsMs.get(deviceId) ?? 0));
  // An entry covers all earlier writes of its device, so it stops short of the first unseen one.
  for (const [path, field] of entries) {
    if (!isSeenByWriter(fields, path, field, writer))
      timestampsMs.set(
        field.deviceId,
        Math.min(field.timestampMs - 1, timestampsMs.get(field.deviceId) ?? 0),
      );
  }
}

function createVersionVector(
  fields: FieldMap,
  path: string,
  value: unknown,
  writer: FieldWriter,
): Field['versionVector'] {
  const previous = fields[path];
  const timestampsMs = new Map(
    previous && isSeenByWriter(fields, path, previous, writer)
      ? Object.entries({ ...previous.versionVector, [previous.deviceId]: previous.timestampMs })
      : [],
  );
  const itemPrefix = value === true ? getRemovedItemPrefix(path) : null;
  if (itemPrefix !== null) addItemTimestamps(timestampsMs, fields, itemPrefix, writer);
  const entries = [...timestampsMs].filter(
    ([deviceId, timestampMs]) => deviceId !== writer.deviceId && timestampMs >= 0,
  );
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Leaves out the values that `fields` already gives: the stored ones, and the defaults of absent fields. */
function listWrites(fields: FieldMap, changes: FieldChanges): [path: string, value: unknown][] {
  const entries = Object.entries(changes);
  const writtenItemPrefixes = new Set(
    entries.filter(([, value]) => !isEmptyValue(value)).flatMap(([path]) => listItemPrefixes(path)),
  );
  return entries.filter(([path, value]) => {
    const previous = fields[path];
    if (previous) return !isJsonEqual(previous.value, value);
    if (!isEmptyValue(value)) return true;
    // An item exists through any of its fields, so only a blank one needs `removed: false`.
    const itemPrefix = getRemovedItemPrefix(path);
    return itemPrefix !== null && !writtenItemPrefixes.has(itemPrefix);
  });
}

/** Returns the fields that writing `changes` over `fields` creates. A value that is already stored creates none. */
export function createChangedFields(fields: FieldMap, changes: FieldChanges, writer: FieldWriter): FieldMap {
  const { deviceId } = writer;
  // A device's timestamps in one document only increase, even when its clock goes back.
  const ownLatestMs = Object.values(fields).reduce(
    (latestMs, field) => Math.max(latestMs, getSeenTimestampMs(field, deviceId)),
    writer.latestWriteMs ?? -1,
  );
  const writes = listWrites(fields, changes);
  // The writes share one timestamp, which follows that of every value that they replace.
  const timestampMs = writes.reduce(
    (latestMs, [path]) => Math.max(latestMs, (fields[path]?.timestampMs ?? -1) + 1),
    Math.max(writer.timeMs, ownLatestMs + 1),
  );

  return Object.fromEntries(
    writes.map(([path, value]) => {
      const versionVector = createVersionVector(fields, path, value, writer);
      return [path, { value, timestampMs, deviceId, ...(versionVector && { versionVector }) }];
    }),
  );
}

/** Returns `fields` with `changes` written by `writer`. */
export function applyFieldChanges(fields: FieldMap, changes: FieldChanges, writer: FieldWriter): FieldMap {
  return { ...fields, ...createChangedFields(fields, changes, writer) };
}
