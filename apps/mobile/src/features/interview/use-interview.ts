import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useClient } from '../../data/client-provider';
import { formatError } from '../../data/format-error';
import { useDevicePermission } from '../../data/use-device-permission';
import { useServices } from '../../services/services-context';
import { showErrorToast } from '../../ui/toast';
import { useDraftSession } from '../builder/draft/draft-session';
import { useRecorderServices } from '../voice/use-recorder-services';
import { useRequestVoiceAccess } from '../voice/voice-access';
import { InterviewController } from './interview-controller';

/** Opens the draft's interview, by voice while the microphone is allowed and typed while it is not. */
export function useInterview(): { controller: InterviewController; isMicrophoneOff: boolean } {
  const client = useClient();
  const services = useRecorderServices();
  const { editor } = useDraftSession();
  const requestVoiceAccess = useRequestVoiceAccess();
  const { status } = useDevicePermission(useServices().microphone, { shouldAsk: true });
  const isMicrophoneOn = status === null ? null : status === 'granted';
  const [controller] = useState(
    () => new InterviewController(client, editor.sopId, editor.getContent().documentType, services),
  );

  useEffect(() => controller.open(), [controller]);

  useEffect(() => {
    if (isMicrophoneOn === false) controller.startTyping();
    if (!isMicrophoneOn) return;
    let isActive = true;
    requestVoiceAccess().then(
      () => isActive && controller.askQuestion(),
      (error: unknown) => showErrorToast(formatError(error)),
    );
    let shouldResume = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        // A call may have paused the recording just before it covered the app.
        shouldResume = controller.isHandsFree() || controller.store.getState().endCause === 'interrupted';
        controller.pause('interrupted');
      } else if (appState === 'active' && shouldResume) {
        shouldResume = false;
        controller.askQuestion();
      }
    });
    return () => {
      isActive = false;
      subscription.remove();
    };
  }, [controller, isMicrophoneOn, requestVoiceAccess]);

  return { controller, isMicrophoneOff: isMicrophoneOn === false };
}
