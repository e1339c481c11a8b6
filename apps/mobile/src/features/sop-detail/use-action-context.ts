import type { RevisionView } from '@sop/client';

import { useClient } from '../../data/client-provider';
import { useWorkspace } from '../../data/use-client-query';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { useRequireName } from '../identity/use-require-name';
import type { ActionContext } from './revision-actions';

export function useActionContext(view: RevisionView): ActionContext {
  const { member, mode } = useWorkspace();
  return {
    client: useClient(),
    dialogs: useDialogs(),
    requireName: useRequireName(),
    view,
    member,
    isTeam: mode === 'team',
  };
}
