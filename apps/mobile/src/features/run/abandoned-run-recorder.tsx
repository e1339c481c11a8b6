import { MS_PER_MINUTE } from '@sop/domain';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useClient } from '../../data/client-provider';
import { useIsDialogOpen } from '../../ui/dialogs/dialog-provider';
import { showErrorToast } from '../../ui/toast';
import { routes } from '../navigation/routes';
import { FAILURE_TIMEOUT_MINUTES, recordAbandonedRuns } from './abandoned-runs';

const FAILURE_TIMEOUT_MS = FAILURE_TIMEOUT_MINUTES * MS_PER_MINUTE;

/**
 * Records a run with a failed critical check when the app enters the background, where no timer fires, or
 * when the timeout has passed. It is a component so that a navigation renders nothing else again.
 */
export function AbandonedRunRecorder(): ReactNode {
  const client = useClient();
  const pathname = usePathname();
  const isDialogOpen = useIsDialogOpen();

  const recordRuns = useEffectEvent(async (minAgeMs: number) => {
    try {
      for (const { sopId, run, content } of await recordAbandonedRuns(client, minAgeMs)) {
        if (pathname === `/sop/${sopId}/run`) router.replace(routes.record(run.id));
        else showErrorToast(`A failed run of ${content.code} was left open. It is now in Records.`);
      }
    } catch (error) {
      // The run stays stored, and the next check tries again.
      console.warn(error);
    }
  });

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    // A dialog can hold typed text, and its gallery or permission prompt sends an Android app to the background.
    const isLeaving = appState === 'background' && !isDialogOpen;
    void recordRuns(isLeaving ? 0 : FAILURE_TIMEOUT_MS);
  });

  useEffect(() => {
    void recordRuns(FAILURE_TIMEOUT_MS);
    const timer = setInterval(() => void recordRuns(FAILURE_TIMEOUT_MS), MS_PER_MINUTE);
    const subscription = AppState.addEventListener('change', (appState) => handleAppState(appState));
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [client]);
  return null;
}
