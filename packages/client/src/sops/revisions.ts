import { diffContent, normalizeContent, resolveCategory, type ContentChange } from '@sop/domain';

import { runSnapshot, runTransaction, type Client } from '../client';
import { requireFound } from '../client-error';
import { getWorkspace } from '../workspace/workspace';
import { appendEvent } from './append-event';
import { findCodeHolder } from './codes';
import { getDraftContent, updateDraft } from './drafts';
import { loadRevisionContent, loadSopState } from './stored-sop';

/**
 * Returns how the draft differs from the revision in review, or else from the approved one. These are the
 * edits of a discarded draft, or edits that reached the draft after it was submitted.
 */
export function listDraftChanges(client: Client, sopId: string): Promise<ContentChange[]> {
  return runSnapshot(client, async (snapshot) => {
    const { approvedRevision, openRevision } = await loadSopState(snapshot, sopId);
    const baseline = openRevision?.state === 'in_review' ? openRevision : approvedRevision;
    if (!baseline) return [];
    const { categories } = await getWorkspace(snapshot);
    const baselineContent = resolveCategory(await loadRevisionContent(snapshot, baseline), categories);
    return diffContent(baselineContent, normalizeContent(await getDraftContent(snapshot, sopId)));
  });
}

/** Starts revision n + 1 from the approved content, or with the differences that `listDraftChanges` reports. */
export function startRevision(
  client: Client,
  sopId: string,
  { keepDraftChanges = false }: { keepDraftChanges?: boolean } = {},
): Promise<void> {
  return runTransaction(client, async (transaction) => {
    const { approvedRevision } = await loadSopState(transaction, sopId);
    const previousRevision = requireFound(approvedRevision, `approved revision of sopId ${sopId}`);
    const approvedContent = await loadRevisionContent(transaction, previousRevision);
    const draftContent = await getDraftContent(transaction, sopId);
    // A discarded draft does not reserve its code, so another SOP may have taken it since.
    const code = (await findCodeHolder(transaction, draftContent.code, sopId))
      ? approvedContent.code
      : draftContent.code;

    await appendEvent(transaction, sopId, () => ({
      kind: 'revisionStarted',
      previousRevisionId: previousRevision.id,
    }));
    await updateDraft(transaction, sopId, (content) =>
      keepDraftChanges ? { ...content, code } : approvedContent,
    );
  });
}

export async function discardRevision(client: Client, sopId: string, revisionId: string): Promise<void> {
  await appendEvent(client, sopId, () => ({ kind: 'revisionDiscarded', revisionId }));
}

export async function suspendRevision(
  client: Client,
  sopId: string,
  revisionId: string,
  reason: string,
): Promise<void> {
  await appendEvent(client, sopId, () => ({ kind: 'revisionSuspended', revisionId, reason: reason.trim() }));
}

export async function reinstateRevision(
  client: Client,
  sopId: string,
  suspensionId: string,
  reason: string,
): Promise<void> {
  await appendEvent(client, sopId, () => ({
    kind: 'revisionReinstated',
    suspensionId,
    reason: reason.trim(),
  }));
}
