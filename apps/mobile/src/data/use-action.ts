import { useCallback, useRef, useState } from 'react';

import { useServices } from '../services/services-context';
import { showErrorToast } from '../ui/toast';
import { formatError } from './format-error';

interface Action {
  /** Runs `action` and shows its failure. A call while another is running is ignored, so a double tap acts once. */
  runAction(action: () => Promise<unknown>): void;
  isBusy: boolean;
}

export function useAction(): Action {
  const { device } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const isRunningRef = useRef(false);

  const runAction = useCallback<Action['runAction']>(
    (action) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsBusy(true);
      void (async () => {
        try {
          await action();
        } catch (error) {
          device.playHaptic('error');
          showErrorToast(formatError(error));
        } finally {
          isRunningRef.current = false;
          setIsBusy(false);
        }
      })();
    },
    [device],
  );
  return { runAction, isBusy };
}
