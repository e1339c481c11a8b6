import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { ScrollingEmptyState } from '../../ui/empty-state';
import { navigateBack, Screen, ScreenHeader } from '../../ui/screen';
import { formatCount, Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { DraftGate } from '../builder/draft/draft-gate';
import { useDraftContent, useDraftSession } from '../builder/draft/draft-session';
import { editWithUndoToast } from '../builder/draft/edit-toasts';
import { SaveFailureBanner } from '../builder/draft/save-status';
import { ParagraphList } from './paragraph-list';
import { listParagraphs } from './paragraphs';
import { useParagraphMenu } from './use-paragraph-menu';

function UnassignedText(): ReactNode {
  const { editor, runAction } = useDraftSession();
  const { clipboard } = useServices();
  const dialogs = useDialogs();
  const showParagraphMenu = useParagraphMenu();
  const unassignedText = useDraftContent((content) => content.unassignedText);
  const paragraphs = listParagraphs(unassignedText);

  async function copyAll(): Promise<void> {
    await clipboard.writeText(unassignedText);
    showToast('All the text is copied');
  }

  async function deleteAll(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${formatCount(paragraphs.length, 'paragraph')}?`,
      message: 'Check first that they hold no warning or instruction that the procedure needs.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed)
      editWithUndoToast(editor, 'Text deleted', (content) => ({ ...content, unassignedText: '' }));
  }

  return (
    <Screen>
      <ScreenHeader title="Text not placed">
        {paragraphs.length > 0 && (
          <>
            <IconButton icon={Copy} label="Copy all" onPress={() => runAction(copyAll)} />
            <IconButton icon={Trash2} label="Delete all" onPress={() => runAction(deleteAll)} />
          </>
        )}
      </ScreenHeader>
      <SaveFailureBanner />
      {paragraphs.length === 0 ? (
        <ScrollingEmptyState
          icon={CircleCheck}
          tone="success"
          title="Nothing left to place"
          message="The draft has no other imported text."
          action={{ label: 'Back to the draft', onPress: navigateBack }}
        />
      ) : (
        <ParagraphList
          paragraphs={paragraphs}
          onPressParagraph={(index) => runAction(() => showParagraphMenu(index, paragraphs[index] ?? ''))}
          header={
            <Text color="textMuted">
              Tap a paragraph to place it. What you leave here appears at the end of the procedure, as “Other
              imported text”.
            </Text>
          }
        />
      )}
    </Screen>
  );
}

export function UnassignedTextScreen(): ReactNode {
  return <DraftGate>{() => <UnassignedText />}</DraftGate>;
}
