import type { Clock } from '@sop/client';
import { formatDateTime, type Invite } from '@sop/domain';

import { formatCount } from '../../../ui/text';

export function formatExpiry({ expiresAtMs }: Invite, clock: Clock): string {
  return `Expires ${formatDateTime(clock.getLocalTime(expiresAtMs))}`;
}

export function formatUseCount({ useCount }: Invite): string {
  return useCount === 0 ? 'Not used yet' : `Used ${formatCount(useCount, 'time')}`;
}
