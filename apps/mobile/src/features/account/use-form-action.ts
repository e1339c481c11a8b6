import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAction } from '../../data/use-action';
import { formatError } from '../../data/format-error';
import { useServices } from '../../services/services-context';

export interface FormFailure {
  error: unknown;
  message: string;
}

interface FormAction {
  submitForm(action: () => Promise<unknown>): void;
  isBusy: boolean;
  /** The failure of the last action, until the next one starts. */
  failure: FormFailure | null;
  clearFailure(): void;
}

/** Like `useAction`, for a form that shows a failure in place. */
export function useFormAction(): FormAction {
  const { device } = useServices();
  const { runAction, isBusy } = useAction();
  const [failure, setFailure] = useState<FormFailure | null>(null);

  function submitForm(action: () => Promise<unknown>): void {
    runAction(async () => {
      setFailure(null);
      try {
        await action();
      } catch (error) {
        device.playHaptic('error');
        // On a small phone the keyboard would cover the message.
        Keyboard.dismiss();
        setFailure({ error, message: formatError(error) });
      }
    });
  }

  return { submitForm, isBusy, failure, clearFailure: () => setFailure(null) };
}
