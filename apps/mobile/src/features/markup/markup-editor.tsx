import {
  createAnnotation,
  MAX_ANNOTATION_COUNT,
  MAX_ANNOTATION_TEXT_LENGTH,
  moveAnnotation,
  replaceAnnotation,
  type Annotation,
  type AnnotationShape,
  type LabelAnnotation,
  type Photo,
  type Point,
} from '@sop/domain';
import { StatusBar } from 'expo-status-bar';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services-context';
import { Button, IconButton } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { MarkupCanvas } from './markup-canvas';
import { SelectionToolbar, ShapeToolbar } from './markup-toolbars';
import { useMarkupHistory } from './use-markup-history';

/** As a fraction of the photo's long edge. */
const NUDGE_DISTANCE = 0.015;

const LABEL_PROMPT = {
  label: 'Label text',
  message: `Up to ${MAX_ANNOTATION_TEXT_LENGTH} characters, such as a valve’s tag.`,
  requiredMessage: 'Type the label’s text.',
  inputProps: { maxLength: MAX_ANNOTATION_TEXT_LENGTH, autoCorrect: false },
};

interface MarkupEditorProps {
  title: string;
  photo: Photo;
  onChange(annotations: Annotation[]): void;
  onClose(): void;
}

export function MarkupEditor({ title, photo, onChange, onClose }: MarkupEditorProps): ReactNode {
  const { generateId, device } = useServices();
  const dialogs = useDialogs();
  const { annotations, canUndo, commit, undo } = useMarkupHistory(photo.annotations, onChange);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = annotations.find(({ id }) => id === selectedId) ?? null;

  function appendShape(shape: AnnotationShape, text?: string): void {
    const annotation = createAnnotation({ id: generateId(), shape, text }, photo, annotations.length);
    commit([...annotations, annotation]);
    setSelectedId(annotation.id);
    device.playHaptic('selection');
  }

  function addShape(shape: AnnotationShape): void {
    if (annotations.length >= MAX_ANNOTATION_COUNT)
      return showErrorToast(`A photo can have up to ${MAX_ANNOTATION_COUNT} marks.`);
    if (shape !== 'label') return appendShape(shape);
    void dialogs.promptText({
      ...LABEL_PROMPT,
      title: 'New label',
      submitLabel: 'Add',
      onSubmit: (text) => appendShape(shape, text),
    });
  }

  function updateShape(annotation: Annotation): void {
    commit(replaceAnnotation(annotations, annotation));
  }

  function editText(label: LabelAnnotation): void {
    void dialogs.promptText({
      ...LABEL_PROMPT,
      title: 'Edit label',
      submitLabel: 'Save',
      initialText: label.text,
      onSubmit: (text) => updateShape({ ...label, text }),
    });
  }

  function nudgeShape(annotation: Annotation, direction: Point): void {
    const distance = NUDGE_DISTANCE * Math.max(photo.width, photo.height);
    updateShape(moveAnnotation(annotation, { x: direction.x * distance, y: direction.y * distance }, photo));
  }

  const footer = (
    <>
      <IconButton variant="large" icon={Undo2} label="Undo" isDisabled={!canUndo} onPress={undo} />
      <Button label="Done" onPress={onClose} style={styles.doneButton} />
    </>
  );
  return (
    <Screen footer={footer}>
      <StatusBar style="light" />
      <ScreenHeader title={title} onBack={onClose} />
      <MarkupCanvas
        photo={{ ...photo, annotations }}
        selected={selected}
        onSelect={setSelectedId}
        onEdit={updateShape}
      />
      <View style={styles.toolbars}>
        {selected ? (
          <SelectionToolbar
            annotation={selected}
            onNudge={(direction) => nudgeShape(selected, direction)}
            onEditText={() => selected.shape === 'label' && editText(selected)}
            onDelete={() => commit(annotations.filter(({ id }) => id !== selected.id))}
          />
        ) : (
          <View style={styles.hint}>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3} style={styles.hintText}>
              {annotations.length === 0
                ? 'Add a mark, then drag it into place.'
                : 'Tap a mark to move, resize or delete it.'}
            </Text>
          </View>
        )}
        <ShapeToolbar onAdd={addShape} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbars: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  // As tall as the selection's toolbar, so that the photo keeps its position.
  hint: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  hintText: { textAlign: 'center' },
  doneButton: { flex: 1 },
});
