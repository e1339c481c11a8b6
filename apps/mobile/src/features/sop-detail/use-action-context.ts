import type { Client, RevisionView } from '@sop/client';
import type { Member } from '@sop/domain';

import { useClient } from '../../data/client-provider';
import { useWorkspace } from '../../data/use-client-query';
import { useDialogs, type Dialogs } from '../../ui/dialogs/use-dialogs';
import { useRequireName } from '../identity/use-require-name';

export interface ActionContext {
  client: Client;
  dialogs: Dialogs;
  view: RevisionView;
  member: Member;
  isTeam: boolean;
  requireName(): Promise<boolean>;
}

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
