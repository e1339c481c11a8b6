import { archiveSop, deleteSop, duplicateSop, restoreSop, unarchiveSop } from '@sop/client';
import { TRASH_RETENTION_DAYS } from '@sop/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { formatError } from '../../data/format-error';
import type { Choice } from '../../ui/dialogs/choice-list';
import { navigateBack } from '../../ui/screen';
import { showErrorToast, showToast, showUndoToast } from '../../ui/toast';
import { routes } from '../navigation/routes';
import type { ActionContext } from './use-action-context';

function leaveWithUndo(message: string, undo: () => Promise<void>): void {
  navigateBack();
  showUndoToast(message, () => void undo().catch((error: unknown) => showErrorToast(formatError(error))));
}

export async function moveToArchive({ client, view: { sopId } }: ActionContext): Promise<void> {
  await archiveSop(client, sopId);
  leaveWithUndo('Moved to the Archive', () => unarchiveSop(client, sopId));
}

async function moveToTrash({ client, view: { sopId } }: ActionContext): Promise<void> {
  await deleteSop(client, sopId);
  leaveWithUndo('Moved to Trash', () => restoreSop(client, sopId));
}

/** An SOP that was never approved goes to Trash at once, since Undo brings it back. */
export async function confirmDeletion(context: ActionContext): Promise<void> {
  const { state } = context.view;
  if (!state.approvedRevision) return moveToTrash(context);

  const archiveChoice: Choice<typeof moveToArchive> = {
    value: moveToArchive,
    icon: Archive,
    label: 'Archive instead',
    description: 'Takes it out of use and keeps its history',
  };
  const action = await context.dialogs.choose({
    title: 'Delete this procedure?',
    message: `It has an approved revision. After ${TRASH_RETENTION_DAYS} days in Trash, its history, approvals and run records are erased for good.`,
    choices: [
      ...(state.archival ? [] : [archiveChoice]),
      { value: moveToTrash, icon: Trash2, label: 'Move to Trash', isDestructive: true },
    ],
  });
  await action?.(context);
}

export async function openDuplicate({ client, view }: ActionContext): Promise<void> {
  const copyId = await duplicateSop(client, view.sopId, view.revision.id);
  router.replace(routes.builder(copyId));
  showToast('Copied. You are editing the copy.');
}
