import { useEffect } from 'react';

import type { DialogControls } from './dialogs/dialog-provider';
import { useAndroidBack } from './use-android-back';

/** For a dialog without a closing animation: Android's back closes it, and closing removes it at once. */
export function useFullScreenDialog({ isOpen, close, remove }: DialogControls<never>): void {
  useAndroidBack(isOpen, () => close());
  useEffect(() => {
    if (!isOpen) remove();
  }, [isOpen, remove]);
}
