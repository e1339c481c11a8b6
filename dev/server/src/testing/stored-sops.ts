import { randomBytes } from 'node:crypto';

import { getMediaUrlPath, isWorkflowEvent, serializeEvent, type SopEvent } from '@sop/domain';
import type { LightMyRequestResponse } from 'fastify';
import sharp from 'sharp';

import type { TestServer } from './test-server';
import type { TestMember } from './test-users';

/** The id of the SOP that the event builders of `@sop/fakes` refer to. */
export const TEST_SOP_ID = 'sop';

/** Stores the SOP TEST_SOP_ID and `events` directly, without the validation of a push. */
export async function insertSopEvents(
  { database }: TestServer,
  workspaceId: string,
  events: SopEvent[],
): Promise<void> {
  await database
    .insertInto('sops')
    .values({
      workspaceId,
      id: TEST_SOP_ID,
      version: 0,
      latestTimestampMs: 0,
      byteCount: 0,
      editorIds: [],
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  for (const event of events) {
    const { id, sopId, kind, timestampMs } = event;
    const row = { workspaceId, id, sopId, kind, timestampMs, version: 0, isWorkflow: isWorkflowEvent(event) };
    await database
      .insertInto('events')
      .values({ ...row, ...serializeEvent(event) })
      .execute();
  }
}

/** Returns a JPEG of noise, so that no two are the same. */
export function buildJpeg(width = 64, height = 48): Promise<Buffer> {
  const pixels = randomBytes(width * height * 3);
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
}

export function uploadMedia(
  { app }: TestServer,
  { workspaceId, headers }: TestMember,
  mediaId: string,
  body: Buffer,
): Promise<LightMyRequestResponse> {
  const url = getMediaUrlPath({ workspaceId, sopId: TEST_SOP_ID, mediaId });
  return app.inject({ method: 'PUT', url, body, headers: { ...headers, 'content-type': 'image/jpeg' } });
}
