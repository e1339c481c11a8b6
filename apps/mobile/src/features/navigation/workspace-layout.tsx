import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionState } from '../../data/client-provider';
import { useWorkspaceQuery } from '../../data/use-client-query';
import { useTheme } from '../../ui/theme';
import { FailureScreen } from '../startup/failure-screen';
import { useTrashPurge } from '../startup/use-trash-purge';

/** No screen is a native modal: dialogs are drawn in the root view, and a modal would cover them. */
function WorkspaceStack(): ReactNode {
  const { colors } = useTheme();
  const { data: workspace, error, isPending, refetch } = useWorkspaceQuery();
  useTrashPurge();

  if (isPending) return null;
  if (!workspace)
    return (
      <FailureScreen
        title="This workspace could not be opened"
        error={error}
        onRetry={() => void refetch()}
      />
    );
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="photo/[mediaId]" options={{ animation: 'fade', gestureEnabled: false }} />
    </Stack>
  );
}

/** The key discards every screen's state when the user switches workspaces. */
export function WorkspaceLayout(): ReactNode {
  const { client } = useSessionState();
  return client && <WorkspaceStack key={client.instanceId} />;
}
