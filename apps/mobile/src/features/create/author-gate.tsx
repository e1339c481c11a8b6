import type { ReactNode } from 'react';

import { RoleMissingScreen } from '../../data/query-fallback';
import { usePermission } from '../../data/use-permission';

/** Shows `children` to a member who may edit drafts. A link can lead any other member here. */
export function AuthorGate({ title, children }: { title: string; children: ReactNode }): ReactNode {
  if (usePermission('editDrafts')) return children;
  return <RoleMissingScreen title={title} message="Only authors create procedures." />;
}
