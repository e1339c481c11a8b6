import {
  getRemovedItemPrefix,
  getSeenTimestampMs,
  isEmptyValue,
  isJsonEqual,
  isRemovedUnseen,
  listItemPrefixes,
  type Field,
  type FieldMap,
} from './field-map';

export interface FieldConflict {
  path: string;
  losingField: Field;
  cause: 'concurrent_edit' | 'item_removed';
}

/** Dictation marks and their order hold no text of the author's, so they never count as a conflict. */
const DICTATION_MARK_PREFIX = 'unconfirmedDictation';

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** The value breaks a tie between two phones that were restored from one backup, and so share a `deviceId`. */
function compareFields(left: Field, right: Field): number {
  return (
    left.timestampMs - right.timestampMs ||
    compareText(left.deviceId, right.deviceId) ||
    (left.value === right.value ? 0 : compareText(JSON.stringify(left.value), JSON.stringify(right.value)))
  );
}

export function isSameWrite(left: Field | undefined, right: Field): boolean {
  return left !== undefined && compareFields(left, right) === 0;
}

/** Returns true when `field` is `other`, or was written by someone who had seen `other`. */
export function isFieldCovering(field: Field | undefined, other: Field): boolean {
  if (!field) return false;
  if (field.deviceId === other.deviceId && field.timestampMs === other.timestampMs)
    return isJsonEqual(field.value, other.value);
  return getSeenTimestampMs(field, other.deviceId) >= other.timestampMs;
}

/** Returns the fields of `incoming` that replace those of `fields`: the later value of a path wins. */
export function selectWinningFields(fields: FieldMap, incoming: FieldMap): FieldMap {
  return Object.fromEntries(
    Object.entries(incoming).filter(([path, field]) => {
      const stored = fields[path];
      return !stored || compareFields(field, stored) > 0;
    }),
  );
}

/** The result is the same in any order of merges, and merging a field again changes nothing. */
export function mergeDraftFields(fields: FieldMap, incoming: FieldMap): FieldMap {
  return { ...fields, ...selectWinningFields(fields, incoming) };
}

function listConcurrentEdits(fields: FieldMap, incoming: FieldMap): FieldConflict[] {
  return Object.entries(incoming).flatMap(([path, field]) => {
    const stored = fields[path];
    if (!stored || isJsonEqual(stored.value, field.value)) return [];
    const [winner, losingField] = compareFields(field, stored) > 0 ? [field, stored] : [stored, field];
    return isFieldCovering(winner, losingField) ? [] : [{ path, losingField, cause: 'concurrent_edit' }];
  });
}

function hasRemoval(fields: FieldMap): boolean {
  return Object.keys(fields).some((path) => getRemovedItemPrefix(path) !== null);
}

function listEditsToRemovedItems(fields: FieldMap, incoming: FieldMap): FieldConflict[] {
  if (!hasRemoval(fields) && !hasRemoval(incoming)) return [];
  const merged = mergeDraftFields(fields, incoming);
  const changedPrefixes = new Set(Object.keys(incoming).flatMap(listItemPrefixes));
  return Object.entries(merged)
    .filter(([path, field]) => getRemovedItemPrefix(path) === null && !isEmptyValue(field.value))
    .filter(([path, field]) =>
      listItemPrefixes(path).some(
        (prefix) => changedPrefixes.has(prefix) && isRemovedUnseen(merged, prefix, field),
      ),
    )
    .map(([path, losingField]) => ({ path, losingField, cause: 'item_removed' }));
}

/** Returns the values that merging `incoming` into `fields` hides, and that no writer chose to replace. */
export function listFieldConflicts(fields: FieldMap, incoming: FieldMap): FieldConflict[] {
  return [...listConcurrentEdits(fields, incoming), ...listEditsToRemovedItems(fields, incoming)].filter(
    ({ path }) => !path.startsWith(DICTATION_MARK_PREFIX),
  );
}
