import { router } from 'expo-router';

import { useSession } from '../../data/client-provider';

interface RootNavigation {
  /** Closes every screen, and shows the Library, or onboarding when there is no workspace. */
  navigateHome(): void;
  /** Goes back, or home from a screen that has nothing behind it. */
  leaveScreen(): void;
}

/** For the screens that can be open without a workspace, or that change the workspace on screen. */
export function useRootNavigation(): RootNavigation {
  const { store } = useSession();

  function navigateHome(): void {
    // The first workspace takes onboarding out of the stack, and `dismissTo` would then replace only the top screen.
    if (router.canDismiss()) router.dismissAll();
    router.dismissTo(store.getState().client ? '/' : '/onboarding');
  }

  return { navigateHome, leaveScreen: () => (router.canGoBack() ? router.back() : navigateHome()) };
}
