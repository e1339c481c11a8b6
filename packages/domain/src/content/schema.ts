import { z } from 'zod';

import { DEFAULT_REVIEW_INTERVAL_MONTHS } from './limits';

/**
 * Ids appear in field paths and file names, so they contain no dot and no slash. They are object keys
 * too, so none is a name that every object has, such as `__proto__` or `toString`.
 */
export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine((id) => !(id in Object.prototype));

export const DOCUMENT_TYPES = [
  'lockout_tagout',
  'maintenance',
  'inspection',
  'startup_shutdown',
  'safety',
  'other',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** The ANSI Z535 signal words, most severe first. */
export const SAFETY_LEVELS = ['danger', 'warning', 'caution', 'notice'] as const;
export type SafetyLevel = (typeof SAFETY_LEVELS)[number];

export const ENERGY_TYPES = [
  'electrical',
  'pneumatic',
  'hydraulic',
  'water',
  'steam',
  'gas',
  'chemical',
  'thermal',
  'mechanical',
  'gravity',
  'other',
] as const;
export type EnergyType = (typeof ENERGY_TYPES)[number];

/** Coordinates are fractions of the photo's width and height. */
const pointSchema = z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) });

const annotationSchema = z.discriminatedUnion('shape', [
  z.object({ id: idSchema, shape: z.enum(['arrow', 'circle', 'box']), start: pointSchema, end: pointSchema }),
  z.object({ id: idSchema, shape: z.literal('label'), start: pointSchema, text: z.string() }),
]);

export const photoSchema = z.object({
  mediaId: idSchema,
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  width: z.int().positive(),
  height: z.int().positive(),
  annotations: z.array(annotationSchema),
});
export type Photo = z.infer<typeof photoSchema>;

const readingSchema = z.object({
  unit: z.string(),
  minimum: z.number().nullable(),
  maximum: z.number().nullable(),
});
export type ReadingLimits = z.infer<typeof readingSchema>;

const checklistItemSchema = z.object({
  id: idSchema,
  text: z.string().default(''),
  reading: readingSchema.nullable().default(null),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

const stepSchema = z.object({
  id: idSchema,
  /** When not empty, a section starts at this step. */
  sectionTitle: z.string().default(''),
  text: z.string().default(''),
  photo: photoSchema.nullable().default(null),
  isCritical: z.boolean().default(false),
  checklist: z.array(checklistItemSchema).default([]),
});
export type Step = z.infer<typeof stepSchema>;

const ppeItemSchema = z.object({ id: idSchema, name: z.string().default('') });
export type PpeItem = z.infer<typeof ppeItemSchema>;

const safetyNoteSchema = z.object({
  id: idSchema,
  level: z.enum(SAFETY_LEVELS).default('warning'),
  text: z.string().default(''),
  /** Null when the note applies to the whole SOP. */
  stepId: idSchema.nullable().default(null),
});
export type SafetyNote = z.infer<typeof safetyNoteSchema>;

const energySourceSchema = z.object({
  id: idSchema,
  type: z.enum(ENERGY_TYPES).default('other'),
  /** The 2 of "E-2". It is stored because steps and tags on the machine refer to it. */
  labelNumber: z.int().positive().default(1),
  magnitude: z.string().default(''),
  isolationPoint: z.string().default(''),
  method: z.string().default(''),
  verification: z.string().default(''),
  photo: photoSchema.nullable().default(null),
});
export type EnergySource = z.infer<typeof energySourceSchema>;

const referenceSchema = z.object({
  id: idSchema,
  kind: z.enum(['photo', 'link', 'document']).default('document'),
  /** The photo's caption, the link's label or the document's title. */
  title: z.string().default(''),
  url: z.string().default(''),
  photo: photoSchema.nullable().default(null),
});
export type Reference = z.infer<typeof referenceSchema>;

/** The id survives a rename; the name is the one that the category had when the content was read. */
export const categorySchema = z.object({ id: idSchema, name: z.string().default('') });
export type Category = z.infer<typeof categorySchema>;

/** Marks a field whose text came from speech and that the author has not confirmed. */
const unconfirmedDictationSchema = z.object({
  id: idSchema,
  fieldPath: z.string().default(''),
  voiceCaptureId: idSchema.nullable().default(null),
});

/**
 * The shape of an SOP's content. It has no length rules, because a draft must be storable in any
 * unfinished state; `validateSubmission` holds those. Every field has a default, so that any subset of
 * a draft's fields is readable too.
 */
export const sopContentSchema = z.object({
  title: z.string().default(''),
  code: z.string().default(''),
  documentType: z.enum(DOCUMENT_TYPES).default('other'),
  category: categorySchema.nullable().default(null),
  tags: z.array(z.string()).default([]),
  equipment: z.string().default(''),
  purpose: z.string().default(''),
  scope: z.string().default(''),
  reviewIntervalMonths: z.int().positive().default(DEFAULT_REVIEW_INTERVAL_MONTHS),
  isPpeNotRequired: z.boolean().default(false),
  ppeItems: z.array(ppeItemSchema).default([]),
  safetyNotes: z.array(safetyNoteSchema).default([]),
  energySources: z.array(energySourceSchema).default([]),
  references: z.array(referenceSchema).default([]),
  steps: z.array(stepSchema).default([]),
  /** The revision label of the document that this SOP was imported from. */
  importedRevisionLabel: z.string().default(''),
  /** Imported text that belongs to no field. */
  unassignedText: z.string().default(''),
  unconfirmedDictations: z.array(unconfirmedDictationSchema).default([]),
});
export type SopContent = z.infer<typeof sopContentSchema>;

type ItemInput<Item, RequiredKey extends keyof Item> = Pick<Item, RequiredKey> & Partial<Item>;

export function createSopContent(values: Partial<SopContent> = {}): SopContent {
  return sopContentSchema.parse(values);
}

export function createStep(values: ItemInput<Step, 'id'>): Step {
  return stepSchema.parse(values);
}

export function createChecklistItem(values: ItemInput<ChecklistItem, 'id'>): ChecklistItem {
  return checklistItemSchema.parse(values);
}

export function createSafetyNote(values: ItemInput<SafetyNote, 'id' | 'level'>): SafetyNote {
  return safetyNoteSchema.parse(values);
}

export function createEnergySource(
  values: ItemInput<EnergySource, 'id' | 'type' | 'labelNumber'>,
): EnergySource {
  return energySourceSchema.parse(values);
}

export function createReference(values: ItemInput<Reference, 'id' | 'kind'>): Reference {
  return referenceSchema.parse(values);
}
