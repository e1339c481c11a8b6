import {
  AI_ENDPOINTS,
  ANSWER_KEYS,
  AUDIO_CONTENT_TYPES,
  hasPermission,
  MAX_ANSWER_LENGTH,
  MAX_AUDIO_BYTE_COUNT,
} from '@sop/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { registerEndpoint } from '../http/register-endpoint';
import { requireMember } from '../teams/require-member';
import { createConcurrencyLimiter } from './concurrency-limiter';
import { createVerifiedDraft } from './drafting';
import { requireTranscriber, transcribeRecording } from './transcription';

/** UTF-8 takes at most 3 bytes for a UTF-16 code unit. The fourth leaves room for JSON's syntax. */
const MAX_DRAFT_BODY_BYTE_COUNT = ANSWER_KEYS.length * MAX_ANSWER_LENGTH * 4;

/** Runs `task` with a signal that aborts when the client disconnects. That is not logged as a server error. */
async function runUntilDisconnect<Result>(
  reply: FastifyReply,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const disconnection = new AbortController();
  if (reply.raw.destroyed) disconnection.abort();
  reply.raw.once('close', () => disconnection.abort());
  try {
    return await task(disconnection.signal);
  } catch (error) {
    throw disconnection.signal.aborted ? new ApiError('request_invalid', 'the client disconnected') : error;
  }
}

async function isAuthorInAnyWorkspace(database: Database, userId: string): Promise<boolean> {
  const members = await database
    .selectFrom('members')
    .select('roles')
    .where('userId', '=', userId)
    .where('removedAtMs', 'is', null)
    .execute();
  return members.some((member) => hasPermission(member, 'editDrafts'));
}

function registerTranscribeRoute(app: FastifyInstance, context: ServerContext): void {
  const limiter = createConcurrencyLimiter(context.config.ai.concurrency);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    Object.values(AUDIO_CONTENT_TYPES),
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  registerEndpoint(
    app,
    AI_ENDPOINTS.transcribe,
    async ({ userId, query: { workspaceId }, body: file }, reply) => {
      if (!Buffer.isBuffer(file) || file.length === 0) {
        throw new ApiError('audio_invalid', 'the request has no body');
      }
      const text = await limiter.runTask(userId, () =>
        runUntilDisconnect(reply, (signal) => transcribeRecording(context, { workspaceId, file, signal })),
      );
      return { text };
    },
    {
      bodyLimit: MAX_AUDIO_BYTE_COUNT,
      // Refuses before the body is held in memory. An upload is not counted as a task, since it can stall.
      async preParsing({ userId, query }) {
        const workspaceId = AI_ENDPOINTS.transcribe.querystring.safeParse(query).data?.workspaceId;
        if (!workspaceId) throw new ApiError('request_invalid', 'querystring.workspaceId is not an id');
        await requireMember(context.database, workspaceId, userId, 'editDrafts');
        requireTranscriber(context.ai);
        limiter.requireCapacity(userId);
      },
    },
  );
}

function registerDraftRoute(app: FastifyInstance, { ai, config, database }: ServerContext): void {
  const limiter = createConcurrencyLimiter(config.ai.concurrency);

  registerEndpoint(
    app,
    AI_ENDPOINTS.draft,
    async ({ userId, log, body: { workspaceId, answers } }, reply) => {
      await requireMember(database, workspaceId, userId, 'editDrafts');
      return limiter.runTask(userId, () =>
        runUntilDisconnect(reply, (signal) => createVerifiedDraft(ai.drafter, { answers, signal, log })),
      );
    },
    {
      bodyLimit: MAX_DRAFT_BODY_BYTE_COUNT,
      // The workspace is named in the body, so only the handler can check the membership of that one.
      async preParsing({ userId }) {
        if (!(await isAuthorInAnyWorkspace(database, userId))) {
          throw new ApiError('role_missing', `user ${userId} has the permission editDrafts in no workspace`);
        }
        limiter.requireCapacity(userId);
      },
    },
  );
}

export async function registerAiRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  if (context.ai.transcriber) await context.ai.audioDecoder.verifyInstallation();
  // A plugin scope keeps the audio body parser away from the JSON routes.
  await app.register(async (scope) => registerTranscribeRoute(scope, context));
  registerDraftRoute(app, context);
}
