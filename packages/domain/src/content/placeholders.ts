import { formatEnergySourceLabel } from './energy-sources';
import type { SopContent } from './schema';

/**
 * A placeholder is a name between U+27E6 and U+27E7, such as "⟦equipment name⟧". No phone keyboard has
 * these brackets, so text in square, angle or curly brackets is never a placeholder.
 */
const PLACEHOLDER_PATTERN = /⟦([^⟦⟧\n]+)⟧/g;
const BRACKET_PATTERN = /[⟦⟧]/;

export interface PlaceholderSegment {
  /** For a placeholder, its name without the brackets. */
  text: string;
  isPlaceholder: boolean;
}

/** A text of an SOP that holds a placeholder, or one bracket of a partly deleted one. */
export interface PlaceholderField {
  group: 'details' | 'safety' | 'steps';
  /** A field name, an item's id, or `<item id>.<field name>`. */
  key: string;
  /** Text such as "Step 3". */
  label: string;
  text: string;
  stepId?: string;
}

export function hasPlaceholderBracket(text: string): boolean {
  return BRACKET_PATTERN.test(text);
}

export function splitAtPlaceholders(text: string): PlaceholderSegment[] {
  // `split` puts each captured name at an odd index.
  return text
    .split(PLACEHOLDER_PATTERN)
    .map((part, index) => ({ text: part, isPlaceholder: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}

/** Returns each distinct name in `texts`, in order of appearance. */
export function listPlaceholderNames(texts: string[]): string[] {
  const segments = texts.flatMap(splitAtPlaceholders).filter((segment) => segment.isPlaceholder);
  return [...new Set(segments.map((segment) => segment.text))];
}

export function replacePlaceholders(text: string, getValue: (name: string) => string | null): string {
  return text.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => getValue(name) ?? placeholder);
}

type FieldLocation = Omit<PlaceholderField, 'text'>;

/** Returns `item` itself when `values` change nothing, which lets views and caches skip it. */
function assignChanged<Item extends object>(item: Item, values: Partial<Item>): Item {
  const currentValues = new Map(Object.entries(item));
  const isChanged = Object.entries(values).some(([name, value]) => currentValues.get(name) !== value);
  return isChanged ? { ...item, ...values } : item;
}

/** Passes each text that can hold a placeholder to `replace`, in the order of the Builder's tabs. */
function mapTexts(
  content: SopContent,
  replace: (text: string, location: FieldLocation) => string,
): SopContent {
  const replaceDetail = (key: 'title' | 'equipment' | 'purpose' | 'scope', label: string): string =>
    replace(content[key], { group: 'details', key, label });
  return {
    ...content,
    title: replaceDetail('title', 'Title'),
    equipment: replaceDetail('equipment', 'Equipment'),
    purpose: replaceDetail('purpose', 'Purpose'),
    scope: replaceDetail('scope', 'Scope'),
    references: content.references.map((reference) =>
      assignChanged(reference, {
        title: replace(reference.title, { group: 'details', key: reference.id, label: 'Reference' }),
      }),
    ),
    safetyNotes: content.safetyNotes.map((note) =>
      assignChanged(note, {
        text: replace(note.text, { group: 'safety', key: note.id, label: 'Safety note' }),
      }),
    ),
    energySources: content.energySources.map((source) => {
      const label = `Energy source ${formatEnergySourceLabel(source)}`;
      const replaceField = (name: 'magnitude' | 'isolationPoint' | 'method' | 'verification'): string =>
        replace(source[name], { group: 'safety', key: `${source.id}.${name}`, label });
      return assignChanged(source, {
        magnitude: replaceField('magnitude'),
        isolationPoint: replaceField('isolationPoint'),
        method: replaceField('method'),
        verification: replaceField('verification'),
      });
    }),
    steps: content.steps.map((step, index) => {
      const location = { group: 'steps', key: step.id, label: `Step ${index + 1}`, stepId: step.id } as const;
      const sectionTitle = replace(step.sectionTitle, location);
      const text = replace(step.text, location);
      const checklist = step.checklist.map((item) =>
        assignChanged(item, { text: replace(item.text, { ...location, key: item.id }) }),
      );
      const isChecklistChanged = checklist.some((item, itemIndex) => item !== step.checklist[itemIndex]);
      return assignChanged(step, { sectionTitle, text, ...(isChecklistChanged && { checklist }) });
    }),
  };
}

export function listPlaceholderFields(content: SopContent): PlaceholderField[] {
  const fields: PlaceholderField[] = [];
  mapTexts(content, (text, location) => {
    if (hasPlaceholderBracket(text)) fields.push({ ...location, text });
    return text;
  });
  return fields;
}

/** Returns each distinct name that `content` leaves unfilled. */
export function listUnfilledNames(content: SopContent): string[] {
  return listPlaceholderNames(listPlaceholderFields(content).map((field) => field.text));
}

/** Leaves a first word such as "pH" or "p-3" unchanged. */
function capitalizePlainWord(text: string): string {
  return /^[a-z]+(\s|$)/.test(text) ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

/** Replaces every placeholder called `name` with `value`, which gets a capital where it starts a text. */
export function fillPlaceholder(content: SopContent, name: string, value: string): SopContent {
  return mapTexts(content, (text) => {
    const filledText = replacePlaceholders(text, (otherName) => (otherName === name ? value : null));
    return text.startsWith(`⟦${name}⟧`) ? capitalizePlainWord(filledText) : filledText;
  });
}
