import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Linking } from 'react-native';
import type { Device, HapticKind } from '../services';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** For native calls whose failure the user can neither fix nor needs to know. */
function logRejection(operationName: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => console.warn(`${operationName} failed`, error));
}

/** Keeps the splash screen until `hideSplashScreen`. It must be called before the first render. */
export function keepSplashScreenVisible(): void {
  logRejection('preventAutoHideAsync', preventAutoHideAsync());
}

export const device: Device = {
  playHaptic(kind) {
    logRejection(`Haptic "${kind}"`, HAPTIC_PLAYERS[kind]());
  },

  keepScreenAwake() {
    // With a tag per call, the screen stays on until every caller has released it.
    const tag = randomUUID();
    logRejection('activateKeepAwakeAsync', activateKeepAwakeAsync(tag));
    return () => logRejection('deactivateKeepAwake', deactivateKeepAwake(tag));
  },

  openSettings: () => Linking.openSettings(),

  async openUrl(url) {
    await Linking.openURL(url);
  },

  hideSplashScreen: hide,

  appVersion: Constants.expoConfig?.version ?? 'unknown',
};
