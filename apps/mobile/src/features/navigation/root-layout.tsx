import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useWorkspaceQuery } from '../../data/use-client-query';
import { useServices } from '../../services/services-context';
import { DialogProvider } from '../../ui/dialogs/dialog-provider';
import { useTheme } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';
import { FailureScreen } from '../startup/failure-screen';
import { useTrashPurge } from '../startup/use-trash-purge';

export function RootLayout(): ReactNode {
  const { device } = useServices();
  const { colors } = useTheme();
  const { data: workspace, error, isPending, refetch } = useWorkspaceQuery();
  useTrashPurge();
  useEffect(() => {
    if (!isPending) device.hideSplashScreen();
  }, [device, isPending]);

  if (isPending) return null;
  if (workspace === undefined)
    return <FailureScreen title="SOP Builder could not start" error={error} onRetry={() => void refetch()} />;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <DialogProvider>
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
            <Stack.Protected guard={workspace !== null}>
              <Stack.Screen name="(workspace)" />
            </Stack.Protected>
            <Stack.Protected guard={workspace === null}>
              <Stack.Screen name="onboarding" />
            </Stack.Protected>
          </Stack>
        </DialogProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
