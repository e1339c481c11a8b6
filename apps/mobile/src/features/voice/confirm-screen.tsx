import {
  confirmDictation,
  listDictatableItems,
  listDictatedItems,
  removeDictatedItem,
  type DictatedItem,
} from '@sop/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ProgressBar } from '../../ui/progress-bar';
import { navigateBack, Screen, ScreenHeader } from '../../ui/screen';
import { formatCount, Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { DraftGate } from '../builder/draft/draft-gate';
import { useDraftContent, useDraftSession, useEditorState } from '../builder/draft/draft-session';
import { editWithUndoToast } from '../builder/draft/edit-toasts';
import { SaveFailureBanner } from '../builder/draft/save-status';
import { GuardedButton, ReadRestButton } from '../run/guarded-button';
import { DictatedItemCard } from './dictated-item-card';
import { DictatedItemEditor } from './dictated-item-editor';
import { useSeenCount } from './use-seen-count';

interface ItemListProps {
  items: DictatedItem[];
  totalCount: number;
  onConfirm(items: DictatedItem[]): void;
  onEdit(item: DictatedItem): void;
}

/** One press confirms the items that have been on screen whole, and no other. */
function ItemList({ items, totalCount, onConfirm, onEdit }: ItemListProps): ReactNode {
  const { editor } = useDraftSession();
  const canUndo = useEditorState((state) => state.canUndo);
  const { seenCount, scrollProps, measureRow, scrollDown } = useSeenCount();
  const confirmedCount = totalCount - items.length;

  function renderFooter(): ReactNode {
    if (items.length === 0) return <GuardedButton label="Back to the draft" onPress={navigateBack} />;
    if (seenCount === 0) return <ReadRestButton onPress={scrollDown} />;
    return (
      <GuardedButton
        label={`Confirm ${formatCount(seenCount, 'item')}`}
        onPress={() => onConfirm(items.slice(0, seenCount))}
      />
    );
  }

  return (
    <Screen footer={renderFooter()}>
      <ScreenHeader backKind="close" title="Check the text">
        {items.length > 0 && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {`${items.length} left`}
          </Text>
        )}
        <IconButton
          icon={Undo2}
          label="Undo"
          isDisabled={!canUndo || confirmedCount === 0}
          onPress={() => editor.undo()}
        />
      </ScreenHeader>
      <View style={styles.progress}>
        <ProgressBar value={confirmedCount} total={totalCount} label="Confirmed items" />
      </View>
      <SaveFailureBanner />
      <ScrollView testID="dictated-items" {...scrollProps} contentContainerStyle={styles.content}>
        {items.map((item, index) => (
          <DictatedItemCard
            key={item.path}
            item={item}
            onEdit={() => onEdit(item)}
            onLayout={(event) => measureRow(index, event)}
          />
        ))}
        {items.length === 0 && (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="All confirmed"
            message="Nothing from speech is left to check."
          />
        )}
      </ScrollView>
    </Screen>
  );
}

function Confirmation(): ReactNode {
  const { editor } = useDraftSession();
  const { device } = useServices();
  const content = useDraftContent((current) => current);
  const items = listDictatedItems(content);
  const [initialCount] = useState(items.length);
  /** An item stays on screen while it is edited, even when its text is empty for a moment. */
  const [editedPath, setEditedPath] = useState<string | null>(null);
  const editedItem = listDictatableItems(content).find(({ path }) => path === editedPath);

  function confirmItems(confirmedItems: DictatedItem[]): void {
    device.playHaptic(confirmedItems.length === items.length ? 'success' : 'selection');
    editor.edit((current) => confirmedItems.map(({ path }) => path).reduce(confirmDictation, current));
    setEditedPath(null);
  }

  function deleteItem({ label, path }: DictatedItem): void {
    editWithUndoToast(editor, `${label} deleted`, (current) => removeDictatedItem(current, path));
    setEditedPath(null);
  }

  if (editedItem) {
    const isEmpty = editedItem.texts.every(({ text }) => text.trim() === '');
    return (
      <DictatedItemEditor
        item={editedItem}
        onConfirm={() => (isEmpty ? deleteItem(editedItem) : confirmItems([editedItem]))}
        onDelete={() => deleteItem(editedItem)}
        onClose={() => setEditedPath(null)}
      />
    );
  }
  return (
    <ItemList
      // After any change of the items, also by a sync, none of them counts as seen.
      key={JSON.stringify(items)}
      items={items}
      totalCount={Math.max(initialCount, items.length)}
      onConfirm={confirmItems}
      onEdit={({ path }) => setEditedPath(path)}
    />
  );
}

export function ConfirmScreen(): ReactNode {
  return <DraftGate>{() => <Confirmation />}</DraftGate>;
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
