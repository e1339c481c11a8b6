import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsDialogOpen } from './dialogs/dialog-provider';

/** While `isEnabled`, Android's back button or gesture calls `onBack` instead of leaving the screen. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  // The latest subscription wins, so a screen that subscribed under an open dialog would take its button.
  const isUnderDialog = useIsDialogOpen();
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || isUnderDialog || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled, isUnderDialog]);
}
