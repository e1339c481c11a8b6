import { findWorkspaceOfSop, getWorkspace, selectWorkspace, type Session } from '@sop/client';
import type { SopLink } from '@sop/domain';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';

import { useSession } from '../../data/client-provider';
import { QueryFallbackScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { formatWorkspaceName, useClientQuery } from '../../data/use-client-query';
import { routes } from '../navigation/routes';
import { useRootNavigation } from '../navigation/use-root-navigation';
import { SCAN_TITLE, ScanFrame } from './scan-frame';

async function findOtherWorkspace(
  session: Session,
  sopId: string,
): Promise<{ storageId: string; name: string } | null> {
  const workspace = await findWorkspaceOfSop(session, sopId);
  return (
    workspace && {
      storageId: workspace.storageId,
      name: formatWorkspaceName(await getWorkspace(workspace.client)),
    }
  );
}

/** For a code whose SOP is not in the workspace on screen. */
export function UnknownSop({ link }: { link: SopLink }): ReactNode {
  const session = useSession();
  const { navigateHome } = useRootNavigation();
  const { runAction } = useAction();
  const query = useClientQuery(['workspaceOfSop', link.sopId], () => findOtherWorkspace(session, link.sopId));
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title={SCAN_TITLE} />;

  const otherWorkspace = query.data;
  if (!otherWorkspace)
    return (
      <ScanFrame
        notice={{
          icon: FileQuestionMark,
          tone: 'attention',
          title: 'This procedure is not on this phone',
          message:
            'It may not have synced yet, may not be approved, or may belong to a team that you have not joined. This phone cannot say whether it is current.',
        }}
      />
    );

  async function switchWorkspace(storageId: string): Promise<void> {
    navigateHome();
    await selectWorkspace(session, storageId);
    router.navigate(routes.scan(link), { withAnchor: true });
  }

  return (
    <ScanFrame
      isLastSyncHidden
      notice={{
        icon: ArrowLeftRight,
        tone: 'info',
        title: 'This code is from another workspace',
        message: `The procedure is in “${otherWorkspace.name}”, which is also on this phone.`,
      }}
      action={{
        label: 'Switch workspace',
        onPress: () => runAction(() => switchWorkspace(otherWorkspace.storageId)),
      }}
    />
  );
}
