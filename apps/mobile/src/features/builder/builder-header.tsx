import { formatTitle, STATUS_LABELS, type Revision } from '@sop/domain';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { IconButton } from '../../ui/button';
import { ScreenHeader } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { highlightPlaceholders } from '../../ui/sop/placeholder-text';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { routes } from '../navigation/routes';
import { locateChange, showLocation, useBuilderViewStore, type BuilderTab } from './builder-view';
import { requestFocus, useDraftContent, useDraftSession, useEditorState } from './draft/draft-session';
import { showEditToast } from './draft/edit-toasts';
import { requireSaved, SaveFailureBanner, SaveStatus } from './draft/save-status';

function UndoButton(): ReactNode {
  const { editor } = useDraftSession();
  const viewStore = useBuilderViewStore();
  const canUndo = useEditorState((state) => state.canUndo);

  /** Shows what was reverted, since it may be on another tab, and offers a way back from a stray tap. */
  function undoEdit(): void {
    const undoneContent = editor.getContent();
    editor.undo();
    showLocation(viewStore, locateChange(undoneContent, editor.getContent()));
    showEditToast(editor, 'Change undone', 'Redo', () => editor.edit(() => undoneContent));
  }

  return <IconButton icon={Undo2} label="Undo last change" isDisabled={!canUndo} onPress={undoEdit} />;
}

function TitleAndCode(): ReactNode {
  const session = useDraftSession();
  const viewStore = useBuilderViewStore();
  const title = useDraftContent((content) => content.title);
  const code = useDraftContent((content) => content.code);
  const importedRevisionLabel = useDraftContent((content) => content.importedRevisionLabel);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const hasSaveFailed = useEditorState((state) => state.saveStatus === 'failed');
  // The title gives up its space to the keyboard and to a save failure.
  if ((isKeyboardVisible || hasSaveFailed) && (isShortScreen || isLargeText)) return null;
  return (
    <Touchable
      accessibilityHint="Edits the title"
      onPress={() => {
        showLocation(viewStore, { tab: 'details' });
        requestFocus(session, 'title');
      }}
      style={styles.title}
    >
      <Text
        variant="title"
        color={title.trim() ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {highlightPlaceholders(formatTitle({ title }))}
      </Text>
      <Text variant="code" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {code.trim() || 'No code'}
        {importedRevisionLabel && ` · Imported from ${importedRevisionLabel}`}
      </Text>
    </Touchable>
  );
}

function Tabs(): ReactNode {
  const viewStore = useBuilderViewStore();
  const stepCount = useDraftContent((content) => content.steps.length);
  return (
    <SegmentedControl<BuilderTab>
      options={[
        { value: 'details', label: 'Details' },
        { value: 'safety', label: 'Safety' },
        { value: 'steps', label: `Steps ${stepCount}` },
      ]}
      value={useStore(viewStore, (view) => view.tab)}
      onChange={(tab) => showLocation(viewStore, { tab })}
    />
  );
}

export function BuilderHeader({ revision }: { revision: Revision }): ReactNode {
  const session = useDraftSession();

  async function openPreview(): Promise<void> {
    Keyboard.dismiss();
    await requireSaved(session);
    router.push(routes.detail(session.editor.sopId, revision.id));
  }

  return (
    <>
      <ScreenHeader
        title={`${STATUS_LABELS[revision.state === 'returned' ? 'returned' : 'draft']} · Rev ${revision.number}`}
      >
        <SaveStatus />
        <UndoButton />
        <IconButton icon={Eye} label="Preview" onPress={() => session.runAction(openPreview)} />
      </ScreenHeader>
      <SaveFailureBanner />
      <View style={styles.block}>
        <TitleAndCode />
        <Tabs />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  title: { gap: 2 },
});
