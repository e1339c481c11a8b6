import { ANSWER_KEYS, idSchema, type FieldChanges, type FieldMap } from '@sop/domain';
import { z } from 'zod';

import { AUDIO_FORMATS } from './format';

const answerKeySchema = z.enum(ANSWER_KEYS);
const flagSchema = z.literal([0, 1]);

const captureSchema = z.object({
  /** Orders the captures of one SOP. */
  position: z.int(),
  answerKey: answerKeySchema.nullable(),
  stepId: idSchema.nullable(),
  state: z.enum(['recorded', 'done', 'failed']),
  audioFormat: z.enum(AUDIO_FORMATS).nullable(),
  audioSha256: z.string().nullable(),
  durationMs: z.number(),
  transcript: z.string(),
  commandText: z.string(),
  stepTextAtStart: z.string(),
  isSuperseded: flagSchema,
  isServerFallback: flagSchema,
});

/** A null value marks a row that was deleted. */
export const personalDataSchema = z.object({
  isFavourite: z.boolean().optional(),
  interview: z
    .object({
      answerKey: answerKeySchema,
      isFinished: flagSchema,
      batchId: idSchema,
      isRawTranscript: flagSchema,
    })
    .nullish(),
  answers: z
    .partialRecord(answerKeySchema, z.object({ typedText: z.string(), isDrafted: flagSchema }).nullable())
    .default({}),
  captures: z.record(idSchema, captureSchema.nullable()).default({}),
  offers: z
    .record(
      idSchema,
      z
        .object({
          answerKey: answerKeySchema.nullable(),
          fieldPath: z.string().nullable(),
          voiceCaptureId: idSchema.nullable(),
          text: z.string(),
          replacedText: z.string(),
        })
        .nullable(),
    )
    .default({}),
});

/** What belongs to an SOP and is not sent to a team. A backup holds it as fields, one per row, so that it merges like a draft. */
export type PersonalData = z.infer<typeof personalDataSchema>;

const COLLECTION_NAMES = ['answers', 'captures', 'offers'] as const;

/** Returns the data that `fields` hold, which may be only a part of an SOP's. */
export function parsePersonalData(fields: FieldMap): PersonalData {
  const collections = COLLECTION_NAMES.map((name) => {
    const rows = Object.entries(fields)
      .filter(([path]) => path.startsWith(`${name}.`))
      .map(([path, field]) => [path.slice(name.length + 1), field.value] as const);
    return [name, Object.fromEntries(rows)] as const;
  });
  return personalDataSchema.parse({
    isFavourite: fields.isFavourite?.value,
    interview: fields.interview?.value,
    ...Object.fromEntries(collections),
  });
}

/** Returns the writes that make `fields` hold exactly `data`. */
export function listPersonalChanges(fields: FieldMap, data: PersonalData): FieldChanges {
  return {
    ...Object.fromEntries(Object.keys(fields).map((path) => [path, null])),
    isFavourite: data.isFavourite ?? false,
    interview: data.interview ?? null,
    ...Object.fromEntries(
      COLLECTION_NAMES.flatMap((name) =>
        Object.entries(data[name]).map(([id, row]) => [`${name}.${id}`, row]),
      ),
    ),
  };
}

/** `fields` are the personal fields of the workspace. */
export function parseDisplayName(fields: FieldMap): string {
  return z.string().default('').parse(fields.displayName?.value);
}
