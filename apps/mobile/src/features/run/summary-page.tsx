import { formatDateTime, type ChecklistRun } from '@sop/domain';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';

import { useWorkspace } from '../../data/use-client-query';
import { useCurrentTime } from '../../data/use-current-time';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { RunTotals, TotalRow } from '../records/run-totals';
import { GuardedButton } from './guarded-button';
import { RunFrame, type RunContext } from './run-frame';

interface SummaryPageProps {
  context: RunContext;
  run: ChecklistRun;
  onBack(): void;
  onFinish(): void;
}

export function SummaryPage({ context, run, onBack, onFinish }: SummaryPageProps): ReactNode {
  const { title, steps } = context.view.content;
  const { displayName } = useWorkspace().member;
  const now = useCurrentTime();
  return (
    <RunFrame
      context={context}
      title="Summary"
      stepNumber={steps.length}
      footer={
        <>
          <IconButton variant="large" icon={ArrowLeft} label="Previous step" onPress={onBack} />
          <GuardedButton label="Finish run" icon={ClipboardCheck} onPress={onFinish} />
        </>
      }
    >
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">
        Check your answers. Finishing puts them on record under your name, and they can no longer be changed.
      </Text>
      <RunTotals run={run} steps={steps}>
        <TotalRow label="Run by" value={displayName} />
        <TotalRow label="Started" value={formatDateTime({ ...now, timeMs: run.startedAtMs })} />
      </RunTotals>
    </RunFrame>
  );
}
