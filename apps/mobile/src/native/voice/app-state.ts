import { AppState } from 'react-native';

export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** Includes the lock screen. iOS's "inactive" state, such as under Control Center, leaves audio running. */
export function addBackgroundListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') listener();
  });
  return () => subscription.remove();
}

export async function waitForForeground(): Promise<void> {
  if (!isInBackground()) return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') return;
      subscription.remove();
      resolve();
    });
  });
}
