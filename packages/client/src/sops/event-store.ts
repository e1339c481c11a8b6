import {
  isWorkflowEvent,
  listPhotos,
  parseContentJson,
  parseStoredEvent,
  photoSchema,
  serializeEvent,
  type SopEvent,
} from '@sop/domain';

import type { Client } from '../client';
import { writeInChunks } from '../database/write-in-chunks';
import { registerRemotePhotos } from '../media/photos';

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
  const losingPhotos = events
    .filter((event) => event.kind === 'conflictLogged')
    .filter(({ fieldPath }) => fieldPath.endsWith('.photo'))
    .flatMap(({ sopId, losingValue }) => {
      const { data: photo } = photoSchema.safeParse(losingValue);
      return photo ? [{ sopId, photos: [photo] }] : [];
    });
  await registerRemotePhotos(client, [
    ...submissions.map(({ event, content }) => ({ sopId: event.sopId, photos: listPhotos(content) })),
    ...losingPhotos,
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

export function deleteEvents({ database }: Client, eventIds: string[]): Promise<void> {
  return writeInChunks(eventIds, async (ids) => {
    await database.deleteFrom('events').where('id', 'in', ids).execute();
    await database.deleteFrom('submissionContents').where('submissionId', 'in', ids).execute();
    await database.deleteFrom('runRows').where('runId', 'in', ids).execute();
  });
}
