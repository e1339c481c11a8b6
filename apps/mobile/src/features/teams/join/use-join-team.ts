import { joinTeam } from '@sop/client';

import { useSession } from '../../../data/client-provider';
import { useServices } from '../../../services/services-context';
import { useRequireAccountName } from '../../identity/use-require-name';
import { useRootNavigation } from '../../navigation/use-root-navigation';

/** Returns a function that joins the team of an invite code on the account's server, and shows its Library. */
export function useJoinTeam(): (code: string) => Promise<void> {
  const session = useSession();
  const { device } = useServices();
  const requireAccountName = useRequireAccountName();
  const { navigateHome } = useRootNavigation();
  return async (code) => {
    if (!(await requireAccountName())) return;
    await joinTeam(session, code);
    device.playHaptic('success');
    navigateHome();
  };
}
