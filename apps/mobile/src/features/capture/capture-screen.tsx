import {
  countFreeSteps,
  createStep,
  findStep,
  findStepIndex,
  insertSteps,
  updateItem,
  type Photo,
} from '@sop/domain';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatError, UserFacingError } from '../../data/format-error';
import { useServices } from '../../services/services-context';
import { Button, IconButton } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { navigateBack, Screen, ScreenHeader } from '../../ui/screen';
import { formatCount } from '../../ui/text';
import { ForcedDarkTheme, MIN_TOUCH_SIZE } from '../../ui/theme';
import { showErrorToast, useToastClearance } from '../../ui/toast';
import { useAndroidBack } from '../../ui/use-android-back';
import { DraftGate } from '../builder/draft/draft-gate';
import { useDraftContent, useDraftSession } from '../builder/draft/draft-session';
import { editWithUndoToast, formatPhotoChange, STEP_LIMIT_MESSAGE } from '../builder/draft/edit-toasts';
import { SaveFailureBanner, SaveStatus } from '../builder/draft/save-status';
import { deleteStep } from '../builder/steps/step-actions';
import { routes } from '../navigation/routes';
import { useRequestVoiceAccess } from '../voice/voice-access';
import { CameraPanel } from './camera-panel';
import { StepNotePanel } from './step-note-panel';
import { StepStrip } from './step-strip';
import { useStorePhoto } from './use-store-photo';
import { VoiceNotePanel } from './voice-note-panel';

/** The shutter's row is this much taller than a screen's bottom bar. */
const SHUTTER_TOAST_CLEARANCE = 28;

type StepView = 'voice' | 'text' | 'retake';

function Capture(): ReactNode {
  const { editor, runAction } = useDraftSession();
  const { generateId } = useServices();
  const dialogs = useDialogs();
  const storePhotoFromUri = useStorePhoto(editor.sopId);
  const requestVoiceAccess = useRequestVoiceAccess();
  const steps = useDraftContent((content) => content.steps);
  const [isTorchOn, setIsTorchOn] = useState(false);
  /** The step whose note or retake is on screen. Without one, the camera adds a step. */
  const [openStep, setOpenStep] = useState<{ id: string; view: StepView } | null>(null);
  /** The author's last choice holds for the next shots. */
  const [prefersTyping, setPrefersTyping] = useState(false);
  const stepIndex = steps.findIndex(({ id }) => id === openStep?.id);
  const step = steps[stepIndex];
  const isRetaking = step !== undefined && openStep?.view === 'retake';

  const openNote = (id: string | undefined): void => setOpenStep(id ? { id, view: 'text' } : null);
  const closeStep = (): void => openNote(isRetaking ? step.id : undefined);
  const finishCapture = (): void => router.replace(routes.builder(editor.sopId));
  useAndroidBack(useIsFocused() && step !== undefined, closeStep);
  useToastClearance(SHUTTER_TOAST_CLEARANCE);

  async function promptForNote(id: string | undefined, shouldType = prefersTyping): Promise<void> {
    setPrefersTyping(shouldType);
    if (id && !shouldType && (await requestVoiceAccess())) setOpenStep({ id, view: 'voice' });
    else openNote(id);
  }

  function requireFreeSteps(): number {
    const freeStepCount = countFreeSteps(editor.getContent());
    if (freeStepCount === 0) throw new UserFacingError(STEP_LIMIT_MESSAGE);
    return freeStepCount;
  }

  function appendStep(photo: Photo | null): string {
    requireFreeSteps();
    const newStep = createStep({ id: generateId(), photo });
    editor.edit((content) => insertSteps(content, content.steps.length, [newStep]));
    return newStep.id;
  }

  /** One unreadable image does not stop the others. */
  async function appendPhotoSteps(uris: string[]): Promise<void> {
    const stepIds: string[] = [];
    const errors: unknown[] = [];
    for (const uri of uris) {
      try {
        stepIds.push(appendStep(await storePhotoFromUri(uri)));
      } catch (error) {
        errors.push(error);
      }
    }
    await promptForNote(stepIds[0]);
    if (errors.length > 0)
      showErrorToast(`${formatCount(errors.length, 'photo')} could not be added. ${formatError(errors[0])}`);
  }

  async function replacePhoto(stepId: string, [uri]: string[]): Promise<void> {
    if (!uri) return;
    const photo = await storePhotoFromUri(uri);
    const message = formatPhotoChange(findStep(editor.getContent(), stepId)?.photo ?? null);
    editWithUndoToast(editor, message, (content) => updateItem(content, 'steps', stepId, { photo }));
    if (findStep(editor.getContent(), stepId)?.text) openNote(stepId);
    else await promptForNote(stepId);
  }

  function openNextNote(stepId: string): Promise<void> {
    const content = editor.getContent();
    const laterSteps = content.steps.slice(findStepIndex(content, stepId) + 1);
    return promptForNote(laterSteps.find(({ text }) => text === '')?.id);
  }

  function renderPanel(): ReactNode {
    const torchProps = { isTorchOn, onTorchChange: setIsTorchOn };
    if (!step) {
      return (
        <CameraPanel
          {...torchProps}
          getMaxImageCount={requireFreeSteps}
          onImages={appendPhotoSteps}
          trailingControl={
            <IconButton
              variant="large"
              icon={KeyboardIcon}
              label="Type a step without a photo"
              onPress={() => runAction(async () => openNote(appendStep(null)))}
            />
          }
        >
          {steps.length > 0 && <StepStrip steps={steps} onOpen={openNote} />}
        </CameraPanel>
      );
    }
    if (isRetaking)
      return (
        <CameraPanel
          {...torchProps}
          getMaxImageCount={() => 1}
          onImages={(uris) => replacePhoto(step.id, uris)}
        />
      );
    const startRetake = (): void => setOpenStep({ id: step.id, view: 'retake' });
    if (openStep?.view === 'voice')
      return (
        <VoiceNotePanel
          key={step.id}
          step={step}
          onRetake={startRetake}
          onType={() => promptForNote(step.id, true)}
          onNext={() => openNextNote(step.id)}
          onFinish={finishCapture}
        >
          <StepStrip steps={steps} onOpen={openNote} />
        </VoiceNotePanel>
      );
    return (
      <StepNotePanel
        step={step}
        stepNumber={stepIndex + 1}
        onRetake={startRetake}
        onSpeak={() => runAction(() => promptForNote(step.id, false))}
        onDelete={() => runAction(() => deleteStep(editor, dialogs, step.id))}
        onNext={() => runAction(() => openNextNote(step.id))}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        backKind={step ? 'back' : 'close'}
        title={`Step ${(step ? stepIndex : steps.length) + 1}`}
        onBack={step ? closeStep : navigateBack}
      >
        {steps.length > 0 && <SaveStatus />}
        <Button label="Finish" onPress={finishCapture} style={styles.finish} />
      </ScreenHeader>
      <SaveFailureBanner />
      {renderPanel()}
    </Screen>
  );
}

export function CaptureScreen(): ReactNode {
  return (
    <ForcedDarkTheme>
      <StatusBar style="light" />
      <DraftGate>{() => <Capture />}</DraftGate>
    </ForcedDarkTheme>
  );
}

const styles = StyleSheet.create({
  finish: {
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: 8,
    marginRight: 12,
    marginVertical: 6,
    paddingHorizontal: 20,
  },
});
