import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';

import { isPermissionRefused, useDevicePermission } from '../../data/use-device-permission';
import { useServices } from '../../services/services-context';
import { Button, IconButton } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { requestFocus, useDraftSession } from '../builder/draft/draft-session';
import { LiveNoteCard } from './live-note-card';
import { MICROPHONE_OFF_TITLE } from './microphone-off-banner';
import { useStepRecording } from './use-step-recording';
import { useRequestVoiceAccess } from './voice-access';

function DictationSheet({
  sopId,
  stepId,
  onDone,
}: {
  sopId: string;
  stepId: string;
  onDone(): void;
}): ReactNode {
  return (
    <>
      <LiveNoteCard {...useStepRecording(sopId, stepId, onDone)} />
      <Button label="Done" onPress={onDone} />
    </>
  );
}

interface DictateStepButtonProps {
  stepId: string;
  stepNumber: number;
  style: StyleProp<ViewStyle>;
}

/** Adds speech to the end of a step's text. */
export function DictateStepButton({ stepId, stepNumber, style }: DictateStepButtonProps): ReactNode {
  const session = useDraftSession();
  const dialogs = useDialogs();
  const { microphone, device } = useServices();
  const requestVoiceAccess = useRequestVoiceAccess();
  const isOff = isPermissionRefused(useDevicePermission(microphone, { shouldAsk: false }).status);

  async function offerSettings(): Promise<void> {
    const shouldOpenSettings = await dialogs.confirm({
      title: MICROPHONE_OFF_TITLE,
      message: 'Allow the microphone in Settings to dictate steps.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Type instead',
    });
    if (shouldOpenSettings) await device.openSettings();
    else requestFocus(session, stepId);
  }

  async function dictateStep(): Promise<void> {
    Keyboard.dismiss();
    if (!(await requestVoiceAccess())) return offerSettings();
    await dialogs.showSheet({ title: `Dictate step ${stepNumber}` }, (close) => (
      <DictationSheet sopId={session.editor.sopId} stepId={stepId} onDone={() => close()} />
    ));
  }

  return (
    <IconButton
      variant="filled"
      icon={isOff ? MicOff : Mic}
      color={isOff ? 'textMuted' : 'text'}
      label="Dictate step"
      onPress={() => session.runAction(dictateStep)}
      style={style}
    />
  );
}
