import { startVoiceJobs } from '@sop/client';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSession } from '../../data/client-provider';
import { useServices } from '../../services/services-context';

/** Transcribes and drafts while the app runs, and retries at once on a reconnect or a return to the foreground. */
export function useVoiceJobs(): void {
  const session = useSession();
  const { network, microphone, speechRecognizer } = useServices();

  useEffect(() => {
    // Unknown counts as offline, and the first report of a connection then retries the jobs.
    let isOnline = false;
    const jobs = startVoiceJobs(session, {
      recordings: microphone,
      recognizer: speechRecognizer,
      isOnline: () => isOnline,
    });
    const unsubscribe = network.subscribe((isNowOnline) => {
      const isReconnect = isNowOnline && !isOnline;
      isOnline = isNowOnline;
      if (isReconnect) jobs.retry();
    });
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') jobs.retry();
    });
    return () => {
      unsubscribe();
      subscription.remove();
      jobs.stop();
    };
  }, [session, network, microphone, speechRecognizer]);
}
