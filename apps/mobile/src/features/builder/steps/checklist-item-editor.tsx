import {
  applyChecklistItemText,
  formatReadingLimits,
  hasInvertedLimits,
  removeChecklistItem,
  setChecklistItemReading,
  type ChecklistItem,
  type ReadingLimits,
} from '@sop/domain';
import Gauge from 'lucide-react-native/icons/gauge';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/services-context';
import { IconButton } from '../../../ui/button';
import { useShowDialog } from '../../../ui/dialogs/dialog-provider';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { requestFocus, useDraftSession, useFocusTarget } from '../draft/draft-session';
import { editWithUndoToast } from '../draft/edit-toasts';
import { UnbrokenInput } from '../draft/unbroken-input';
import { ReadingLimitsPrompt } from './reading-limits-prompt';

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
  const showDialog = useShowDialog();
  const { reading } = item;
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
    if (isBlank && !reading) editor.edit((content) => removeChecklistItem(content, stepId, item.id));
    else
      editWithUndoToast(editor, 'Check deleted', (content) => removeChecklistItem(content, stepId, item.id));
  }

  function storeLimits(limits: ReadingLimits | null): void {
    if (limits) editor.edit((content) => setChecklistItemReading(content, stepId, item.id, limits));
    else
      editWithUndoToast(editor, 'Reading removed', (content) =>
        setChecklistItemReading(content, stepId, item.id, null),
      );
  }

  function promptForLimits(): void {
    void showDialog<true>((controls) => (
      <ReadingLimitsPrompt controls={controls} limits={reading} onSave={storeLimits} />
    ));
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.checkbox}>
          <Icon icon={reading ? Gauge : Square} size={22} color="textMuted" />
        </View>
        <View style={styles.column}>
          <UnbrokenInput
            ref={useFocusTarget(item.id)}
            aria-label={label}
            placeholder={reading ? 'What to measure' : 'What to check'}
            value={item.text}
            submitBehavior={isBlank ? 'blurAndSubmit' : 'submit'}
            returnKeyType="next"
            onSubmitEditing={isBlank ? undefined : onAddNext}
            onChangeText={changeText}
            style={styles.input}
          />
        </View>
        {!reading && (
          <IconButton
            icon={Gauge}
            color="textMuted"
            label={`Add a reading to ${label.toLowerCase()}`}
            onPress={promptForLimits}
          />
        )}
        <IconButton icon={X} color="textMuted" label={`Delete ${label.toLowerCase()}`} onPress={deleteItem} />
      </View>
      {reading && (
        <Touchable
          aria-label={`Limits of ${label.toLowerCase()}: ${formatReadingLimits(reading)}`}
          onPress={promptForLimits}
          style={styles.limits}
        >
          <Text variant="labelStrong" color={hasInvertedLimits(reading) ? 'danger' : 'primary'}>
            {`Reading: ${formatReadingLimits(reading)}`}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const CHECKBOX_WIDTH = 40;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -12 },
  checkbox: { width: CHECKBOX_WIDTH, height: MIN_TOUCH_SIZE, paddingLeft: 3, justifyContent: 'center' },
  column: { flex: 1 },
  input: { minHeight: MIN_TOUCH_SIZE, paddingTop: 13, paddingBottom: 13 },
  limits: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -12,
    marginHorizontal: CHECKBOX_WIDTH,
    justifyContent: 'center',
  },
});
