import {
  getCalendarDate,
  listPeriodicReviews,
  workflowEventSchema,
  type MasterListEntry,
  type SopState,
  type Category,
} from '@sop/domain';
import type { Selectable } from 'kysely';

import { runSnapshot, type Client } from '../client';
import type { Tables } from '../database/tables';
import { getRowReviewStatus } from '../library/library-tasks';
import { loadSopStates, loadSubmissionContent } from '../sops/stored-sop';
import { getWorkspace } from '../workspace/workspace';

/** Stays below SQLite's limit on the parameters of a statement. */
const STATE_BATCH_SIZE = 500;

type Row = Selectable<Tables['libraryRows']>;

async function createEntry(
  client: Client,
  row: Row,
  state: SopState,
  categories: Category[],
): Promise<MasterListEntry> {
  const { approvedRevision, openRevision } = state;
  const approval = approvedRevision?.approval ?? null;
  // A Library row describes the open revision, and the master list the approved one.
  const content = approval && openRevision && (await loadSubmissionContent(client, approval.submissionId));
  const categoryId = content ? content.category?.id : row.categoryId;
  const { code, title, documentType } = content ?? row;
  return {
    code,
    title,
    documentType,
    categoryName: categories.find(({ id }) => id === categoryId)?.name ?? '',
    status: getStatus(row, state),
    revisionNumber: approvedRevision?.number ?? row.revisionNumber,
    approval,
    openRevisionNumber: (approvedRevision && openRevision?.number) ?? null,
    lastReview: listPeriodicReviews(state).at(-1) ?? null,
    reviewDueDate: row.reviewDueDate,
    reviewStatus: getRowReviewStatus(row, getCalendarDate(client.clock.getTime())),
    removal: state.deletion ?? state.archival,
  };
}

function getStatus(row: Row, { deletion, archival, approvedRevision }: SopState): MasterListEntry['status'] {
  if (deletion) return 'deleted';
  if (archival) return 'archived';
  if (!approvedRevision) return row.status;
  return approvedRevision.suspension ? 'suspended' : 'approved';
}

async function listPurgedEntries({ database }: Client): Promise<MasterListEntry[]> {
  const rows = await database
    .selectFrom('events')
    .select('eventJson')
    .where('kind', '=', 'sopPurged')
    .orderBy('timestampMs')
    .execute();
  const tombstones = rows
    .map(({ eventJson }) => workflowEventSchema.parse(JSON.parse(eventJson)))
    .filter((event) => event.kind === 'sopPurged');
  // Two solo devices can each purge the same SOP.
  return [...new Map(tombstones.map((event) => [event.sopId, event])).values()].map((event) => ({
    code: event.code,
    title: event.title,
    documentType: null,
    categoryName: '',
    status: 'purged',
    revisionNumber: null,
    approval: null,
    openRevisionNumber: null,
    lastReview: null,
    reviewDueDate: null,
    reviewStatus: null,
    removal: event,
  }));
}

/** Returns every SOP that the member may see, by code, then the purged ones. */
export function listMasterListEntries(client: Client): Promise<MasterListEntry[]> {
  return runSnapshot(client, async (snapshot) => {
    const { categories } = await getWorkspace(snapshot);
    const rows = await snapshot.database
      .selectFrom('libraryRows')
      .selectAll()
      .orderBy('codeSortKey')
      .orderBy('titleSortKey')
      .execute();
    const entries: MasterListEntry[] = [];
    for (let startIndex = 0; startIndex < rows.length; startIndex += STATE_BATCH_SIZE) {
      const batch = rows.slice(startIndex, startIndex + STATE_BATCH_SIZE);
      const getState = await loadSopStates(
        snapshot,
        batch.map(({ sopId }) => sopId),
      );
      for (const row of batch)
        entries.push(await createEntry(snapshot, row, getState(row.sopId), categories));
    }
    return [...entries, ...(await listPurgedEntries(snapshot))];
  });
}

export async function countPurgedSops(client: Client): Promise<number> {
  return (await listPurgedEntries(client)).length;
}
