import { listPhotos, type PaperSize } from '@sop/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';

import { consumeRateLimits } from '../auth/rate-limits';
import type { ServerContext } from '../context';
import { reportError } from '../http/error-handler';
import { SHARE_HEADERS } from './page/frame';
import { NOTICES, renderNoticePage, type Notice } from './page/notice-page';
import { renderRevisionPage } from './page/revision-page';
import { getSharePath } from './share-links';
import { loadSharedPhoto, loadSharedRevision, ShareError } from './shared-revision';

const PAGE_ROUTE = getSharePath(':token');
const PAGE_PHOTO_EDGE_PX = 1280;
const HTML_TYPE = 'text/html; charset=utf-8';
const DOCX_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

const tokenParamsSchema = z.object({ token: z.string() });
const photoParamsSchema = tokenParamsSchema.extend({ mediaId: z.string() });
type TokenRoute = { Params: z.infer<typeof tokenParamsSchema> };
type PhotoRoute = { Params: z.infer<typeof photoParamsSchema> };

function createRouteOptions(summary: string, params: z.ZodType): RouteShorthandOptions {
  return { config: { isPublic: true }, schema: { summary, params, security: [] } };
}

function getNotice(error: unknown, request: FastifyRequest): Notice {
  if (error instanceof ShareError) return NOTICES[error.failure];
  return reportError(error, request).reason === 'rate_limited' ? NOTICES.rate_limited : NOTICES.unavailable;
}

function sendNotice(reply: FastifyReply, notice: Notice): FastifyReply {
  return reply.status(notice.statusCode).type(HTML_TYPE).send(renderNoticePage(notice));
}

/** Letter where the browser's first language is of North America, otherwise A4. */
function getPaperSize(acceptLanguage = ''): PaperSize {
  return /^[a-z]+-(US|CA|MX)\b/i.test(acceptLanguage) ? 'letter' : 'a4';
}

/** RFC 8187 also reserves these characters, which encodeURIComponent keeps. */
function formatAttachmentHeader(fileName: string): string {
  const encodeCharacter = (character: string): string => `%${character.charCodeAt(0).toString(16)}`;
  return `attachment; filename*=UTF-8''${encodeURIComponent(fileName).replace(/['()*]/g, encodeCharacter)}`;
}

/** Adds hooks and an error handler that answers in HTML, so `app` must be a plugin scope of its own. */
export function registerPublicShareRoutes(app: FastifyInstance, context: ServerContext): void {
  app.addHook('onRequest', async (_request, reply) => void reply.headers(SHARE_HEADERS));
  app.setErrorHandler((error, request, reply) => sendNotice(reply, getNotice(error, request)));

  app.get<TokenRoute>(
    PAGE_ROUTE,
    createRouteOptions('Returns the read-only HTML page of a shared revision.', tokenParamsSchema),
    async ({ params }, reply) => {
      const revision = await loadSharedRevision(context, params.token);
      return reply.type(HTML_TYPE).send(renderRevisionPage(revision));
    },
  );

  app.get<PhotoRoute>(
    `${PAGE_ROUTE}/photos/:mediaId.jpg`,
    createRouteOptions('Returns a photo of a shared revision as a JPEG.', photoParamsSchema),
    async ({ params }, reply) => {
      const revision = await loadSharedRevision(context, params.token);
      const photo = listPhotos(revision.document.content).find(({ mediaId }) => mediaId === params.mediaId);
      if (!photo) throw new ShareError('unknown');
      const jpeg = await loadSharedPhoto(context, revision, photo, PAGE_PHOTO_EDGE_PX);
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  app.get<TokenRoute>(
    `${PAGE_ROUTE}/document.docx`,
    createRouteOptions('Returns a shared revision as a DOCX file.', tokenParamsSchema),
    async ({ params, headers }, reply) => {
      const revision = await loadSharedRevision(context, params.token);
      await consumeRateLimits(context, [{ name: 'docxDownloadsPerLink', subject: revision.token }]);
      // Loaded at first use, so that an instance that only syncs does not hold these libraries in memory.
      const { createExportFileName, exportDocx } = await import('@sop/documents/export');
      const docx = await exportDocx(revision.document, {
        paperSize: getPaperSize(headers['accept-language']),
        loadPhoto: (photo, maxEdgePx) => loadSharedPhoto(context, revision, photo, maxEdgePx),
      });
      const fileName = createExportFileName(revision.document, 'docx');
      return reply.type(DOCX_TYPE).header('content-disposition', formatAttachmentHeader(fileName)).send(docx);
    },
  );

  app.get(`${PAGE_ROUTE}/*`, { config: { isPublic: true }, schema: { hide: true } }, (_request, reply) =>
    sendNotice(reply, NOTICES.unknown),
  );
}
