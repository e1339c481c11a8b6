import type { UnfinishedRun } from '@sop/client';
import { formatDateTime } from '@sop/domain';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';

import { useCurrentTime } from '../../data/use-current-time';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { ValueRow } from '../../ui/value-row';
import { Handovers } from '../records/handovers';
import { RunTotals } from '../records/run-totals';
import { GuardedButton } from './guarded-button';
import { ReportedProblems, ReportProblemButton } from './report-problem';
import { RunFrame, type RunContext } from './run-frame';

interface SummaryPageProps {
  context: RunContext;
  unfinishedRun: UnfinishedRun;
  onBack(): void;
  onFinish(): void;
}

export function SummaryPage({ context, unfinishedRun, onBack, onFinish }: SummaryPageProps): ReactNode {
  const { title, steps } = context.view.content;
  const { run, signerName } = unfinishedRun;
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
      <Banner
        tone="primary"
        icon={Signature}
        title={`Signing as ${signerName}`}
        message="Check your answers. Finishing puts them on record, and they can no longer be changed."
      />
      <RunTotals run={run} steps={steps}>
        <ValueRow label="Started" value={formatDateTime({ ...now, timeMs: run.startedAtMs })} />
      </RunTotals>
      <Handovers run={run} time={now} />
      <ReportedProblems unfinishedRun={unfinishedRun} problems={run.problems} />
      <ReportProblemButton unfinishedRun={unfinishedRun} stepId={null} />
    </RunFrame>
  );
}
