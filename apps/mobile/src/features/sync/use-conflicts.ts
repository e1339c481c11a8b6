import {
  ClientError,
  findCodeHolder,
  getDraftEditor,
  listConflicts,
  restoreConflictValue,
  type Client,
  type Conflict,
} from '@sop/client';
import type { Revision } from '@sop/domain';

import { useClientQuery } from '../../data/use-client-query';
import { formatCount } from '../../ui/text';
import { showEditToast } from '../builder/draft/edit-toasts';
import { requireSaved } from '../builder/draft/save-status';

/** Returns true until the losing value is restored, or the user has marked the conflict as seen. */
export function isOpenConflict({ isRestored, isSeen }: Conflict): boolean {
  return !isRestored && !isSeen;
}

/** A changed code or order of steps alters the procedure without anyone having typed the result. */
export function isSeriousConflict({ event, isRestored }: Conflict): boolean {
  return !isRestored && (event.fieldPath === 'code' || event.fieldPath === 'stepOrder');
}

/** Returns the conflicts of `revision`, the serious ones first. */
export function useConflicts({ id, start: { sopId } }: Revision): Conflict[] {
  const { data = [] } = useClientQuery(['conflicts', sopId, id], (client) =>
    listConflicts(client, sopId, id),
  );
  return [...data.filter(isSeriousConflict), ...data.filter((conflict) => !isSeriousConflict(conflict))];
}

export function formatConflictAlert(conflicts: Conflict[], isTeam: boolean): string {
  const paths = conflicts.filter(isSeriousConflict).map(({ event }) => event.fieldPath);
  if (paths.includes('code'))
    return paths.includes('stepOrder')
      ? 'The code changed. Check it, and the order of the steps.'
      : 'The code changed.';
  if (paths.includes('stepOrder')) return 'Check the order of the steps.';
  return `${formatCount(conflicts.length, 'edit')} conflicted with ${isTeam ? 'a teammate’s' : 'another phone’s'}.`;
}

/** Puts the losing value in the draft after any unsaved typing, and offers to undo that. */
export async function restoreConflict(client: Client, { event }: Conflict): Promise<void> {
  const { sopId, fieldPath, losingValue } = event;
  const editor = await getDraftEditor(client, sopId);
  await requireSaved({ editor });
  if (fieldPath === 'code' && (await findCodeHolder(client, String(losingValue), sopId)))
    throw new ClientError('code_taken', `code "${String(losingValue)}" is in use`);
  const previousContent = editor.getContent();
  await restoreConflictValue(client, event);
  await editor.reload();
  showEditToast(editor, 'Put back in the draft', 'Undo', () => editor.edit(() => previousContent));
}
