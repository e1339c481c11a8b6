import { z } from 'zod';

import { ENERGY_TYPES, SAFETY_LEVELS, type DocumentType, type SafetyLevel } from './schema';

/** What drafting returns: text without ids, to be added to a draft. */
export const generatedContentSchema = z.object({
  title: z.string(),
  ppe: z.array(z.string()),
  steps: z.array(z.object({ text: z.string(), critical: z.boolean(), sectionTitle: z.string().optional() })),
  purpose: z.string().optional(),
  scope: z.string().optional(),
  equipment: z.string().optional(),
  /** True only when the speaker said that no PPE is needed. */
  isPpeNotRequired: z.boolean().optional(),
  safetyNotes: z.array(z.object({ level: z.enum(SAFETY_LEVELS), text: z.string() })).optional(),
  energySources: z
    .array(
      z.object({
        type: z.enum(ENERGY_TYPES),
        magnitude: z.string(),
        isolationPoint: z.string(),
        method: z.string(),
        verification: z.string(),
      }),
    )
    .optional(),
});
export type GeneratedContent = z.infer<typeof generatedContentSchema>;

export interface ImportedStep {
  /** Each sub-step is a further line, with its marker. */
  text: string;
  critical: boolean;
  sectionTitle?: string;
  /** The step's check box items. */
  checklist?: string[];
}

export interface ImportedSafetyNote {
  level: SafetyLevel;
  text: string;
  /** An index of `steps`. It is absent when the note applies to the whole SOP. */
  stepIndex?: number;
}

export type ImportedEnergySource = NonNullable<GeneratedContent['energySources']>[number] & {
  labelNumber?: number;
};

/** An image with neither index becomes a reference. At most one image has a given index. */
export interface ImportedImage {
  /** The file as the document holds it, at any size. */
  bytes: Uint8Array;
  /** The file's lowercase extension, such as "jpeg", "png" or "emf". */
  extension: string;
  caption: string;
  stepIndex?: number;
  energySourceIndex?: number;
}

/** What an import returns. An empty string or list means that the document has no such part. */
export interface ImportedContent extends GeneratedContent {
  documentNumber: string;
  /** The revision without its label: "C" for "Rev. C". */
  revisionLabel: string;
  documentType: DocumentType;
  purpose: string;
  scope: string;
  equipment: string;
  isPpeNotRequired: boolean;
  safetyNotes: ImportedSafetyNote[];
  energySources: ImportedEnergySource[];
  steps: ImportedStep[];
  references: { title: string; url: string }[];
  images: ImportedImage[];
  /** The text that belongs to no other field, in document order. */
  unassignedText: string;
}

/** The interview's questions, in the order in which they are asked. */
export const ANSWER_KEYS = [
  'purpose',
  'scope',
  'equipment',
  'hazards',
  'ppe',
  'energySources',
  'steps',
  'verification',
  'restoration',
] as const;
export type AnswerKey = (typeof ANSWER_KEYS)[number];

export const MAX_ANSWER_LENGTH = 50_000;

export const answersSchema = z.partialRecord(z.enum(ANSWER_KEYS), z.string().max(MAX_ANSWER_LENGTH));
export type Answers = z.infer<typeof answersSchema>;
