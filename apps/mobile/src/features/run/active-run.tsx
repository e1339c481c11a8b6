import { answerCheck, completeRun, completeStep, type UnfinishedRun } from '@sop/client';
import { findNextStepIndex, type CheckResult } from '@sop/domain';
import { router, Stack, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useKeepAwake } from '../../services/use-keep-awake';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { navigateBack } from '../../ui/screen';
import { useAndroidBack } from '../../ui/use-android-back';
import { routes } from '../navigation/routes';
import { GuardedButton } from './guarded-button';
import { askToLeaveRun, promptToStopRun } from './leave-run';
import { OverviewPage } from './overview-page';
import type { RunContext } from './run-frame';
import { StepPage } from './step-page';
import { SummaryPage } from './summary-page';
import { SuspendedPage } from './suspended-page';
import { useRunWriter } from './use-run-writer';

function RunPages({ unfinishedRun }: { unfinishedRun: UnfinishedRun }): ReactNode {
  const { sopId, run, content, revision } = unfinishedRun;
  const client = useClient();
  const dialogs = useDialogs();
  const { runAction } = useAction();
  const { writeError, runWrite } = useRunWriter();
  const nextStepIndex = findNextStepIndex(run, content);
  const [requestedIndex, setRequestedIndex] = useState(nextStepIndex);
  const [isOverviewShown, setIsOverviewShown] = useState(false);
  // A step is shown only when every step before it is stored as completed.
  const stepIndex = Math.min(requestedIndex, nextStepIndex);
  const step = content.steps[stepIndex];

  const closeRun = revision.suspension
    ? navigateBack
    : () => runAction(() => askToLeaveRun(dialogs, client, sopId));
  const stopRun = (): void => runAction(() => promptToStopRun(dialogs, client, sopId));
  const showPreviousStep = (): void => setRequestedIndex(stepIndex - 1);
  const context: RunContext = { view: unfinishedRun, writeError, onClose: closeRun };
  useAndroidBack(useIsFocused(), closeRun);

  function storeAnswer(itemId: string, result: CheckResult): void {
    void runWrite(result === 'failed' ? 'warning' : 'selection', () =>
      answerCheck(client, sopId, itemId, result),
    );
  }

  function advanceFromStep(stepId: string): void {
    void runWrite('selection', async () => {
      await completeStep(client, sopId, stepId);
      setRequestedIndex(stepIndex + 1);
    });
  }

  function finishRun(): void {
    runAction(() =>
      runWrite('success', async () => router.replace(routes.record(await completeRun(client, sopId)))),
    );
  }

  if (revision.suspension) return <SuspendedPage context={context} onStop={stopRun} />;
  if (isOverviewShown) {
    const label = `Go to step ${stepIndex + 1}`;
    return (
      <OverviewPage
        context={context}
        footer={<GuardedButton label={label} onPress={() => setIsOverviewShown(false)} />}
      />
    );
  }
  if (!step)
    return <SummaryPage context={context} run={run} onBack={showPreviousStep} onFinish={finishRun} />;
  return (
    <StepPage
      key={step.id}
      context={context}
      run={run}
      step={step}
      stepIndex={stepIndex}
      onAnswer={storeAnswer}
      onNext={() => advanceFromStep(step.id)}
      onBack={showPreviousStep}
      onShowOverview={() => setIsOverviewShown(true)}
      onStop={stopRun}
    />
  );
}

export function ActiveRun({ unfinishedRun }: { unfinishedRun: UnfinishedRun }): ReactNode {
  useKeepAwake();
  return (
    <>
      {/* A glove that brushes the edge of the screen must not leave the run. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <RunPages unfinishedRun={unfinishedRun} />
    </>
  );
}
