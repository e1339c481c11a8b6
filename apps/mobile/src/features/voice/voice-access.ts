import { getPreferences, retryVoiceJobs, setPreference, type Client } from '@sop/client';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useCallback } from 'react';

import { useClient } from '../../data/client-provider';
import { useServices } from '../../services/services-context';
import { useDialogs, type Dialogs } from '../../ui/dialogs/use-dialogs';

export async function setOnlineRecognition(client: Client, choice: 'allowed' | 'refused'): Promise<void> {
  await setPreference(client, 'onlineRecognition', choice);
  await retryVoiceJobs(client);
}

async function askForOnlineRecognition(client: Client, dialogs: Dialogs): Promise<void> {
  const choice = await dialogs.choose<'allowed' | 'refused'>({
    title: 'Use the online speech service?',
    message: 'This phone cannot turn speech into text by itself. You can change this in Settings.',
    choices: [
      {
        value: 'allowed',
        label: 'Use the online service',
        description: 'What you say goes to the phone’s speech provider, such as Apple or Google',
        icon: Cloud,
      },
      {
        value: 'refused',
        label: 'Do not use it',
        description: 'You can still record, with no live text or voice commands',
        icon: Smartphone,
      },
    ],
  });
  if (choice) await setOnlineRecognition(client, choice);
}

/** Returns a function that asks for what recording needs and has never been asked. It resolves false without the microphone. */
export function useRequestVoiceAccess(): () => Promise<boolean> {
  const client = useClient();
  const dialogs = useDialogs();
  const { microphone, speechRecognizer } = useServices();
  return useCallback(async () => {
    const status = await microphone.getPermission();
    if ((status === 'undetermined' ? await microphone.requestPermission() : status) !== 'granted')
      return false;
    const { modes } = await speechRecognizer.getRecognitionSupport();
    const needsOnlineService = modes.includes('online') && !modes.includes('on_device');
    if (needsOnlineService && (await getPreferences(client)).onlineRecognition === null)
      await askForOnlineRecognition(client, dialogs);
    return true;
  }, [client, dialogs, microphone, speechRecognizer]);
}
