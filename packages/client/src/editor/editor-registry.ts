import type { Client } from '../client';
import { getDraftContent } from '../sops/drafts';
import { DraftEditor } from './draft-editor';

const editorsByClient = new WeakMap<Client, Map<string, DraftEditor>>();
const retainCounts = new WeakMap<DraftEditor, number>();

function getRetainCount(editor: DraftEditor): number {
  return retainCounts.get(editor) ?? 0;
}

function isIdle(editor: DraftEditor): boolean {
  return getRetainCount(editor) === 0 && editor.store.getState().saveStatus === 'saved';
}

/**
 * Returns the one editor of `sopId`. An editor with unsaved changes outlives its screens and keeps
 * retrying, so the next screen gets those changes back.
 */
export async function getDraftEditor(client: Client, sopId: string): Promise<DraftEditor> {
  const editors = editorsByClient.get(client) ?? new Map<string, DraftEditor>();
  editorsByClient.set(client, editors);
  const existingEditor = editors.get(sopId);
  if (existingEditor) {
    if (isIdle(existingEditor)) {
      existingEditor.dropTakenCode();
      await existingEditor.reload();
    }
    return existingEditor;
  }

  const content = await getDraftContent(client, sopId);
  // A concurrent call may have created the editor during the read.
  const editor = editors.get(sopId) ?? new DraftEditor(client, sopId, content);
  for (const other of editors.values()) if (isIdle(other)) editors.delete(other.sopId);
  editors.set(sopId, editor);
  return editor;
}

/** Shows what a sync changed in the open editors of `sopIds`. */
export async function reloadDraftEditors(client: Client, sopIds: string[]): Promise<void> {
  for (const sopId of sopIds) await editorsByClient.get(client)?.get(sopId)?.reload();
}

/** Saves what is typed in every open editor. A save that fails is retried by its editor. */
export async function flushDraftEditors(client: Client): Promise<void> {
  for (const editor of editorsByClient.get(client)?.values() ?? []) await editor.flush();
}

/** Marks `editor` as shown on a screen. Returns the release function; the last release ends the undo history. */
export function retainDraftEditor(editor: DraftEditor): () => void {
  retainCounts.set(editor, getRetainCount(editor) + 1);
  return () => {
    retainCounts.set(editor, getRetainCount(editor) - 1);
    if (getRetainCount(editor) === 0) editor.clearHistory();
  };
}
