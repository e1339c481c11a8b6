import { z } from 'zod';

import { ENERGY_TYPE_LABELS, formatEnergySourceLabel } from '../content/energy-sources';
import { DOCUMENT_TYPE_LABELS, SAFETY_LEVEL_STYLES } from '../content/labels';
import { categorySchema, photoSchema, type Photo, type SopContent } from '../content/schema';
import { isJsonEqual, type FieldMap } from '../draft/field-map';
import type { ConflictEvent } from '../workflow/events';

export interface ConflictDescription {
  /** Text such as "Step 4" or "Energy source E-1 · Magnitude". */
  subject: string;
  losingText: string;
  losingPhoto: Photo | null;
  /** What the draft has in its place now. Empty for a photo, and for an item that is removed. */
  currentText: string;
  /** True when the draft has the losing value again. */
  isRestored: boolean;
}

/** An item's main text needs no label beside the item's own. */
const FIELD_LABELS: Record<string, string> = {
  title: 'Title',
  code: 'Code',
  documentType: 'Document type',
  category: 'Category',
  tags: 'Tags',
  equipment: 'Equipment',
  purpose: 'Purpose',
  scope: 'Scope',
  isPpeNotRequired: 'No PPE required',
  text: '',
  name: '',
  removed: 'Removed',
  sectionTitle: 'Section title',
  photo: 'Photo',
  isCritical: 'Critical',
  level: 'Level',
  stepId: 'Applies to',
  type: 'Type',
  labelNumber: 'Number',
  magnitude: 'Magnitude',
  isolationPoint: 'Isolation point',
  method: 'Method',
  verification: 'Verification',
  url: 'Link',
  stepOrder: 'Order of the steps',
  checklistOrder: 'Order of the checks',
  ppeItemOrder: 'Order of the PPE',
  safetyNoteOrder: 'Order of the safety notes',
  energySourceOrder: 'Order of the energy sources',
  referenceOrder: 'Order of the references',
};

const ITEM_LABELS: Record<string, string> = {
  ppeItems: 'PPE',
  safetyNotes: 'Safety note',
  references: 'Reference',
  checklist: 'Check',
};

const ENUM_LABELS: Record<string, Record<string, string>> = {
  documentType: DOCUMENT_TYPE_LABELS,
  type: ENERGY_TYPE_LABELS,
  level: Object.fromEntries(Object.entries(SAFETY_LEVEL_STYLES).map(([level, { label }]) => [level, label])),
};

/** The fields that can name a list's item, in order of preference. */
const ITEM_TEXT_FIELD_NAMES = ['text', 'name', 'title', 'isolationPoint'];

function formatItem(content: SopContent, listName: string, itemId: unknown): string {
  if (listName === 'steps') {
    const index = content.steps.findIndex(({ id }) => id === itemId);
    return index === -1 ? 'A removed step' : `Step ${index + 1}`;
  }
  if (listName !== 'energySources') return ITEM_LABELS[listName] ?? 'Item';
  const source = content.energySources.find(({ id }) => id === itemId);
  return source ? `Energy source ${formatEnergySourceLabel(source)}` : 'A removed energy source';
}

function formatOrder(itemIds: string[], content: SopContent, fields: FieldMap): string {
  const paths = Object.keys(fields);
  const findText = (itemId: string): unknown =>
    content.steps.find(({ id }) => id === itemId)?.text ||
    ITEM_TEXT_FIELD_NAMES.map(
      (name) => fields[paths.find((path) => path.endsWith(`.${itemId}.${name}`)) ?? '']?.value,
    ).find(Boolean);
  return itemIds
    .map((itemId, index) => `${index + 1}. ${z.string().catch('No text').parse(findText(itemId))}`)
    .join('\n');
}

function formatValue(name: string, value: unknown, content: SopContent, fields: FieldMap): string {
  if (name === 'stepId') return value === null ? 'The whole procedure' : formatItem(content, 'steps', value);
  if (typeof value === 'string') return ENUM_LABELS[name]?.[value] ?? value;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return String(value);
  const texts = z.array(z.string()).safeParse(value).data;
  if (texts) return name.endsWith('Order') ? formatOrder(texts, content, fields) : texts.join(', ');
  return categorySchema.safeParse(value).data?.name ?? '';
}

/** Describes `event` in the words of the Builder. `content` gives the steps' numbers and texts, and `fields` is the draft as it is now. */
export function describeConflict(
  { fieldPath, losingValue }: ConflictEvent,
  content: SopContent,
  fields: FieldMap,
): ConflictDescription {
  const segments = fieldPath.split('.');
  const name = segments.at(-1) ?? '';
  const itemIndexes = [0, 2].filter((index) => index < segments.length - 1);
  const itemLabels = itemIndexes.map((index) =>
    formatItem(content, segments[index] ?? '', segments[index + 1]),
  );
  const isItemRemoved =
    name !== 'removed' &&
    itemIndexes.some((index) => fields[`${segments.slice(0, index + 2).join('.')}.removed`]?.value === true);
  // The stored order omits a step that another device added at the same time.
  const currentValue =
    fieldPath === 'stepOrder' ? content.steps.map(({ id }) => id) : fields[fieldPath]?.value;
  return {
    subject: [...itemLabels, FIELD_LABELS[name] ?? 'Detail'].filter(Boolean).join(' · '),
    losingText: formatValue(name, losingValue, content, fields),
    losingPhoto: photoSchema.safeParse(losingValue).data ?? null,
    currentText: isItemRemoved ? '' : formatValue(name, currentValue, content, fields),
    isRestored: !isItemRemoved && isJsonEqual(fields[fieldPath]?.value, losingValue),
  };
}
