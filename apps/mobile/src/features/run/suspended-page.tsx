import type { ChecklistRun } from '@sop/domain';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactNode } from 'react';

import { SuspensionBanner } from '../../ui/sop/suspension-banner';
import { Text } from '../../ui/text';
import { DoneSteps } from '../records/done-steps';
import { GuardedButton } from './guarded-button';
import { RunFrame, type RunContext } from './run-frame';

interface SuspendedPageProps {
  context: RunContext;
  run: ChecklistRun;
  onStop(): void;
}

export function SuspendedPage({ context, run, onStop }: SuspendedPageProps): ReactNode {
  const { content, revision } = context.view;
  return (
    <RunFrame
      context={context}
      title="Do not use"
      footer={<GuardedButton variant="danger" label="Stop the run" icon={CircleStop} onPress={onStop} />}
    >
      <Text role="heading" variant="title">
        {content.title}
      </Text>
      <SuspensionBanner revision={revision} />
      <Text>
        This revision was suspended after your run began, so the run can only be stopped. Leave any locks and
        tags on, and ask your supervisor how to go on.
      </Text>
      <Text color="textMuted">Your answers so far go on the record.</Text>
      <DoneSteps run={run} steps={content.steps} />
    </RunFrame>
  );
}
