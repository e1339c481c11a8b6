import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useSessionState } from '../../data/client-provider';
import { useServices } from '../../services/services-context';
import { DialogProvider } from '../../ui/dialogs/dialog-provider';
import { useTheme } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';
import { OneDriveProvider } from '../backup/onedrive-provider';
import { useBackgroundSync } from '../startup/use-background-sync';
import { useVoiceJobs } from '../voice/use-voice-jobs';

export function RootLayout(): ReactNode {
  const { device } = useServices();
  const { colors } = useTheme();
  const { client } = useSessionState();
  useBackgroundSync();
  useVoiceJobs();
  useEffect(() => device.hideSplashScreen(), [device]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <OneDriveProvider>
          <DialogProvider>
            <Stack
              screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
            >
              <Stack.Protected guard={client !== null}>
                <Stack.Screen name="(workspace)" />
              </Stack.Protected>
              <Stack.Protected guard={client === null}>
                <Stack.Screen name="onboarding" />
              </Stack.Protected>
            </Stack>
          </DialogProvider>
        </OneDriveProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
