import { setAccountName, type Account } from '@sop/client';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Server from 'lucide-react-native/icons/server';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';

import { useSession, useSessionState } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { LoadingState } from '../../ui/empty-state';
import { ListGroup, ListRow } from '../../ui/list';
import { Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { formatCount } from '../../ui/text';
import { promptForName } from '../identity/use-require-name';
import { useRootNavigation } from '../navigation/use-root-navigation';
import { formatServerUrl } from './server-address';
import { QueryFailureBanner, SignedOutState } from './server-failure';
import { useAccountActions } from './use-account-actions';
import { useAccountOverview } from './use-server-query';

function formatOtherSessions(sessionCount: number | undefined): string | undefined {
  if (sessionCount === undefined) return undefined;
  return sessionCount === 0
    ? 'You are signed in only on this phone'
    : `You are signed in on ${formatCount(sessionCount, 'other device')}`;
}

function AccountRows({ account: { user, serverUrl } }: { account: Account }): ReactNode {
  const session = useSession();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const { confirmSignOut, confirmSignOutOthers, confirmDeletion, isWaitingForServer } = useAccountActions();
  const query = useAccountOverview();
  const editName = (): Promise<boolean> =>
    promptForName(dialogs, user.displayName, (name) => setAccountName(session, name));

  if (isWaitingForServer) return <LoadingState />;
  return (
    <>
      <QueryFailureBanner query={query} />
      <ListGroup>
        <ListRow
          icon={UserRound}
          title="Your name"
          description={user.displayName || 'Not set yet'}
          onPress={() => runAction(editName)}
        />
        <ListRow icon={Mail} tone="neutral" title="Email" description={user.email} />
        <ListRow icon={Server} tone="neutral" title="Server" description={formatServerUrl(serverUrl)} />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={LogOut}
          title="Sign out"
          description="Unsynced work is kept for you"
          onPress={() => runAction(confirmSignOut)}
        />
        <ListRow
          icon={MonitorSmartphone}
          title="Sign out other devices"
          description={formatOtherSessions(query.data?.otherSessionCount)}
          onPress={() => runAction(confirmSignOutOthers)}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={UserRoundX}
          tone="danger"
          title="Delete account"
          description="Records keep your name"
          onPress={() => runAction(confirmDeletion)}
        />
      </ListGroup>
    </>
  );
}

export function AccountScreen(): ReactNode {
  const { account } = useSessionState();
  const { leaveScreen } = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader title="Account" onBack={leaveScreen} />
      <ScreenScroll>{account ? <AccountRows account={account} /> : <SignedOutState />}</ScreenScroll>
    </Screen>
  );
}
