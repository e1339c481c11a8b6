import { findSoloEntry, selectWorkspace, startSoloWorkspace } from '@sop/client';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { useSession, useSessionState } from '../../data/client-provider';
import { formatServerErrorReason } from '../../data/format-error';
import { QueryFallback } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { ListGroup, ListRow } from '../../ui/list';
import { Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { AccountRow } from '../account/account-row';
import { QueryFailureBanner } from '../account/server-failure';
import { useAccountOverview } from '../account/use-server-query';
import { useRootNavigation } from '../navigation/use-root-navigation';
import { useTeamExit } from './use-team-exit';
import { getWorkspaceIcon, useWorkspaceSummaries, type WorkspaceSummary } from './workspace-summaries';

function WorkspaceRow({ summary }: { summary: WorkspaceSummary }): ReactNode {
  const session = useSession();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const { navigateHome } = useRootNavigation();
  const { confirmForget } = useTeamExit();
  const { storageId, name, description, isActive, syncStatus } = summary;

  async function openWorkspace(): Promise<void> {
    await selectWorkspace(session, storageId);
    navigateHome();
  }

  async function chooseRemovedTeamAction(): Promise<void> {
    const team = session.store.getState().workspaces.find((entry) => entry.storageId === storageId);
    if (!team) return;
    if (syncStatus?.recoveredCount === 0) return confirmForget(team);
    const action = await dialogs.choose({
      title: name,
      message: 'You are no longer a member. Only your own unsynced work is left on this phone.',
      choices: [
        { value: openWorkspace, label: 'Open it', icon: FolderOpen },
        {
          value: () => confirmForget(team),
          label: 'Remove from this phone',
          icon: Trash2,
          isDestructive: true,
        },
      ],
    });
    await action?.();
  }

  const isInUse = isActive && !syncStatus?.isMemberRemoved;
  return (
    <ListRow
      icon={getWorkspaceIcon(summary)}
      tone={syncStatus?.isMemberRemoved ? 'danger' : 'primary'}
      title={name}
      description={isInUse ? `In use · ${description}` : description}
      trailing={isInUse ? <Icon icon={Check} color="primary" /> : undefined}
      onPress={() => runAction(syncStatus?.isMemberRemoved ? chooseRemovedTeamAction : openWorkspace)}
    />
  );
}

function WorkspaceList({ isAccountLoaded }: { isAccountLoaded: boolean }): ReactNode {
  const query = useWorkspaceSummaries();
  if (!query.isSuccess) return <QueryFallback query={query} />;
  if (query.data.length === 0)
    return (
      isAccountLoaded && (
        <EmptyState
          icon={UsersRound}
          title="You are not in a team yet"
          message="To join one, ask its owner for an invite."
        />
      )
    );
  return (
    <ListGroup>
      {query.data.map((summary) => (
        <WorkspaceRow key={summary.storageId} summary={summary} />
      ))}
    </ListGroup>
  );
}

export function TeamsScreen(): ReactNode {
  const session = useSession();
  const { account, workspaces } = useSessionState();
  const { runAction } = useAction();
  const { navigateHome, leaveScreen } = useRootNavigation();
  const overviewQuery = useAccountOverview();
  const hasSoloWorkspace = findSoloEntry(workspaces) !== undefined;
  const isCreationRestricted = overviewQuery.data?.canCreateTeam === false;
  const canOfferCreation = account !== null && !isCreationRestricted;

  async function openSoloWorkspace(): Promise<void> {
    await startSoloWorkspace(session);
    navigateHome();
  }

  return (
    <Screen>
      <ScreenHeader title="Workspaces" onBack={leaveScreen} />
      <ScreenScroll>
        <QueryFailureBanner query={overviewQuery} />
        <WorkspaceList isAccountLoaded={overviewQuery.isSuccess} />
        <Section title="Add a workspace">
          <ListGroup>
            <ListRow
              icon={ScanQrCode}
              title="Join a team"
              description="Scan an invite or type its code"
              onPress={() => router.navigate('/join')}
            />
            {canOfferCreation && (
              <ListRow
                icon={Plus}
                title="Create a team"
                description="Start empty and invite people"
                onPress={() => router.navigate('/new-team')}
              />
            )}
            {canOfferCreation && hasSoloWorkspace && (
              <ListRow
                icon={CloudUpload}
                title="Turn this phone’s workspace into a team"
                description="Bring your procedures and their history"
                onPress={() => router.navigate('/convert-team')}
              />
            )}
            {isCreationRestricted && (
              <ListRow
                icon={Lock}
                tone="neutral"
                title="Create a team"
                description={formatServerErrorReason('team_creation_restricted')}
              />
            )}
            {!hasSoloWorkspace && (
              <ListRow
                icon={Smartphone}
                title="Work on this device only"
                description="Procedures that stay on this phone"
                onPress={() => runAction(openSoloWorkspace)}
              />
            )}
          </ListGroup>
        </Section>
        <ListGroup>
          <AccountRow />
        </ListGroup>
      </ScreenScroll>
    </Screen>
  );
}
