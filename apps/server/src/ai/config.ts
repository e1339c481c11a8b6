import { z } from 'zod';

/** fetch refuses a URL with credentials, and quotes them in its error. */
const serviceUrlSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
  .regex(/^(?![a-z]+:\/\/[^/]*@)/i, 'expected a URL without a user name or password');

export const aiEnvironmentSchema = z
  .object({
    WHISPER_URL: serviceUrlSchema.optional(),
    LANGUAGE_MODEL_URL: serviceUrlSchema.optional(),
    LANGUAGE_MODEL_NAME: z.string().optional(),
    LANGUAGE_MODEL_API_KEY: z
      .string()
      .regex(/^[!-~]+$/, 'expected printable ASCII')
      .optional(),
    AI_CONCURRENCY: z.coerce.number().int().min(1).default(4),
  })
  .refine((variables) => !variables.LANGUAGE_MODEL_URL || variables.LANGUAGE_MODEL_NAME, {
    path: ['LANGUAGE_MODEL_NAME'],
  });

export interface LanguageModelConfig {
  baseUrl: string;
  name: string;
  apiKey: string | null;
}

export interface AiConfig {
  whisperUrl: string | null;
  languageModel: LanguageModelConfig | null;
  /** The transcriptions that one instance runs at a time. It runs as many drafts besides. */
  concurrency: number;
}

export function createAiConfig(variables: z.infer<typeof aiEnvironmentSchema>): AiConfig {
  const {
    LANGUAGE_MODEL_URL: baseUrl,
    LANGUAGE_MODEL_NAME: name,
    LANGUAGE_MODEL_API_KEY: apiKey,
  } = variables;
  return {
    whisperUrl: variables.WHISPER_URL ?? null,
    languageModel: baseUrl && name ? { baseUrl, name, apiKey: apiKey ?? null } : null,
    concurrency: variables.AI_CONCURRENCY,
  };
}
