import { ENERGY_TYPE_LABELS, formatEnergySourceLabel } from './energy-sources';
import { SAFETY_LEVEL_STYLES } from './labels';
import type { EnergySource, SopContent } from './schema';

export type DictationMark = SopContent['unconfirmedDictations'][number];

export const DICTATED_FIELD_NAMES = ['title', 'purpose', 'scope', 'equipment'] as const;
export type DictatedFieldName = (typeof DICTATED_FIELD_NAMES)[number];
export const DICTATED_LIST_NAMES = ['ppeItems', 'safetyNotes', 'energySources', 'steps'] as const;
type DictatedListName = (typeof DICTATED_LIST_NAMES)[number];

export const PPE_NOT_REQUIRED_PATH = 'isPpeNotRequired';

const FIELD_LABELS: Record<DictatedFieldName, string> = {
  title: 'Title',
  purpose: 'Purpose',
  scope: 'Scope',
  equipment: 'Equipment',
};

export interface DictatedText {
  /** The field path for `setDictatedText`, or null for a choice that has no text to edit. */
  path: string | null;
  /** Empty for an item's only text. */
  label: string;
  text: string;
}

/** A field or list item that can be marked. Its `path` is a mark's `fieldPath`, such as `purpose` or `steps.<id>`. */
export interface DictatedItem {
  path: string;
  label: string;
  texts: DictatedText[];
}

export function getItemPath(listName: DictatedListName, id: string): string {
  return `${listName}.${id}`;
}

function createItem(path: string, label: string, textPath: string | null, text: string): DictatedItem {
  return { path, label, texts: [{ path: textPath, label: '', text }] };
}

function createEnergySourceItem(source: EnergySource): DictatedItem {
  const path = getItemPath('energySources', source.id);
  return {
    path,
    label: `${formatEnergySourceLabel(source)} · ${ENERGY_TYPE_LABELS[source.type]}`,
    texts: [
      { path: `${path}.magnitude`, label: 'Magnitude', text: source.magnitude },
      { path: `${path}.isolationPoint`, label: 'Isolation point', text: source.isolationPoint },
      { path: `${path}.method`, label: 'Method', text: source.method },
      { path: `${path}.verification`, label: 'Verification', text: source.verification },
    ],
  };
}

/** Returns every item that speech can fill, in reading order. */
export function listDictatableItems(content: SopContent): DictatedItem[] {
  return [
    ...DICTATED_FIELD_NAMES.map((name) => createItem(name, FIELD_LABELS[name], name, content[name])),
    ...(content.isPpeNotRequired ? [createItem(PPE_NOT_REQUIRED_PATH, 'PPE', null, 'No PPE required')] : []),
    ...content.ppeItems.map(({ id, name }) => {
      const path = getItemPath('ppeItems', id);
      return createItem(path, 'PPE', `${path}.name`, name);
    }),
    ...content.safetyNotes.map(({ id, level, text }) => {
      const path = getItemPath('safetyNotes', id);
      return createItem(path, `${SAFETY_LEVEL_STYLES[level].label} note`, `${path}.text`, text);
    }),
    ...content.energySources.map(createEnergySourceItem),
    ...content.steps.map(({ id, text }, index) => {
      const path = getItemPath('steps', id);
      return createItem(path, `Step ${index + 1}`, `${path}.text`, text);
    }),
  ];
}

/** Returns the items that await confirmation. A removed or emptied item has nothing to confirm. */
export function listDictatedItems(content: SopContent): DictatedItem[] {
  if (content.unconfirmedDictations.length === 0) return [];
  const markedPaths = new Set(content.unconfirmedDictations.map((mark) => mark.fieldPath));
  return listDictatableItems(content).filter(
    ({ path, texts }) => markedPaths.has(path) && texts.some(({ text }) => text.trim() !== ''),
  );
}

/** Returns the marks of `listDictatedItems`. */
export function listCurrentMarks(content: SopContent): DictationMark[] {
  const paths = new Set(listDictatedItems(content).map((item) => item.path));
  return content.unconfirmedDictations.filter((mark) => paths.has(mark.fieldPath));
}
