import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionState } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PHASE_APPEARANCES } from '../sync/sync-texts';
import { useTeamExit } from '../teams/use-team-exit';

export function RemovedMemberState(): ReactNode {
  const { client, workspaces } = useSessionState();
  const { confirmForget } = useTeamExit();
  const { runAction } = useAction();
  const team = workspaces.find((workspace) => workspace.client === client);
  return (
    <>
      <EmptyState
        {...PHASE_APPEARANCES.removed}
        message="Its procedures were cleared from this phone. To come back, ask a team owner for a new invite."
        action={{ label: 'Open Settings', onPress: () => router.navigate('/settings') }}
      />
      {team && (
        <Button
          variant="text"
          label="Remove from this phone"
          onPress={() => runAction(() => confirmForget(team))}
        />
      )}
    </>
  );
}
