import { confirmDictation, listDictatableItems, listDictatedItems, removeDictatedItem } from '@sop/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ProgressBar } from '../../ui/progress-bar';
import { navigateBack, Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { DraftGate } from '../builder/draft/draft-gate';
import { useDraftContent, useDraftSession, useEditorState } from '../builder/draft/draft-session';
import { editWithUndoToast } from '../builder/draft/edit-toasts';
import { SaveFailureBanner } from '../builder/draft/save-status';
import { GuardedButton } from '../run/guarded-button';
import { DictatedItemView } from './dictated-item-view';

function Confirmation(): ReactNode {
  const { editor } = useDraftSession();
  const { device } = useServices();
  const content = useDraftContent((current) => current);
  const canUndo = useEditorState((state) => state.canUndo);
  const items = listDictatedItems(content);
  const [initialCount] = useState(items.length);
  /** An item stays on screen while it is edited, even when its text is empty for a moment. */
  const [editedPath, setEditedPath] = useState<string | null>(null);
  const item = listDictatableItems(content).find(({ path }) => path === editedPath) ?? items[0];
  const totalCount = Math.max(initialCount, items.length);
  const confirmedCount = totalCount - items.length;

  function removeItem(): void {
    if (!item) return;
    editWithUndoToast(editor, `${item.label} deleted`, (current) => removeDictatedItem(current, item.path));
    setEditedPath(null);
  }

  function confirmItem(): void {
    if (!item) return navigateBack();
    if (item.texts.every(({ text }) => text.trim() === '')) return removeItem();
    device.playHaptic(items.length === 1 ? 'success' : 'selection');
    editor.edit((current) => confirmDictation(current, item.path));
    setEditedPath(null);
  }

  const canEdit = item?.texts[0]?.path && editedPath === null;
  return (
    <Screen
      footer={
        <>
          {item && <IconButton variant="large" icon={Trash2} label="Delete this item" onPress={removeItem} />}
          {canEdit && (
            <IconButton
              variant="large"
              icon={Pencil}
              label="Edit this item"
              onPress={() => setEditedPath(item.path)}
            />
          )}
          <GuardedButton
            key={item?.path}
            label={item ? 'Confirm' : 'Back to the draft'}
            onPress={confirmItem}
          />
        </>
      }
    >
      <ScreenHeader backKind="close" title="Check the text">
        {item && (
          <Text variant="caption" color="textMuted">
            {`${Math.min(confirmedCount + 1, totalCount)} of ${totalCount}`}
          </Text>
        )}
        <IconButton
          icon={Undo2}
          label="Undo"
          isDisabled={!canUndo || (confirmedCount === 0 && editedPath === null)}
          onPress={() => editor.undo()}
        />
      </ScreenHeader>
      <View style={styles.progress}>
        <ProgressBar value={confirmedCount} total={totalCount} label="Confirmed items" />
      </View>
      <SaveFailureBanner />
      <ScreenScroll key={item?.path} contentContainerStyle={styles.content}>
        {item ? (
          <DictatedItemView item={item} isEditing={item.path === editedPath} />
        ) : (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="All confirmed"
            message="Nothing from speech is left to check."
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

export function ConfirmScreen(): ReactNode {
  return <DraftGate>{() => <Confirmation />}</DraftGate>;
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  content: { gap: 12 },
});
