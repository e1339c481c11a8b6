import {
  createChecklistItem,
  insertChecklistItem,
  listStepSafetyNotes,
  updateItem,
  type Step,
} from '@sop/domain';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListPlus from 'lucide-react-native/icons/list-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../../services/services-context';
import { IconButton } from '../../../ui/button';
import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, RADII } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { DictateStepButton } from '../../voice/dictate-step-button';
import { requestFocus, useDraftContent, useDraftSession } from '../draft/draft-session';
import { PhotoSlot } from '../draft/photo-slot';
import { usePhotoMenu, type PhotoTarget } from '../draft/use-photo-menu';
import { addSafetyNote } from '../safety/safety-note-actions';
import { SafetyNoteEditor } from '../safety/safety-note-editor';
import { ChecklistItemEditor } from './checklist-item-editor';

function CriticalToggle({ step: { id, isCritical } }: { step: Step }): ReactNode {
  const styles = useStyles();
  const { editor } = useDraftSession();
  const { device } = useServices();
  const color = isCritical ? 'danger' : 'textMuted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isCritical}
      onPress={() => {
        device.playHaptic('selection');
        editor.edit((content) => updateItem(content, 'steps', id, { isCritical: !isCritical }));
      }}
      style={[styles.toggle, isCritical && styles.checkedToggle]}
    >
      <Icon icon={CircleAlert} size={16} color={color} />
      <Text variant={isCritical ? 'labelStrong' : 'label'} color={color}>
        Critical
      </Text>
    </Touchable>
  );
}

interface StepDetailsProps {
  step: Step;
  stepNumber: number;
}

/** The active step's notes, photo, checklist and tools. */
export function StepDetails({ step, stepNumber }: StepDetailsProps): ReactNode {
  const styles = useStyles();
  const session = useDraftSession();
  const dialogs = useDialogs();
  const { generateId } = useServices();
  const { openPhotoMenu, openMarkup, isStoringPhoto } = usePhotoMenu();
  const notes = useDraftContent((content) => listStepSafetyNotes(content, step.id));
  const photoTarget: PhotoTarget = {
    title: `Photo of step ${stepNumber}`,
    photo: step.photo,
    createUpdate: (photo) => (content) => updateItem(content, 'steps', step.id, { photo }),
  };

  function addCheck(index: number): void {
    const item = createChecklistItem({ id: generateId() });
    session.editor.edit((content) => insertChecklistItem(content, step.id, index, item));
    requestFocus(session, item.id);
  }

  return (
    <View style={styles.details}>
      {notes.map((note) => (
        <SafetyNoteEditor key={note.id} note={note} />
      ))}
      <PhotoSlot
        photo={step.photo}
        label={photoTarget.title}
        isStoring={isStoringPhoto}
        onMarkUp={() => openMarkup(photoTarget)}
      />
      {step.checklist.length > 0 && (
        <View style={styles.checklist}>
          {step.checklist.map((item, index) => (
            <ChecklistItemEditor
              key={item.id}
              stepId={step.id}
              item={item}
              label={`Check ${index + 1} of step ${stepNumber}`}
              onAddNext={() => addCheck(index + 1)}
            />
          ))}
        </View>
      )}
      <View style={styles.tools}>
        <IconButton
          variant="filled"
          icon={Camera}
          label={step.photo ? 'Change photo' : 'Add photo'}
          onPress={() => openPhotoMenu(photoTarget)}
          style={styles.tool}
        />
        <DictateStepButton stepId={step.id} stepNumber={stepNumber} style={styles.tool} />
        <IconButton
          variant="filled"
          icon={ListPlus}
          label="Add check"
          onPress={() => addCheck(step.checklist.length)}
          style={styles.tool}
        />
        <IconButton
          variant="filled"
          icon={TriangleAlert}
          label="Add safety note"
          onPress={() =>
            session.runAction(() => addSafetyNote(session, dialogs, { id: generateId(), stepId: step.id }))
          }
          style={styles.tool}
        />
        <CriticalToggle step={step} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  details: { gap: 10, paddingHorizontal: 12, paddingBottom: 12 },
  checklist: { marginVertical: -6 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tool: { flexGrow: 1 },
  toggle: {
    flexGrow: 1,
    minWidth: 96,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  checkedToggle: { backgroundColor: colors.dangerSubtle },
}));
