import { hasPermission, type Permission } from '@sop/domain';

import { useWorkspace } from './use-client-query';

/** Renders again when a sync changes the member's roles. */
export function usePermission(permission: Permission): boolean {
  return hasPermission(useWorkspace().member, permission);
}
