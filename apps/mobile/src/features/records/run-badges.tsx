import type { RunOutcome } from '@sop/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { Badge, type BadgeProps } from '../../ui/badge';
import { formatCount } from '../../ui/text';

type RunStatus = RunOutcome | 'unfinished';

export const RUN_APPEARANCES: Record<RunStatus, BadgeProps> = {
  unfinished: { label: 'Unfinished', icon: Hourglass, tone: 'info' },
  completed: { label: 'Completed', icon: CircleCheck, tone: 'success' },
  stopped: { label: 'Stopped', icon: CircleStop, tone: 'attention' },
};

export function RunBadges({
  status,
  failedCheckCount,
}: {
  status: RunStatus;
  failedCheckCount: number;
}): ReactNode {
  return (
    <>
      <Badge {...RUN_APPEARANCES[status]} />
      {failedCheckCount > 0 && (
        <Badge label={formatCount(failedCheckCount, 'failed check')} icon={CircleX} tone="danger" />
      )}
    </>
  );
}
