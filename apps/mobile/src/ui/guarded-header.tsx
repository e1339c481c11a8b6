import { Stack, useIsFocused } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { useAction } from '../data/use-action';
import { useDialogs } from './dialogs/use-dialogs';
import { navigateBack, ScreenHeader } from './screen';
import { useAndroidBack } from './use-android-back';

interface GuardedHeaderProps extends ComponentProps<typeof ScreenHeader> {
  hasChanges: boolean;
  /** Replaces the question about typed text. Resolves true to leave. */
  confirmDiscard?(): Promise<boolean>;
}

/** The header of a form. While it `hasChanges`, its button and Android's back ask first, and iOS's swipe is off. */
export function GuardedHeader({
  hasChanges,
  confirmDiscard,
  onBack = navigateBack,
  ...props
}: GuardedHeaderProps): ReactNode {
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const askToDiscard = confirmDiscard ?? dialogs.confirmDiscard;

  function confirmBack(): void {
    runAction(async () => {
      if (await askToDiscard()) onBack();
    });
  }

  useAndroidBack(useIsFocused() && hasChanges, confirmBack);
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: !hasChanges }} />
      <ScreenHeader {...props} onBack={hasChanges ? confirmBack : onBack} />
    </>
  );
}
