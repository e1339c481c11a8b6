import { router } from 'expo-router';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';

import { useSessionState } from '../../data/client-provider';
import { ListRow } from '../../ui/list';

/** Opens the account, or sign-in when there is none. */
export function AccountRow(): ReactNode {
  const { account } = useSessionState();
  if (!account)
    return (
      <ListRow
        icon={LogIn}
        title="Sign in for team review"
        description="Share procedures and have them approved"
        onPress={() => router.navigate('/sign-in')}
      />
    );
  const { user, isSessionEnded } = account;
  return (
    <ListRow
      icon={CircleUserRound}
      tone={isSessionEnded ? 'attention' : 'primary'}
      title="Account"
      description={isSessionEnded ? 'Sign in again to keep syncing' : user.email}
      onPress={() => router.navigate('/account')}
    />
  );
}
