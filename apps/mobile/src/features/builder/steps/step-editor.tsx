import { findStep, getItemPath } from '@sop/domain';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useStore } from 'zustand';

import { useServices } from '../../../services/services-context';
import { Icon } from '../../../ui/icon';
import { PhotoThumbnail } from '../../../ui/sop/photo';
import { StepNumber } from '../../../ui/sop/step-number';
import { Text } from '../../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, RADII } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useIsLargeText } from '../../../ui/use-is-large-text';
import { useIsNarrowScreen } from '../../../ui/use-is-narrow-screen';
import { DictationNotes } from '../../voice/dictation-notes';
import { useBuilderViewStore } from '../builder-view';
import { DraftStepComments } from '../draft-comments';
import { useDraftContent } from '../draft/draft-session';
import { PhotoUploadBadge } from '../draft/photo-upload-badge';
import { HintBadges } from '../hints/hint-badges';
import { PlaceholderChips } from '../placeholders/placeholder-chips';
import { StepDetails } from './step-details';
import { StepSummary } from './step-summary';
import { STEP_ROW_HEIGHT, StepText } from './step-text';
import { useStepActions } from './use-step-actions';

/** A scroll that starts on the handle moves sooner than this, so it does not reorder by accident. */
const DRAG_DELAY_MS = 200;

interface DragHandleProps {
  stepNumber: number;
  isActive: boolean;
  onPress(): void;
}

/** A long press drags the step, and a tap opens its menu. The active step shows the menu's icon. */
function DragHandle({ stepNumber, isActive, onPress }: DragHandleProps): ReactNode {
  const startDrag = useReorderableDrag();
  const { device } = useServices();
  return (
    <Touchable
      aria-label={`Move or delete step ${stepNumber}`}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={() => {
        device.playHaptic('selection');
        startDrag();
      }}
      onPress={() => onPress()}
      style={useStyles().handle}
    >
      <Icon icon={isActive ? EllipsisVertical : GripVertical} color="textMuted" />
    </Touchable>
  );
}

/** Subscribes to its own step, so typing in one step renders no other. */
export const StepEditor = memo(function StepEditor({
  stepId,
  stepNumber,
}: {
  stepId: string;
  stepNumber: number;
}): ReactNode {
  const styles = useStyles();
  const viewStore = useBuilderViewStore();
  const step = useDraftContent((content) => findStep(content, stepId));
  const isActive = useStore(viewStore, (view) => view.activeStepId === stepId);
  const actions = useStepActions();
  const isLargeText = useIsLargeText();
  const isPhotoBelowHandle = useIsNarrowScreen() || isLargeText;
  if (!step) return null;

  function toggleDetails(): void {
    Keyboard.dismiss();
    viewStore.setState({ activeStepId: isActive ? null : stepId });
  }

  return (
    <View style={styles.cell}>
      {step.sectionTitle ? (
        <Touchable
          aria-label={`Section: ${step.sectionTitle}`}
          accessibilityHint="Renames or removes it"
          onPress={() => actions.openSectionPrompt(stepId)}
          style={styles.section}
        >
          <Text variant="labelStrong" color="primary" style={styles.sectionTitle}>
            {step.sectionTitle}
          </Text>
          <Icon icon={PencilLine} size={15} color="primary" />
        </Touchable>
      ) : null}
      <View style={[styles.card, isActive && styles.activeCard]}>
        <View style={styles.row}>
          <Touchable
            aria-label={`Tools for step ${stepNumber}`}
            aria-expanded={isActive}
            onPress={toggleDetails}
            style={styles.number}
          >
            <StepNumber value={stepNumber} />
          </Touchable>
          <StepText step={step} stepNumber={stepNumber} isActive={isActive} />
          <View style={isPhotoBelowHandle ? styles.trailingColumn : styles.row}>
            {step.photo && !isActive && (
              <Touchable
                aria-label={`Show photo of step ${stepNumber}`}
                onPress={toggleDetails}
                style={isPhotoBelowHandle ? styles.stackedThumbnail : styles.thumbnail}
              >
                <PhotoThumbnail photo={step.photo} size={MIN_TOUCH_SIZE} />
              </Touchable>
            )}
            <DragHandle
              stepNumber={stepNumber}
              isActive={isActive}
              onPress={() => actions.openStepMenu(stepId)}
            />
          </View>
        </View>
        {isActive && (
          <PlaceholderChips
            texts={[step.text, ...step.checklist.map((item) => item.text)]}
            style={styles.chips}
          />
        )}
        <HintBadges isShown={(hint) => hint.stepId === stepId} style={styles.badges} />
        <DictationNotes itemPath={getItemPath('steps', stepId)} style={styles.dictation} />
        {isActive ? (
          <StepDetails step={step} stepNumber={stepNumber} />
        ) : (
          <StepSummary step={step} onPress={toggleDetails} />
        )}
        {step.photo && !isActive && (
          <PhotoUploadBadge mediaId={step.photo.mediaId} style={styles.uploadBadge} />
        )}
        <DraftStepComments stepId={stepId} stepNumber={stepNumber} />
      </View>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  cell: { paddingBottom: 10 },
  section: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: -6 },
  sectionTitle: { flexShrink: 1 },
  // Border and padding add up to the same width in both states, so the text does not reflow on focus.
  card: {
    padding: 1,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCard: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  number: { minWidth: STEP_ROW_HEIGHT, minHeight: STEP_ROW_HEIGHT, padding: 12 },
  // The badges' touch targets take in the space around them.
  badges: { marginTop: -14, paddingLeft: STEP_ROW_HEIGHT, paddingRight: 12 },
  chips: { marginTop: -14, paddingHorizontal: 12 },
  dictation: { paddingHorizontal: 12, paddingBottom: 12 },
  thumbnail: { marginLeft: 8, paddingVertical: 10 },
  trailingColumn: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  stackedThumbnail: { marginTop: -8, paddingLeft: 8, paddingRight: 8, paddingBottom: 10 },
  uploadBadge: { marginTop: -4, paddingLeft: STEP_ROW_HEIGHT, paddingRight: 12, paddingBottom: 12 },
  handle: { width: MIN_TOUCH_SIZE, height: STEP_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}));
