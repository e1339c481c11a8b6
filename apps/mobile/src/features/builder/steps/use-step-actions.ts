import {
  applyStepText,
  countFreeSteps,
  createStep,
  findStep,
  findStepIndex,
  insertStepAbove,
  insertSteps,
} from '@sop/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Heading from 'lucide-react-native/icons/heading';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useServices } from '../../../services/services-context';
import type { Choice } from '../../../ui/dialogs/choice-list';
import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { formatCount } from '../../../ui/text';
import { showErrorToast } from '../../../ui/toast';
import { showLocation, useBuilderViewStore } from '../builder-view';
import { requestFocus, useDraftSession } from '../draft/draft-session';
import { formatOverflowMessage, showEditToast, STEP_LIMIT_MESSAGE } from '../draft/edit-toasts';
import { deleteStep, promptForSectionTitle, reorderStep } from './step-actions';

interface StepActions {
  appendStep(): void;
  insertStepBelow(stepId: string): void;
  changeStepText(stepId: string, text: string): void;
  openStepMenu(stepId: string): void;
  openSectionPrompt(stepId: string): void;
}

export function useStepActions(): StepActions {
  const session = useDraftSession();
  const { editor, runAction } = session;
  const viewStore = useBuilderViewStore();
  const dialogs = useDialogs();
  const { generateId } = useServices();

  function focusStep(stepId: string): void {
    showLocation(viewStore, { tab: 'steps', stepId });
    requestFocus(session, stepId);
  }

  function insertBlankStep(index: number, position: 'above' | 'below'): void {
    if (countFreeSteps(editor.getContent()) === 0) return showErrorToast(STEP_LIMIT_MESSAGE);
    const step = createStep({ id: generateId() });
    editor.edit((content) =>
      position === 'above' ? insertStepAbove(content, index, step) : insertSteps(content, index + 1, [step]),
    );
    focusStep(step.id);
  }

  function changeStepText(stepId: string, text: string): void {
    const previousContent = editor.getContent();
    const { content, addedStepIds, overflowLineCount } = applyStepText(
      previousContent,
      stepId,
      text,
      generateId,
    );
    const lastAddedId = addedStepIds.at(-1);
    editor.edit(() => content, lastAddedId ? undefined : stepId);

    if (overflowLineCount > 0) {
      showErrorToast(lastAddedId ? formatOverflowMessage(overflowLineCount) : STEP_LIMIT_MESSAGE);
    } else if (addedStepIds.length > 1) {
      showEditToast(editor, `Split into ${formatCount(addedStepIds.length + 1, 'step')}`, 'Undo', () =>
        editor.undo(),
      );
    }
    if (lastAddedId) focusStep(lastAddedId);
  }

  function listMenuChoices(stepId: string, index: number): Choice<() => unknown>[] {
    const content = editor.getContent();
    const moveTo = (toIndex: number) => (): void => {
      reorderStep(editor, index, toIndex);
      showLocation(viewStore, { tab: 'steps', stepId });
    };
    return [
      ...(index > 0 ? [{ label: 'Move up', icon: ArrowUp, value: moveTo(index - 1) }] : []),
      ...(index < content.steps.length - 1
        ? [{ label: 'Move down', icon: ArrowDown, value: moveTo(index + 1) }]
        : []),
      { label: 'Insert step above', icon: Plus, value: () => insertBlankStep(index, 'above') },
      { label: 'Insert step below', icon: Plus, value: () => insertBlankStep(index, 'below') },
      {
        label: findStep(content, stepId)?.sectionTitle ? 'Rename section' : 'Start a section here',
        icon: Heading,
        value: () => promptForSectionTitle(editor, dialogs, stepId),
      },
      {
        label: 'Delete step',
        icon: Trash2,
        isDestructive: true,
        value: () => deleteStep(editor, dialogs, stepId),
      },
    ];
  }

  async function showStepMenu(stepId: string): Promise<void> {
    const index = findStepIndex(editor.getContent(), stepId);
    const action = await dialogs.choose({
      title: `Step ${index + 1}`,
      choices: listMenuChoices(stepId, index),
    });
    await action?.();
  }

  return {
    appendStep: () => insertBlankStep(editor.getContent().steps.length - 1, 'below'),
    insertStepBelow: (stepId) => insertBlankStep(findStepIndex(editor.getContent(), stepId), 'below'),
    changeStepText,
    openStepMenu: (stepId) => runAction(() => showStepMenu(stepId)),
    openSectionPrompt: (stepId) => runAction(() => promptForSectionTitle(editor, dialogs, stepId)),
  };
}
