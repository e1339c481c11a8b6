import {
  isWorkflowEvent,
  listEventPhotos,
  listPhotos,
  parseContentJson,
  parseStoredEvent,
  serializeEvent,
  type SopEvent,
} from '@sop/domain';

import type { Client } from '../client';
import { writeInChunks } from '../database/write-in-chunks';
import { registerRemotePhotos } from '../media/transfer-queue';
import { deleteRunProjection } from '../runs/run-projection';

/** Stores `events`, replacing any with the same id: the server's copy replaces the one that this device created. */
export async function storeEvents(
  client: Client,
  events: SopEvent[],
  { isUnsynced }: { isUnsynced: boolean },
): Promise<void> {
  const { database } = client;
  const eventRows = events.map((event) => ({
    id: event.id,
    sopId: event.sopId,
    kind: event.kind,
    timestampMs: event.timestampMs,
    isWorkflow: Number(isWorkflowEvent(event)),
    isUnsynced: Number(isUnsynced),
    eventJson: serializeEvent(event).eventJson,
  }));
  await writeInChunks(eventRows, (chunk) => database.replaceInto('events').values(chunk).execute());

  const submissions = events
    .filter((event) => event.kind === 'reviewSubmitted')
    .map((event) => ({ event, content: parseContentJson(event.contentJson) }));
  const contentRows = submissions.map(({ event, content }) => ({
    submissionId: event.id,
    sopId: event.sopId,
    title: content.title,
    code: content.code,
    contentJson: event.contentJson,
  }));
  await writeInChunks(contentRows, (chunk) =>
    database.replaceInto('submissionContents').values(chunk).execute(),
  );
  const recordPhotos = events
    .filter((event) => !isWorkflowEvent(event))
    .map((event) => ({ sopId: event.sopId, photos: listEventPhotos(event) }))
    .filter(({ photos }) => photos.length > 0);
  await registerRemotePhotos(client, [
    ...submissions.map(({ event, content }) => ({ sopId: event.sopId, photos: listPhotos(content) })),
    ...recordPhotos,
  ]);
}

/** Returns the complete events of `sopId`, in their order. */
export async function loadEvents({ database }: Client, sopId: string): Promise<SopEvent[]> {
  const rows = await database
    .selectFrom('events')
    .leftJoin('submissionContents', 'submissionId', 'events.id')
    .select(['eventJson', 'contentJson'])
    .where('events.sopId', '=', sopId)
    .orderBy('isUnsynced')
    .orderBy('timestampMs')
    .orderBy('events.id')
    .execute();
  return rows.map(parseStoredEvent);
}

export function deleteEvents(client: Client, eventIds: string[]): Promise<void> {
  const { database } = client;
  return writeInChunks(eventIds, async (ids) => {
    await database.deleteFrom('events').where('id', 'in', ids).execute();
    await database.deleteFrom('submissionContents').where('submissionId', 'in', ids).execute();
    await deleteRunProjection(client, ids);
  });
}
