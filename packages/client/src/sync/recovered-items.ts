import {
  assembleFields,
  mergeDraftFields,
  parseContentJson,
  sopContentSchema,
  workspaceSettingsSchema,
  type Change,
  type FieldMap,
  type SopContent,
  type SopEvent,
  type WorkspaceSettings,
} from '@sop/domain';

import { runTransaction, type Client } from '../client';
import type { RecoveryReason } from '../database/tables';
import { writeInChunks } from '../database/write-in-chunks';
import { deleteOrphanedMedia } from '../media/media-cleanup';
import { listMissingMediaIds, mapContentPhotos } from '../media/photos';
import { copyContentToNewSop } from '../sops/drafts';
import { parseChangeRow } from './outbox';

/** The changes of one SOP, or of the settings, that are not on the server for one reason. */
export interface RecoveredItem {
  changeIds: string[];
  sopId: string | null;
  title: string;
  reason: RecoveryReason;
  isOwn: boolean;
  recoveredAtMs: number;
  /** Oldest first. */
  events: SopEvent[];
  /** Only what was edited: a field that was not has its default, and a step that was not is absent. */
  editedContent: SopContent | null;
  /** The whole content of the last submission among `events`. */
  submittedContent: SopContent | null;
  editedSettings: WorkspaceSettings | null;
}

function mergeChangedFields(changes: Change[], kind: 'draft' | 'settings'): unknown {
  const fields = changes
    .flatMap((change): FieldMap[] => (change.kind === kind ? [change.fields] : []))
    .reduce(mergeDraftFields, {});
  return Object.keys(fields).length === 0 ? null : assembleFields(fields);
}

/** Returns the newest item first. */
export async function listRecoveredItems({ database }: Client): Promise<RecoveredItem[]> {
  const rows = await database.selectFrom('recoveredChanges').selectAll().orderBy('recoveredAtMs').execute();
  const getKey = (row: (typeof rows)[number]): string =>
    `${row.sopId} ${row.reason} ${row.isOwn} ${row.groupId}`;
  const lastRows = [...new Map(rows.map((row) => [getKey(row), row])).values()];

  const items = lastRows.map((lastRow) => {
    const groupRows = rows.filter((row) => getKey(row) === getKey(lastRow));
    const changes = groupRows.map(parseChangeRow);
    const events = changes.flatMap((change) => (change.kind === 'event' ? [change.event] : []));
    const submission = events.filter((event) => event.kind === 'reviewSubmitted').at(-1);
    return {
      changeIds: changes.map(({ id }) => id),
      sopId: lastRow.sopId,
      title:
        groupRows
          .map((row) => row.title)
          .filter(Boolean)
          .at(-1) ?? '',
      reason: lastRow.reason,
      isOwn: Boolean(lastRow.isOwn),
      recoveredAtMs: lastRow.recoveredAtMs,
      events,
      editedContent: sopContentSchema.nullable().parse(mergeChangedFields(changes, 'draft')),
      submittedContent: submission ? parseContentJson(submission.contentJson) : null,
      editedSettings: workspaceSettingsSchema.nullable().parse(mergeChangedFields(changes, 'settings')),
    };
  });
  return items.sort((left, right) => right.recoveredAtMs - left.recoveredAtMs);
}

/** Creates a draft in `target` from `content`, an item's edited or submitted content, with the photos that `source` holds. */
export async function saveRecoveredContent(
  source: Client,
  target: Client,
  item: RecoveredItem,
  content: SopContent,
): Promise<string> {
  const missingIds = await listMissingMediaIds(source, content);
  const availableContent = mapContentPhotos(content, (photo) =>
    missingIds.includes(photo.mediaId) ? null : photo,
  );
  return copyContentToNewSop(source, target, {
    ...availableContent,
    title: content.title || item.title,
    category: null,
  });
}

export async function dismissRecoveredItem(client: Client, item: RecoveredItem): Promise<void> {
  await runTransaction(client, ({ database }) =>
    writeInChunks(item.changeIds, (ids) =>
      database.deleteFrom('recoveredChanges').where('id', 'in', ids).execute(),
    ),
  );
  await deleteOrphanedMedia(client);
}
