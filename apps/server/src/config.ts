import { isAbsolute } from 'node:path';

import { z } from 'zod';

import { aiEnvironmentSchema, createAiConfig, type AiConfig } from './ai/config';

const MIN_SECRET_LENGTH = 32;
const BYTES_PER_GB = 1e9;

/** A comma-separated list. */
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim().toLowerCase()));

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], {
  error: 'expected an IP address, a CIDR range or "loopback"',
});

const environmentSchema = z.object({
  // PostgreSQL URLs may omit the host, which z.url() does not allow.
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email(),
  SIGNING_SECRET: z.string().min(MIN_SECRET_LENGTH),
  MEDIA_DIRECTORY: z.string().refine(isAbsolute, 'expected an absolute path'),
  TEAM_MEDIA_LIMIT_GB: z.coerce.number().positive().default(50),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  TRUST_PROXY: listSchema.pipe(z.array(proxySchema)).default([]),
  TEAM_CREATORS: listSchema
    .pipe(z.array(z.string().regex(/^[^@\s]*@[^@\s]+$/, 'expected name@domain or @domain')))
    .optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Environment = Record<string, string | undefined>;

export interface ServerConfig {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  signingSecret: string;
  mediaDirectory: string;
  maxTeamMediaByteCount: number;
  host: string;
  port: number;
  /** The addresses whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  /** Emails and `@domain` entries, or null when every user may create a team. */
  teamCreators: string[] | null;
  logLevel: string;
  ai: AiConfig;
}

/** Throws an error that names every invalid variable, and never a value. An empty variable counts as unset. */
export function parseConfig(environment: Environment): ServerConfig {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.and(aiEnvironmentSchema).safeParse(setVariables);
  if (error) {
    const lines = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `  ${name}: ${name in setVariables ? message : 'not set'}`;
    });
    throw new Error(['The environment is invalid:', ...lines].join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    signingSecret: data.SIGNING_SECRET,
    mediaDirectory: data.MEDIA_DIRECTORY,
    maxTeamMediaByteCount: data.TEAM_MEDIA_LIMIT_GB * BYTES_PER_GB,
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUST_PROXY,
    teamCreators: data.TEAM_CREATORS ?? null,
    logLevel: data.LOG_LEVEL,
    ai: createAiConfig(data),
  };
}
