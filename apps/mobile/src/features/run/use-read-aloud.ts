import type { RevisionView } from '@sop/client';
import { listStepUtterances } from '@sop/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/services-context';
import { showErrorToast } from '../../ui/toast';
import { getOutOfUseWarning } from './run-frame';

function listUtterances(view: RevisionView, stepIndex: number | null): string[] {
  if (view.revision.suspension) return ['Stop. This revision has been suspended. Do not use it.'];
  const stepUtterances = stepIndex === null ? [] : listStepUtterances(view.content, stepIndex);
  const warning = getOutOfUseWarning(view);
  return warning === null || stepUtterances.length === 0 ? stepUtterances : [warning, ...stepUtterances];
}

/** While on, reads each step aloud as it appears. `stepIndex` is null while no step is on screen. */
export function useReadAloud(
  view: RevisionView,
  stepIndex: number | null,
): { isReadingAloud: boolean; toggleReadAloud(): void } {
  const { speaker } = useServices();
  const [isReadingAloud, setIsReadingAloud] = useState(false);
  const isFocused = useIsFocused();
  // `view` is a new object after each answer, so the effect depends on the text, and does not start again.
  const script = isReadingAloud && isFocused ? listUtterances(view, stepIndex).join('\n') : '';

  useEffect(() => {
    if (script === '') return;
    let isCancelled = false;
    // Android refuses an utterance above 4,000 characters, so each line is spoken separately.
    async function speakLines(): Promise<void> {
      for (const line of script.split('\n').filter(Boolean)) {
        const isSpoken = await speaker.speak(line);
        if (isCancelled) return;
        // The action must not be read without the warning before it.
        if (!isSpoken) {
          setIsReadingAloud(false);
          return showErrorToast('Reading aloud stopped. Read this step on the screen.');
        }
      }
    }
    void speakLines();
    return () => {
      isCancelled = true;
      speaker.stop();
    };
  }, [script, speaker]);

  return { isReadingAloud, toggleReadAloud: () => setIsReadingAloud((current) => !current) };
}
