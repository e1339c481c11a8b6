import { formatRunTime, RUN_OUTCOME_LABELS, type RunOutcome, type ZonedTime } from '@sop/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';

import { Badge, type BadgeProps } from '../../ui/badge';
import { formatCount } from '../../ui/text';

type RunStatus = RunOutcome | 'unfinished';

export const RUN_APPEARANCES: Record<RunStatus, BadgeProps> = {
  unfinished: { label: 'Unfinished', icon: Hourglass, tone: 'info' },
  completed: { label: RUN_OUTCOME_LABELS.completed, icon: CircleCheck, tone: 'success' },
  stopped: { label: RUN_OUTCOME_LABELS.stopped, icon: CircleStop, tone: 'attention' },
  failed: { label: RUN_OUTCOME_LABELS.failed, icon: OctagonX, tone: 'danger' },
  handed_over: { label: RUN_OUTCOME_LABELS.handed_over, icon: ArrowRightLeft, tone: 'info' },
};

export function RunBadges({
  status,
  failedCheckCount,
  problemCount,
}: {
  status: RunStatus;
  failedCheckCount: number;
  problemCount: number;
}): ReactNode {
  return (
    <>
      <Badge {...RUN_APPEARANCES[status]} />
      {failedCheckCount > 0 && (
        <Badge label={formatCount(failedCheckCount, 'failed check')} icon={CircleX} tone="danger" />
      )}
      {problemCount > 0 && (
        <Badge label={formatCount(problemCount, 'problem')} icon={Flag} tone="attention" />
      )}
    </>
  );
}

interface StepDoneBadgeProps {
  completionTimeMs: number;
  /** Gives the zone, and the day whose times need no date. */
  time: ZonedTime;
  /** Omitted where only one person can be meant. */
  memberName?: string;
}

export function StepDoneBadge({ completionTimeMs, time, memberName }: StepDoneBadgeProps): ReactNode {
  const label = `Done ${formatRunTime(completionTimeMs, time)}${memberName ? ` by ${memberName}` : ''}`;
  return <Badge label={label} icon={CircleCheck} tone="success" />;
}
