import { applyChecklistItemText, removeChecklistItem, type ChecklistItem } from '@sop/domain';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/services-context';
import { IconButton } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { TextInput } from '../../../ui/text-field';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';
import { requestFocus, useDraftSession, useFocusTarget } from '../draft/draft-session';
import { editWithUndoToast } from '../draft/edit-toasts';

interface ChecklistItemEditorProps {
  stepId: string;
  item: ChecklistItem;
  /** Text such as "Check 1 of step 2". */
  label: string;
  onAddNext(): void;
}

export function ChecklistItemEditor({ stepId, item, label, onAddNext }: ChecklistItemEditorProps): ReactNode {
  const session = useDraftSession();
  const { editor } = session;
  const { generateId } = useServices();
  const isBlank = item.text.trim() === '';

  function changeText(text: string): void {
    const { content, addedItemIds } = applyChecklistItemText(
      editor.getContent(),
      stepId,
      item.id,
      text,
      generateId,
    );
    const lastAddedId = addedItemIds.at(-1);
    editor.edit(() => content, lastAddedId ? undefined : item.id);
    if (lastAddedId) requestFocus(session, lastAddedId);
  }

  function deleteItem(): void {
    if (isBlank) editor.edit((content) => removeChecklistItem(content, stepId, item.id));
    else
      editWithUndoToast(editor, 'Check deleted', (content) => removeChecklistItem(content, stepId, item.id));
  }

  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <Icon icon={Square} size={22} color="textMuted" />
      </View>
      <TextInput
        ref={useFocusTarget(item.id)}
        multiline
        aria-label={label}
        placeholder="What to check"
        value={item.text}
        submitBehavior={isBlank ? 'blurAndSubmit' : 'submit'}
        returnKeyType="next"
        onSubmitEditing={isBlank ? undefined : onAddNext}
        onChangeText={changeText}
        style={styles.input}
      />
      <IconButton icon={X} color="textMuted" label={`Delete ${label.toLowerCase()}`} onPress={deleteItem} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -12 },
  checkbox: { width: 40, height: MIN_TOUCH_SIZE, paddingLeft: 3, justifyContent: 'center' },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingTop: 13, paddingBottom: 13 },
});
