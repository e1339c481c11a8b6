import { formatDateTime, type Invite, type ZonedTime } from '@sop/domain';

import { formatCount } from '../../../ui/text';

export function formatExpiry({ expiresAtMs }: Invite, now: ZonedTime): string {
  return `Expires ${formatDateTime({ ...now, timeMs: expiresAtMs })}`;
}

export function formatUseCount({ useCount }: Invite): string {
  return useCount === 0 ? 'Not used yet' : `Used ${formatCount(useCount, 'time')}`;
}
