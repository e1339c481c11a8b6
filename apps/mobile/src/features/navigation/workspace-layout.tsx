import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '../../ui/theme';

/** No screen is a native modal: dialogs are drawn in the root view, and a modal would cover them. */
export function WorkspaceLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="photo/[mediaId]" options={{ animation: 'fade', gestureEnabled: false }} />
    </Stack>
  );
}
