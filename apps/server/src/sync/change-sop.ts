// These change an SOP in memory. `saveWrite` stores each SOP whose row has the write's version.
import {
  deriveSopState,
  isVisibleToReader,
  isWorkflowEvent,
  parseContentJson,
  serializeEvent,
  type FieldMap,
  type SopEvent,
} from '@sop/domain';

import { createCodeKey } from './code-key';
import { createLoadedSop } from './load-sops';
import type { LoadedSop, WorkspaceWrite } from './workspace-write';

/** Gives `sopId` an SOP without fields or events. */
export function addEmptySop(write: WorkspaceWrite, sopId: string): LoadedSop {
  const row = {
    workspaceId: write.workspaceId,
    id: sopId,
    version: write.version,
    readerVersion: null,
    byteCount: 0,
    latestTimestampMs: 0,
    deletedAtMs: null,
    isPurged: false,
    editorIds: [],
  };
  const sop = createLoadedSop({ row, parts: [], events: [] });
  write.sops.set(sopId, sop);
  return sop;
}

/** Writes `fields` over those of the draft. */
export function setFields({ version }: WorkspaceWrite, sop: LoadedSop, fields: FieldMap): void {
  for (const [partVersion, part] of sop.draftParts) {
    const replacedPaths = Object.keys(part).filter((path) => Object.hasOwn(fields, path));
    for (const path of replacedPaths) delete part[path];
    if (replacedPaths.length > 0) sop.changedPartVersions.add(partVersion);
  }
  sop.draftParts.set(version, { ...sop.draftParts.get(version), ...fields });
  sop.changedPartVersions.add(version);
  sop.fields = { ...sop.fields, ...fields };
  sop.row.version = version;
}

/** Adds `event` after the SOP's others, whatever its device's clock said, and returns it as it will be stored. */
export function addEvent<Event extends SopEvent>(write: WorkspaceWrite, sop: LoadedSop, event: Event): Event {
  const { workspaceId, version, timeMs } = write;
  const { id, sopId, kind } = event;
  const timestampMs = Math.max(sop.row.latestTimestampMs + 1, event.timestampMs);
  const storedEvent = { ...event, timestampMs, receivedAtMs: timeMs };
  const { eventJson, contentJson } = serializeEvent(storedEvent);
  const codeKey = contentJson && createCodeKey(parseContentJson(contentJson).code);
  const row = {
    workspaceId,
    id,
    sopId,
    kind,
    isWorkflow: isWorkflowEvent(event),
    version,
    readerVersion: null,
    timestampMs,
    eventJson,
    contentJson,
    codeKey,
  };
  write.eventRows.set(id, row);
  write.newEventRows.push(row);

  sop.row.version = version;
  sop.row.latestTimestampMs = timestampMs;
  sop.row.byteCount += eventJson.length + (contentJson?.length ?? 0);
  sop.unpublishedEventIds.add(id);
  if (codeKey) sop.submissionCodeKeys.set(id, codeKey);
  if (isWorkflowEvent(storedEvent)) {
    sop.workflowEvents.push(storedEvent);
    sop.state = deriveSopState(sop.workflowEvents);
  }
  return storedEvent;
}

export function publishEvent(write: WorkspaceWrite, sop: LoadedSop, eventId: string): void {
  sop.unpublishedEventIds.delete(eventId);
  write.publishedEventIds.add(eventId);
  sop.row.readerVersion = write.version;
}

/** Gives readers those of `events` that the SOP's state lets them see and that they have not had. */
export function publishVisibleEvents(
  write: WorkspaceWrite,
  sop: LoadedSop,
  events: Pick<SopEvent, 'id' | 'kind'>[],
): void {
  for (const event of events)
    if (sop.unpublishedEventIds.has(event.id) && isVisibleToReader(sop.state, event))
      publishEvent(write, sop, event.id);
}
