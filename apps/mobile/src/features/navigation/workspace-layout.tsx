import { hasPermission } from '@sop/domain';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionState } from '../../data/client-provider';
import { useWorkspaceQuery } from '../../data/use-client-query';
import { WorkspaceSwitcherContext } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { AbandonedRunRecorder } from '../run/abandoned-run-recorder';
import { FailureScreen } from '../startup/failure-screen';
import { useTrashPurge } from '../startup/use-trash-purge';
import { useWorkspaceSwitcher } from '../teams/use-workspace-switcher';

const TEAM_OWNER_ROUTES = ['member/[memberId]', 'member-log', 'invites', 'new-invite', 'invite/[inviteId]'];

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
  const isOwner = hasPermission(workspace.member, 'manageWorkspace');
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="photo/[mediaId]" options={{ animation: 'fade', gestureEnabled: false }} />
      <Stack.Protected guard={isOwner}>
        <Stack.Screen name="categories" />
      </Stack.Protected>
      <Stack.Protected guard={isOwner && workspace.mode === 'team'}>
        {TEAM_OWNER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}

/** The key discards every screen's state when the user switches workspaces. */
export function WorkspaceLayout(): ReactNode {
  const { client, workspaces } = useSessionState();
  const openSwitcher = useWorkspaceSwitcher();
  return (
    <WorkspaceSwitcherContext value={workspaces.length > 1 ? openSwitcher : null}>
      {client && <WorkspaceStack key={client.instanceId} />}
      {client && <AbandonedRunRecorder />}
    </WorkspaceSwitcherContext>
  );
}
