import { answerCheck, answerReading, completeRun, completeStep, type UnfinishedRun } from '@sop/client';
import { findNextStepIndex, type CheckResult, type RecordedReading } from '@sop/domain';
import { router, Stack, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useCurrentTime } from '../../data/use-current-time';
import { useIsTeam } from '../../data/use-team-query';
import { useServices } from '../../services/services-context';
import { useKeepAwake } from '../../services/use-keep-awake';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { navigateBack } from '../../ui/screen';
import { useAndroidBack } from '../../ui/use-android-back';
import { routes } from '../navigation/routes';
import { Handovers } from '../records/handovers';
import { GuardedButton } from './guarded-button';
import { askToLeaveRun, promptToFailStep, promptToStopRun, type EndRunContext } from './leave-run';
import { OverviewPage } from './overview-page';
import { getOutOfUseWarning, type RunContext } from './run-frame';
import { StepPage } from './step-page';
import { SummaryPage } from './summary-page';
import { SuspendedPage } from './suspended-page';
import { useReadAloud } from './use-read-aloud';
import { useRunWriter } from './use-run-writer';

function RunPages({ unfinishedRun }: { unfinishedRun: UnfinishedRun }): ReactNode {
  const { sopId, run, content, revision } = unfinishedRun;
  const client = useClient();
  const dialogs = useDialogs();
  const now = useCurrentTime();
  const { device } = useServices();
  const { runAction } = useAction();
  const { writeError, runWrite } = useRunWriter();
  const nextStepIndex = findNextStepIndex(run, content);
  const [requestedIndex, setRequestedIndex] = useState(nextStepIndex);
  const [isOverviewShown, setIsOverviewShown] = useState(false);
  // A step is shown only when every step before it is stored as completed.
  const stepIndex = Math.min(requestedIndex, nextStepIndex);
  const step = content.steps[stepIndex];
  const { isReadingAloud, toggleReadAloud } = useReadAloud(unfinishedRun, isOverviewShown ? null : stepIndex);
  const isOutOfUse = revision.suspension !== null || getOutOfUseWarning(unfinishedRun) !== null;
  useEffect(() => {
    if (isOutOfUse) device.playHaptic('warning');
  }, [isOutOfUse, device]);

  const endContext: EndRunContext = { dialogs, client, unfinishedRun, isTeam: useIsTeam() };
  const closeRun = revision.suspension ? navigateBack : () => runAction(() => askToLeaveRun(endContext));
  const stopRun = (): void => runAction(() => promptToStopRun(endContext));
  const showPreviousStep = (): void => setRequestedIndex(stepIndex - 1);
  const context: RunContext = { view: unfinishedRun, writeError, onClose: closeRun };
  const hideOverview = (): void => setIsOverviewShown(false);
  useAndroidBack(useIsFocused(), isOverviewShown && !revision.suspension ? hideOverview : closeRun);

  function storeAnswer(itemId: string, result: CheckResult): void {
    void runWrite(result === 'failed' ? 'warning' : 'selection', () =>
      answerCheck(client, sopId, itemId, result),
    );
  }

  async function storeReading(itemId: string, reading: RecordedReading): Promise<void> {
    const result = await answerReading(client, sopId, itemId, reading);
    device.playHaptic(result === 'failed' ? 'warning' : 'selection');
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

  if (revision.suspension) return <SuspendedPage context={context} run={run} onStop={stopRun} />;
  if (isOverviewShown) {
    const label = `Go to step ${stepIndex + 1}`;
    return (
      <OverviewPage context={context} footer={<GuardedButton label={label} onPress={hideOverview} />}>
        <Handovers run={run} time={now} />
      </OverviewPage>
    );
  }
  if (!step)
    return (
      <SummaryPage
        context={context}
        unfinishedRun={unfinishedRun}
        onBack={showPreviousStep}
        onFinish={finishRun}
      />
    );
  return (
    <StepPage
      key={step.id}
      context={context}
      unfinishedRun={unfinishedRun}
      step={step}
      stepIndex={stepIndex}
      isReadingAloud={isReadingAloud}
      onToggleReadAloud={toggleReadAloud}
      onReading={storeReading}
      onAnswer={storeAnswer}
      onNext={() => advanceFromStep(step.id)}
      onBack={showPreviousStep}
      onShowOverview={() => setIsOverviewShown(true)}
      onFail={() => runAction(() => promptToFailStep(endContext, step))}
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
