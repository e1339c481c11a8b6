import { getItemPath, SAFETY_LEVEL_STYLES, updateItem, type SafetyNote } from '@sop/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { SafetyNoteFrame } from '../../../ui/sop/safety-note-card';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { DictationNotes } from '../../voice/dictation-notes';
import { useDraftSession, useFocusTarget } from '../draft/draft-session';
import { UnbrokenInput } from '../draft/unbroken-input';
import { PlaceholderChips } from '../placeholders/placeholder-chips';
import { showSafetyNoteMenu } from './safety-note-actions';

interface SafetyNoteEditorProps {
  note: SafetyNote;
  /** Text such as "Step 2", where the surroundings do not show what the note applies to. */
  scopeLabel?: string;
}

export const SafetyNoteEditor = memo(function SafetyNoteEditor({
  note,
  scopeLabel,
}: SafetyNoteEditorProps): ReactNode {
  const session = useDraftSession();
  const dialogs = useDialogs();
  const { label, textColor } = SAFETY_LEVEL_STYLES[note.level];
  return (
    <SafetyNoteFrame
      level={note.level}
      headerControls={
        <Touchable
          aria-label={`Options for this ${label.toLowerCase()} note${scopeLabel ? `, ${scopeLabel}` : ''}`}
          onPress={() => session.runAction(() => showSafetyNoteMenu(session, dialogs, note))}
          style={styles.menuButton}
        >
          {scopeLabel ? (
            <Text variant="label" maxFontSizeMultiplier={1.3} style={{ color: textColor }}>
              {scopeLabel}
            </Text>
          ) : null}
          <Ellipsis aria-hidden size={22} color={textColor} />
        </Touchable>
      }
    >
      <UnbrokenInput
        ref={useFocusTarget(note.id)}
        aria-label={`${label} note`}
        placeholder="The hazard, and how to avoid it"
        value={note.text}
        onChangeText={(text) =>
          session.editor.edit((content) => updateItem(content, 'safetyNotes', note.id, { text }), note.id)
        }
        style={styles.input}
      />
      <PlaceholderChips texts={[note.text]} style={styles.chips} />
      <DictationNotes itemPath={getItemPath('safetyNotes', note.id)} style={styles.dictation} />
    </SafetyNoteFrame>
  );
});

const styles = StyleSheet.create({
  menuButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 13,
  },
  chips: { marginBottom: -10 },
  dictation: { marginTop: 8 },
  input: { minHeight: MIN_TOUCH_SIZE, marginVertical: -10, paddingTop: 12, paddingBottom: 12 },
});
