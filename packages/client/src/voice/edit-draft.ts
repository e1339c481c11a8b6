import { canEditDraft, hasPermission } from '@sop/domain';

import type { Client } from '../client';
import type { ContentUpdate } from '../editor/draft-editor';
import { getDraftEditor } from '../editor/editor-registry';
import { loadSopState } from '../sops/stored-sop';
import { getWorkspace } from '../workspace/workspace';

/**
 * Applies `update` to what the author sees, unsaved typing included, and saves it. Resolves false when the draft
 * cannot be edited. Without `canUndo` it ends the undo history, where a stray tap would remove text that arrived unseen.
 */
export async function editDraft(
  client: Client,
  sopId: string,
  update: ContentUpdate,
  { canUndo }: { canUndo: boolean },
): Promise<boolean> {
  const { member } = await getWorkspace(client);
  if (!hasPermission(member, 'editDrafts') || !canEditDraft(await loadSopState(client, sopId))) return false;
  const editor = await getDraftEditor(client, sopId);
  const previousContent = editor.getContent();
  editor.edit(update);
  if (!canUndo && editor.getContent() !== previousContent) editor.clearHistory();
  if (!(await editor.flush())) throw editor.store.getState().saveError;
  return true;
}
