import {
  appendItem,
  createSafetyNote,
  removeItem,
  updateItem,
  type SafetyNote,
  type Step,
} from '@sop/domain';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Dialogs } from '../../../ui/dialogs/use-dialogs';
import { requestFocus, type DraftSession } from '../draft/draft-session';
import { editWithUndoToast } from '../draft/edit-toasts';
import { chooseLevel } from './choose-level';

const MAX_EXCERPT_LENGTH = 80;

export function formatExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

/** Resolves with a step's id, with null for the whole SOP, or with undefined when the author backs out. */
export function chooseNoteStep(
  dialogs: Dialogs,
  steps: Step[],
  currentStepId?: string | null,
): Promise<string | null | undefined> {
  const isSelected = (stepId: string | null): boolean | undefined =>
    currentStepId === undefined ? undefined : stepId === currentStepId;
  return dialogs.choose<string | null>({
    title: 'Where does it apply?',
    choices: [
      { value: null, label: 'The whole procedure', isSelected: isSelected(null) },
      ...steps.map(({ id, text }, index) => ({
        value: id,
        label: `Step ${index + 1}`,
        description: formatExcerpt(text),
        isSelected: isSelected(id),
      })),
    ],
  });
}

export async function addSafetyNote(
  session: DraftSession,
  dialogs: Dialogs,
  { id, stepId }: Pick<SafetyNote, 'id' | 'stepId'>,
): Promise<void> {
  const level = await chooseLevel(dialogs);
  if (!level) return;
  session.editor.edit((content) =>
    appendItem(content, 'safetyNotes', createSafetyNote({ id, level, stepId })),
  );
  requestFocus(session, id);
}

async function changeLevel({ editor }: DraftSession, dialogs: Dialogs, note: SafetyNote): Promise<void> {
  const level = await chooseLevel(dialogs, note.level);
  if (level) editor.edit((content) => updateItem(content, 'safetyNotes', note.id, { level }));
}

async function changeStep({ editor }: DraftSession, dialogs: Dialogs, note: SafetyNote): Promise<void> {
  const stepId = await chooseNoteStep(dialogs, editor.getContent().steps, note.stepId);
  if (stepId === undefined) return;
  editWithUndoToast(editor, 'Safety note moved', (content) =>
    updateItem(content, 'safetyNotes', note.id, { stepId }),
  );
}

async function deleteNote({ editor }: DraftSession, _dialogs: Dialogs, note: SafetyNote): Promise<void> {
  editWithUndoToast(editor, 'Safety note deleted', (content) => removeItem(content, 'safetyNotes', note.id));
}

export async function showSafetyNoteMenu(
  session: DraftSession,
  dialogs: Dialogs,
  note: SafetyNote,
): Promise<void> {
  const action = await dialogs.choose({
    title: 'Safety note',
    choices: [
      { value: changeLevel, icon: TriangleAlert, label: 'Change level' },
      { value: changeStep, icon: ListOrdered, label: 'Change where it applies' },
      { value: deleteNote, icon: Trash2, label: 'Delete note', isDestructive: true },
    ],
  });
  await action?.(session, dialogs, note);
}
