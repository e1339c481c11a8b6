import { router } from 'expo-router';
import { useState } from 'react';

import { useSessionState } from '../../data/client-provider';
import { useRootNavigation } from './use-root-navigation';

/** Returns a function that shows the Library after a workspace was restored, imported or uploaded. */
export function useShowLibrary(): () => void {
  const { navigateHome } = useRootNavigation();
  const [isOverOnboarding] = useState(useSessionState().client === null);
  return () => {
    // The first workspace takes onboarding out of the stack, which leaves nothing to dismiss.
    if (isOverOnboarding) return router.replace('/');
    navigateHome();
    // A workspace that stays on screen keeps its selected tab.
    router.navigate('/');
  };
}
