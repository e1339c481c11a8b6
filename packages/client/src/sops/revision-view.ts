import {
  diffContent,
  findContentReview,
  findRevision,
  getRevisionStatus,
  resolveCategory,
  type Category,
  type ContentChange,
  type Revision,
  type RevisionStatus,
  type SopContent,
  type SopState,
} from '@sop/domain';

import { runSnapshot, type Client } from '../client';
import { requireFound } from '../client-error';
import { assertPermission, getWorkspace, type Workspace } from '../workspace/workspace';
import { loadRevisionContent, loadSopState } from './stored-sop';

export interface RevisionSummary {
  revision: Revision;
  status: RevisionStatus;
  /** The submitter, or for a draft the member who started it. Empty until a solo member has given a name. */
  authorName: string;
  /** Empty for a draft. */
  changeSummary: string;
}

export interface RevisionView extends RevisionSummary {
  sopId: string;
  state: SopState;
  /** A submitted revision has the category name that was submitted. */
  content: SopContent;
  /** The category under its current name, or null if it has been removed. */
  category: Category | null;
  isFavourite: boolean;
}

function summarizeRevision(
  state: SopState,
  revision: Revision,
  { mode, member }: Workspace,
): RevisionSummary {
  const { actor } = revision.start;
  // A solo member may have started the revision before giving a name. A team's backup has other authors.
  const isOwn = mode === 'solo' && (actor.memberId === member.id || actor.name === '');
  const starterName = isOwn ? member.displayName : actor.name;
  const submission = findContentReview(revision)?.submission;
  return {
    revision,
    status: getRevisionStatus(state, revision),
    authorName: submission?.actor.name ?? starterName,
    changeSummary: submission?.changeSummary ?? '',
  };
}

/** Returns `revisionId`, or by default the approved revision, or the open one when none is approved. */
export function getRevisionView(client: Client, sopId: string, revisionId?: string): Promise<RevisionView> {
  return runSnapshot(client, async (snapshot) => {
    const state = await loadSopState(snapshot, sopId);
    const candidate = revisionId
      ? findRevision(state, revisionId)
      : (state.approvedRevision ?? state.openRevision);
    const revision = requireFound(
      candidate?.state === 'discarded' ? null : candidate,
      `revision ${revisionId ?? 'default'} of sopId ${sopId}`,
    );
    const workspace = await getWorkspace(snapshot);
    if (revision.state !== 'approved') assertPermission(workspace, 'readDrafts');
    const storedContent = await loadRevisionContent(snapshot, revision);
    const resolvedContent = resolveCategory(storedContent, workspace.categories);
    const favourite = await snapshot.database
      .selectFrom('favourites')
      .select('sopId')
      .where('sopId', '=', sopId)
      .executeTakeFirst();
    return {
      ...summarizeRevision(state, revision, workspace),
      sopId,
      state,
      content: findContentReview(revision) ? storedContent : resolvedContent,
      category: resolvedContent.category,
      isFavourite: favourite !== undefined,
    };
  });
}

export interface SopHistory {
  title: string;
  code: string;
  state: SopState;
  /** Newest first. Discarded revisions are included, and cannot be opened. */
  revisions: RevisionSummary[];
}

export function getSopHistory(client: Client, sopId: string): Promise<SopHistory> {
  return runSnapshot(client, async (snapshot) => {
    const { state, content } = await getRevisionView(snapshot, sopId);
    const workspace = await getWorkspace(snapshot);
    const revisions = state.revisions
      .map((revision) => summarizeRevision(state, revision, workspace))
      .reverse();
    return { title: content.title, code: content.code, state, revisions };
  });
}

export interface RevisionComparison {
  previous: RevisionView;
  current: RevisionView;
  changes: ContentChange[];
}

/** Compares `revisionId` with the approved revision that it follows. Revision 1 has none, and gives "not_found". */
export function compareWithPreviousRevision(
  client: Client,
  sopId: string,
  revisionId: string,
): Promise<RevisionComparison> {
  return runSnapshot(client, async (snapshot) => {
    const current = await getRevisionView(snapshot, sopId, revisionId);
    const previousId = requireFound(
      current.revision.previousRevisionId,
      `predecessor of revisionId ${revisionId}`,
    );
    const previous = await getRevisionView(snapshot, sopId, previousId);
    return { previous, current, changes: diffContent(previous.content, current.content) };
  });
}
