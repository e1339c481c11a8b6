import { formatHandoverSteps, formatRunTime, type ChecklistRun, type ZonedTime } from '@sop/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';

interface HandoversProps {
  run: Pick<ChecklistRun, 'handovers'>;
  /** Gives the zone of the times, and the day whose times need no date. */
  time: ZonedTime;
}

/** What each earlier shift of `run` did and wrote. */
export function Handovers({ run: { handovers }, time }: HandoversProps): ReactNode {
  return handovers.map(({ runId, memberName, handedOverAtMs, note }, index) => (
    <Banner
      key={runId}
      tone="info"
      icon={ArrowRightLeft}
      title={`${memberName} did ${formatHandoverSteps(handovers, index)} · ${formatRunTime(handedOverAtMs, time)}`}
      message={note}
    />
  ));
}
