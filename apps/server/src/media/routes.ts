import { open } from 'node:fs/promises';

import {
  apiErrorSchema,
  emptyResponseSchema,
  getMediaUrlPath,
  hasPermission,
  idSchema,
  isProblemMediaId,
  MAX_MEDIA_BYTE_COUNT,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '@sop/domain';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { registerPeriodicTask } from '../periodic-task';
import { requireMember } from '../teams/require-member';
import { findMedia, requireUploadAccess, storeMedia } from './media';
import { deletePurgedMedia, deleteUnclaimedProblemMedia } from './media-cleanup';
import { deleteStaleStagedFiles, getMediaFilePath, ignoreMissingFile, type MediaKey } from './media-files';

const MEDIA_ROUTE = getMediaUrlPath({ workspaceId: ':workspaceId', sopId: ':sopId', mediaId: ':mediaId' });
const mediaKeySchema = z.object({ workspaceId: idSchema, sopId: idSchema, mediaId: idSchema });

function registerUploadRoute(app: FastifyInstance, context: ServerContext): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.put<{ Params: MediaKey }>(
    MEDIA_ROUTE,
    {
      bodyLimit: MAX_MEDIA_BYTE_COUNT,
      schema: {
        summary:
          'Stores a photo, whose JPEG is the body. A stored photo never changes. Author or owner; any member for the photo of a reported problem.',
        params: mediaKeySchema,
        response: { 200: emptyResponseSchema, default: apiErrorSchema },
      },
      // Refuses a user without the permission before their body is held in memory.
      async onRequest({ params, userId }) {
        await requireUploadAccess(context.database, userId, params);
      },
    },
    async ({ params, userId, body }) => {
      if (!Buffer.isBuffer(body)) throw new ApiError('media_invalid', 'the request has no body');
      await storeMedia(context, userId, params, body);
      return {};
    },
  );
}

function registerDownloadRoute(app: FastifyInstance, { config, database }: ServerContext): void {
  app.get<{ Params: MediaKey }>(
    MEDIA_ROUTE,
    {
      compress: false,
      schema: {
        summary:
          'Returns a photo as a JPEG. A reader gets only the photos of approved revisions and reported problems.',
        params: mediaKeySchema,
      },
    },
    async ({ params, userId }, reply) => {
      const member = await requireMember(database, params.workspaceId, userId);
      const media = await findMedia(database, params);
      // A reader gets the same answer for a draft's photo as for one that does not exist.
      const isVisible =
        media && (media.isApproved || isProblemMediaId(media.id) || hasPermission(member, 'readDrafts'));
      const file =
        isVisible && (await ignoreMissingFile(open(getMediaFilePath(config.mediaDirectory, params))));
      if (!file) throw new ApiError('not_found', `SOP ${params.sopId} has no media ${params.mediaId}`);
      const { size } = await file.stat();
      return reply
        .type('image/jpeg')
        .headers({ 'content-length': size, 'x-content-type-options': 'nosniff' })
        .send(file.createReadStream());
    },
  );
}

export async function registerMediaRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  // A plugin scope keeps the binary body parser away from the JSON routes.
  await app.register(async (scope) => registerUploadRoute(scope, context));
  registerDownloadRoute(app, context);

  registerPeriodicTask(app, {
    name: 'clean up media',
    intervalMs: 60 * MS_PER_MINUTE,
    async run() {
      await deletePurgedMedia(context);
      await deleteUnclaimedProblemMedia(context);
      await deleteStaleStagedFiles(context.config.mediaDirectory, context.clock.getTimeMs() - MS_PER_DAY);
    },
  });
}
