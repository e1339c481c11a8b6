import type { ContentUpdate, DraftEditor } from '@sop/client';
import { MAX_STEP_COUNT, type Photo } from '@sop/domain';

import { formatCount } from '../../../ui/text';
import { showActionToast } from '../../../ui/toast';

export const STEP_LIMIT_MESSAGE = `This procedure already has ${MAX_STEP_COUNT} steps.`;

export function formatOverflowMessage(overflowLineCount: number): string {
  return `A procedure can have up to ${MAX_STEP_COUNT} steps, so the last new step also holds ${formatCount(overflowLineCount, 'more line')}.`;
}

export function formatPhotoChange(previousPhoto: Photo | null): string {
  if (!previousPhoto) return 'Photo added';
  return previousPhoto.annotations.length > 0 ? 'Photo and its markup replaced' : 'Photo replaced';
}

/** The toast goes away at the editor's next change, so that its action cannot revert a later edit. */
export function showEditToast(
  editor: DraftEditor,
  message: string,
  actionLabel: string,
  onAction: () => void,
): void {
  const { content, canUndo } = editor.store.getState();
  let isCurrent = true;
  const dismissToast = showActionToast(message, actionLabel, () => {
    if (isCurrent) onAction();
  });
  const unsubscribe = editor.store.subscribe((state) => {
    if (state.content === content && state.canUndo === canUndo) return;
    isCurrent = false;
    unsubscribe();
    dismissToast();
  });
}

export function editWithUndoToast(editor: DraftEditor, message: string, update: ContentUpdate): void {
  const previousContent = editor.getContent();
  editor.edit(update);
  if (editor.getContent() !== previousContent) showEditToast(editor, message, 'Undo', () => editor.undo());
}
