import { router } from 'expo-router';
import { useState } from 'react';

import { useSessionState } from '../../data/client-provider';
import { useRootNavigation } from '../navigation/use-root-navigation';

/** Returns a function that shows the Library after a restore or an import. */
export function useShowLibrary(): () => void {
  const { navigateHome } = useRootNavigation();
  const [isOverOnboarding] = useState(useSessionState().client === null);
  // The first workspace takes onboarding out of the stack, which leaves nothing to dismiss.
  return isOverOnboarding ? () => router.replace('/') : navigateHome;
}
