import { z, type ZodType } from 'zod';

import { idSchema } from '../content/schema';
import {
  getRemovedItemPrefix,
  isJsonEqual,
  REMOVED_FIELD_NAME,
  type Field,
  type FieldChanges,
  type FieldMap,
} from './field-map';

/**
 * The lists whose items are stored field by field, each with the name of the field that holds its order.
 * Any other value, such as `tags` or a photo, is one field.
 */
const ORDER_FIELD_NAMES = new Map([
  ['steps', 'stepOrder'],
  ['checklist', 'checklistOrder'],
  ['ppeItems', 'ppeItemOrder'],
  ['safetyNotes', 'safetyNoteOrder'],
  ['energySources', 'energySourceOrder'],
  ['references', 'referenceOrder'],
  ['unconfirmedDictations', 'unconfirmedDictationOrder'],
  ['categories', 'categoryOrder'],
]);

const MAX_PATH_LENGTH = 200;

type Values = Record<string, unknown>;
type ListItem = Values & { id: string };

function isListItem(value: unknown): value is ListItem {
  return typeof value === 'object' && value !== null && 'id' in value;
}

function toListItems(value: unknown): ListItem[] {
  return Array.isArray(value) ? value.filter(isListItem) : [];
}

function collectItemChanges(
  listPath: string,
  before: ListItem[],
  after: ListItem[],
  changes: FieldChanges,
): void {
  const unmatchedItems = new Map(before.map((item) => [item.id, item]));
  for (const item of after) {
    const previousItem = unmatchedItems.get(item.id);
    unmatchedItems.delete(item.id);
    if (!previousItem) changes[`${listPath}.${item.id}.${REMOVED_FIELD_NAME}`] = false;
    if (previousItem !== item) collectChanges(`${listPath}.${item.id}.`, previousItem ?? {}, item, changes);
  }
  for (const [id, item] of unmatchedItems) {
    changes[`${listPath}.${id}.${REMOVED_FIELD_NAME}`] = true;
    // Nested items are removed too, so that an item that comes back has only those that it lists then.
    for (const name of Object.keys(item).filter((key) => ORDER_FIELD_NAMES.has(key))) {
      collectItemChanges(`${listPath}.${id}.${name}`, toListItems(item[name]), [], changes);
    }
  }
}

function collectChanges(prefix: string, before: Values, after: Values, changes: FieldChanges): void {
  for (const [name, value] of Object.entries(after)) {
    if (name === 'id' || value === before[name]) continue;
    const orderFieldName = ORDER_FIELD_NAMES.get(name);
    if (!orderFieldName) {
      if (!isJsonEqual(value, before[name])) changes[prefix + name] = value;
      continue;
    }
    const previousItems = toListItems(before[name]);
    const items = toListItems(value);
    collectItemChanges(prefix + name, previousItems, items, changes);
    const ids = items.map((item) => item.id);
    const previousIds = previousItems.map((item) => item.id);
    if (!isJsonEqual(ids, previousIds)) changes[prefix + orderFieldName] = ids;
  }
}

/** Returns the field writes that turn `before` into `after`. Pass `{}` as `before` for a new document. */
export function computeFieldChanges<Document extends Values>(
  before: Partial<Document>,
  after: Document,
): FieldChanges {
  const changes: FieldChanges = {};
  collectChanges('', before, after, changes);
  return changes;
}

interface FieldNode {
  values: Values;
  /** List name, then item id. Absent for most items, which have no list. */
  lists?: Map<string, Map<string, FieldNode>>;
}

/** Returns the item `itemId` of the list `name`, which is added to `node` if it is new. */
function getItemNode(node: FieldNode, name: string, itemId: string): FieldNode {
  node.lists ??= new Map();
  const items = node.lists.get(name) ?? new Map<string, FieldNode>();
  const item = items.get(itemId) ?? { values: { id: itemId } };
  node.lists.set(name, items.set(itemId, item));
  return item;
}

function insertField(node: FieldNode, path: string, value: unknown): void {
  const nameEnd = path.indexOf('.');
  const itemIdEnd = path.indexOf('.', nameEnd + 1);
  if (itemIdEnd < 0) {
    node.values[path] = value;
    return;
  }
  const item = getItemNode(node, path.slice(0, nameEnd), path.slice(nameEnd + 1, itemIdEnd));
  insertField(item, path.slice(itemIdEnd + 1), value);
}

function assembleNode({ values, lists }: FieldNode): Values {
  for (const [name, items] of lists ?? []) {
    const order = values[ORDER_FIELD_NAMES.get(name) ?? ''];
    const ids = new Set(Array.isArray(order) ? order.filter((id) => typeof id === 'string') : []);
    // Items that the order omits follow it, sorted by id, so that every device shows the same sequence.
    const omittedIds = [...items.keys()].filter((id) => !ids.has(id)).sort();
    values[name] = [...ids, ...omittedIds]
      .map((id) => items.get(id))
      .filter((item) => item !== undefined)
      .filter((item) => item.values[REMOVED_FIELD_NAME] !== true)
      .map(assembleNode);
  }
  return values;
}

/** Returns the nested document that `fields` describes, for a schema to parse. */
export function assembleFields(fields: FieldMap): unknown {
  const root = { values: {} };
  for (const [path, field] of Object.entries(fields)) insertField(root, path, field.value);
  return assembleNode(root);
}

function isValidPath(segments: string[]): boolean {
  const [name = '', itemId, ...itemSegments] = segments;
  if (itemId !== undefined)
    return ORDER_FIELD_NAMES.has(name) && idSchema.safeParse(itemId).success && isValidPath(itemSegments);
  return (
    /^[a-z][A-Za-z]{0,40}$/.test(name) &&
    name !== 'id' &&
    !ORDER_FIELD_NAMES.has(name) &&
    !(name in Object.prototype)
  );
}

/** Other devices copy a field's history into their own writes, so it must be valid there too. */
const fieldHistorySchema = z.object({
  deviceId: idSchema,
  versionVector: z.record(idSchema, z.int().min(0)).optional(),
});

function isValidField(path: string, field: Field): boolean {
  return (
    field.value !== undefined &&
    path.length <= MAX_PATH_LENGTH &&
    isValidPath(path.split('.')) &&
    fieldHistorySchema.safeParse(field).success
  );
}

/**
 * Returns true when each of `fields` is valid by itself, under a removed item too. Any merge of valid
 * fields can then be parsed by `schema`.
 */
export function areFieldsValid(fields: FieldMap, schema: ZodType): boolean {
  const entries = Object.entries(fields);
  if (!entries.every(([path, field]) => isValidField(path, field))) return false;
  const valueFields = Object.fromEntries(entries.filter(([path]) => getRemovedItemPrefix(path) === null));
  return schema.safeParse(assembleFields(valueFields)).success;
}
