import {
  appendItem,
  countFreeSteps,
  createSafetyNote,
  createStep,
  insertStepAbove,
  type SopContent,
} from '@sop/domain';
import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Target from 'lucide-react-native/icons/target';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { showErrorToast, showToast } from '../../ui/toast';
import { useDraftSession } from '../builder/draft/draft-session';
import { editWithUndoToast, STEP_LIMIT_MESSAGE } from '../builder/draft/edit-toasts';
import { chooseLevel } from '../builder/safety/choose-level';
import { chooseNoteStep, formatExcerpt } from '../builder/safety/safety-note-actions';
import { removeParagraph } from './paragraphs';

/** Returns a function that offers what can be done with the paragraph `text`, at `index` of the unassigned text. */
export function useParagraphMenu(): (index: number, text: string) => Promise<void> {
  const { editor } = useDraftSession();
  const { generateId, clipboard } = useServices();
  const dialogs = useDialogs();

  return async (index, text) => {
    function moveParagraph(message: string, addText: (content: SopContent) => SopContent): void {
      editWithUndoToast(editor, message, (content) => addText(removeParagraph(content, index, text)));
    }

    async function chooseStepIndex(): Promise<number | undefined> {
      const { steps } = editor.getContent();
      if (steps.length === 0) return 0;
      return dialogs.choose({
        title: 'Where does it go?',
        choices: [
          { value: steps.length, label: 'At the end' },
          ...steps.map((step, value) => ({
            value,
            label: `Before step ${value + 1}`,
            description: formatExcerpt(step.text),
          })),
        ],
      });
    }

    async function createStepFromText(): Promise<void> {
      if (countFreeSteps(editor.getContent()) === 0) return showErrorToast(STEP_LIMIT_MESSAGE);
      const stepIndex = await chooseStepIndex();
      if (stepIndex === undefined) return;
      const step = createStep({ id: generateId(), text: text.trim() });
      moveParagraph(`Added as step ${stepIndex + 1}`, (content) => insertStepAbove(content, stepIndex, step));
    }

    async function createNoteFromText(): Promise<void> {
      const level = await chooseLevel(dialogs);
      if (!level) return;
      const stepId = await chooseNoteStep(dialogs, editor.getContent().steps);
      if (stepId === undefined) return;
      const note = createSafetyNote({ id: generateId(), level, stepId, text: text.trim() });
      moveParagraph('Added as a safety note', (content) => appendItem(content, 'safetyNotes', note));
    }

    function appendToField(name: 'purpose' | 'scope'): void {
      moveParagraph(`Added to the ${name}`, (content) => ({
        ...content,
        [name]: `${content[name]}\n${text}`.trim(),
      }));
    }

    async function copyText(): Promise<void> {
      await clipboard.writeText(text);
      showToast('Copied');
    }

    const action = await dialogs.choose<() => unknown>({
      title: 'Imported text',
      message: formatExcerpt(text),
      choices: [
        { icon: ListPlus, label: 'Make it a step', value: createStepFromText },
        { icon: TriangleAlert, label: 'Make it a safety note', value: createNoteFromText },
        { icon: Target, label: 'Add to the purpose', value: () => appendToField('purpose') },
        { icon: TextQuote, label: 'Add to the scope', value: () => appendToField('scope') },
        { icon: Copy, label: 'Copy', value: copyText },
        {
          icon: Trash2,
          label: 'Delete',
          isDestructive: true,
          value: () => moveParagraph('Text deleted', (content) => content),
        },
      ],
    });
    await action?.();
  };
}
