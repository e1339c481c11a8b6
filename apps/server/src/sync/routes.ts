import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_PUSH_BYTE_COUNT,
  SYNC_ENDPOINTS,
  workspaceParamsSchema,
} from '@sop/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { requireSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/register-endpoint';
import { registerChangeListener } from './change-listener';
import { importWorkspace, requireAwaitingImport } from './import-workspace';
import { waitForPage } from './long-poll';
import { registerTrashPurge } from './purge';
import { createPushHandler } from './push';
import { readPage, serializePage } from './read-page';

function sendPage(reply: FastifyReply, page: Parameters<typeof serializePage>[0]): FastifyReply {
  return reply.type('application/json').send(serializePage(page));
}

export function registerSyncRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database } = context;
  const listener = registerChangeListener(app, context.config.databaseUrl);
  const pushChanges = createPushHandler(context);
  registerTrashPurge(app, context);

  registerEndpoint(
    app,
    SYNC_ENDPOINTS.push,
    async ({ userId, body }, reply) => {
      const results = await pushChanges(userId, body);
      return sendPage(reply, {
        ...(await readPage(database, body.workspaceId, userId, body.since)),
        results,
      });
    },
    { bodyLimit: MAX_PUSH_BYTE_COUNT },
  );

  registerEndpoint(
    app,
    SYNC_ENDPOINTS.pull,
    async ({ userId, sessionId, query: { workspaceId, since, wait = 0 } }, reply) => {
      const disconnection = new AbortController();
      reply.raw.once('close', () => !reply.sent && disconnection.abort());
      let readCount = 0;
      const page = await waitForPage({
        listener,
        workspaceId,
        waitMs: wait * 1000,
        signal: disconnection.signal,
        readPage() {
          readCount += 1;
          return readPage(database, workspaceId, userId, since);
        },
      });
      // The session may have been revoked during the wait. The first read does not follow one.
      if (readCount > 1) await requireSession(database, sessionId);
      return sendPage(reply, page);
    },
  );

  registerEndpoint(
    app,
    SYNC_ENDPOINTS.importWorkspace,
    async ({ userId, params, body }) => {
      await importWorkspace(context, userId, params.workspaceId, body);
      return {};
    },
    {
      bodyLimit: MAX_IMPORT_BYTE_COUNT,
      // Only the owner of a team that waits for its import may make the server read a body of this size.
      preParsing: async (request) =>
        void (await requireAwaitingImport(
          database,
          workspaceParamsSchema.safeParse(request.params).data?.workspaceId ?? '',
          request.userId,
        )),
    },
  );
}
