import type { DraftEditor } from '@sop/client';
import {
  findRemovedSectionTitle,
  findStep,
  findStepIndex,
  listStepSafetyNotes,
  MAX_TITLE_LENGTH,
  moveStep,
  removeStep,
  updateItem,
  type SopContent,
} from '@sop/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Dialogs } from '../../../ui/dialogs/use-dialogs';
import { formatCount } from '../../../ui/text';
import { editWithUndoToast } from '../draft/edit-toasts';

function rearrangeSteps(editor: DraftEditor, message: string, content: SopContent): void {
  const sectionTitle = findRemovedSectionTitle(editor.getContent(), content);
  const fullMessage = sectionTitle ? `${message}. The empty section “${sectionTitle}” was removed.` : message;
  editWithUndoToast(editor, fullMessage, () => content);
}

export function reorderStep(editor: DraftEditor, fromIndex: number, toIndex: number): void {
  rearrangeSteps(
    editor,
    `Step ${fromIndex + 1} is now step ${toIndex + 1}`,
    moveStep(editor.getContent(), fromIndex, toIndex),
  );
}

/** A hazard may outlast the step that named it, so its note goes only when the author says so. */
export async function deleteStep(editor: DraftEditor, dialogs: Dialogs, stepId: string): Promise<void> {
  const content = editor.getContent();
  const stepNumber = findStepIndex(content, stepId) + 1;
  const noteCount = listStepSafetyNotes(content, stepId).filter((note) => note.text.trim() !== '').length;
  const noteWord = noteCount === 1 ? 'note' : 'notes';
  const keepNotes =
    noteCount > 0 &&
    (await dialogs.choose({
      title: `Delete step ${stepNumber}?`,
      message: `It has ${formatCount(noteCount, 'safety note')}.`,
      choices: [
        {
          value: true,
          icon: TriangleAlert,
          label: `Delete it and keep the ${noteWord}`,
          description: 'For the whole procedure, under Safety',
        },
        { value: false, icon: Trash2, label: `Delete it with the ${noteWord}`, isDestructive: true },
      ],
    }));
  if (keepNotes === undefined) return;
  rearrangeSteps(
    editor,
    `Step ${stepNumber} deleted`,
    removeStep(editor.getContent(), stepId, { keepNotes }),
  );
}

export async function promptForSectionTitle(
  editor: DraftEditor,
  dialogs: Dialogs,
  stepId: string,
): Promise<void> {
  const currentTitle = findStep(editor.getContent(), stepId)?.sectionTitle ?? '';
  await dialogs.promptText({
    title: currentTitle ? 'Rename section' : 'Start a section',
    message: currentTitle ? 'Leave it empty to remove the title. The steps stay.' : undefined,
    label: 'Section title',
    initialText: currentTitle,
    submitLabel: 'Save',
    inputProps: { maxLength: MAX_TITLE_LENGTH, placeholder: 'Restoring to service' },
    onSubmit: (sectionTitle) =>
      editor.edit((content) => updateItem(content, 'steps', stepId, { sectionTitle })),
  });
}
