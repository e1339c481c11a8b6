import { z } from 'zod';

import { ENERGY_TYPES, SAFETY_LEVELS } from './schema';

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
