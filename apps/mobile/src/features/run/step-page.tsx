import type { UnfinishedRun } from '@sop/client';
import {
  countCheckResults,
  findStepBlocker,
  isStepCompleted,
  listStepSafetyNotes,
  type CheckResult,
  type RecordedReading,
  type Step,
} from '@sop/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import HardHat from 'lucide-react-native/icons/hard-hat';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { PhotoView } from '../../ui/sop/photo';
import { SafetyNoteCard } from '../../ui/sop/safety-note-card';
import { formatCount, Text } from '../../ui/text';
import { DoneSteps } from '../records/done-steps';
import { FAILURE_TIMEOUT_MINUTES } from './abandoned-runs';
import { GuardedButton, ReadRestButton } from './guarded-button';
import { ReportedProblems, ReportProblemButton } from './report-problem';
import { RunFrame, type RunContext } from './run-frame';
import { StepChecks } from './step-checks';
import { StepInstruction } from './step-instruction';
import { useScrollEnd } from './use-scroll-end';

/** This much stays in view above the warning, for the check that failed. */
const FAILED_CHECK_HEIGHT = 160;
/** A taller photo would push the step's text and checks off the screen. */
const MAX_PHOTO_HEIGHT_FRACTION = 0.4;

interface StepPageProps {
  context: RunContext;
  unfinishedRun: UnfinishedRun;
  step: Step;
  stepIndex: number;
  isReadingAloud: boolean;
  onToggleReadAloud(): void;
  onReading(itemId: string, reading: RecordedReading): Promise<void>;
  onAnswer(itemId: string, result: CheckResult): void;
  onNext(): void;
  onBack(): void;
  onShowOverview(): void;
  /** Ends the run as failed at this step, which is critical. */
  onFail(): void;
}

/** One step. Give it the step's id as its key, which resets the scroll position and the tap guard. */
export function StepPage(props: StepPageProps): ReactNode {
  const { context, unfinishedRun, step, stepIndex, isReadingAloud } = props;
  const { onAnswer, onReading, onNext, onBack, onShowOverview, onFail, onToggleReadAloud } = props;
  const { run, content } = unfinishedRun;
  const [actionsHeight, setActionsHeight] = useState(0);
  const { scrollProps, hasReachedEnd, scrollDown, scrollToOffset } = useScrollEnd(actionsHeight);
  const maxPhotoHeight = useWindowDimensions().height * MAX_PHOTO_HEIGHT_FRACTION;
  const stepNumber = stepIndex + 1;
  const blocker = findStepBlocker(run, step);
  const hasChecks = step.checklist.length > 0;

  function renderPrimaryButton(): ReactNode {
    if (blocker === 'critical_check_not_passed')
      return <GuardedButton variant="danger" label="Stop the run" icon={CircleStop} onPress={onFail} />;
    if (blocker === 'checks_unanswered') {
      const label = `${formatCount(countCheckResults(run, [step]).unanswered, 'check')} left`;
      if (hasReachedEnd) return <GuardedButton isDisabled label={label} onPress={onNext} />;
      return <GuardedButton variant="secondary" label={label} icon={ArrowDown} onPress={scrollDown} />;
    }
    if (isStepCompleted(run, step.id))
      return <GuardedButton label="Next" icon={ArrowRight} onPress={onNext} />;
    // Checks stand below the text, so answering them shows it. Without checks, the text can be off the screen.
    if (!hasChecks && !hasReachedEnd) return <ReadRestButton onPress={scrollDown} />;
    return <GuardedButton label="Done, next" icon={Check} onPress={onNext} />;
  }

  return (
    <RunFrame
      context={context}
      title={`Step ${stepNumber} of ${content.steps.length}`}
      stepNumber={stepNumber}
      scrollProps={scrollProps}
      headerButton={
        <IconButton
          icon={isReadingAloud ? VolumeOff : Volume2}
          label={isReadingAloud ? 'Stop reading aloud' : 'Read aloud'}
          color={isReadingAloud ? 'primary' : 'text'}
          onPress={onToggleReadAloud}
        />
      }
      footer={
        <>
          <IconButton
            variant="large"
            icon={ArrowLeft}
            label={stepIndex === 0 ? 'Before you start' : 'Previous step'}
            onPress={stepIndex === 0 ? onShowOverview : onBack}
          />
          {renderPrimaryButton()}
        </>
      }
    >
      {listStepSafetyNotes(content, step.id).map((note) => (
        <SafetyNoteCard key={note.id} note={note} />
      ))}
      {step.photo && (
        <PhotoView photo={step.photo} label={`Photo of step ${stepNumber}`} maxHeight={maxPhotoHeight} />
      )}
      <StepInstruction unfinishedRun={unfinishedRun} step={step} stepIndex={stepIndex} />
      {hasChecks && (
        <StepChecks run={run} step={step} stepIndex={stepIndex} onAnswer={onAnswer} onReading={onReading} />
      )}
      {blocker === 'critical_check_not_passed' && (
        <View
          onLayout={({ nativeEvent }) => scrollToOffset(nativeEvent.layout.y - FAILED_CHECK_HEIGHT)}
          style={styles.group}
        >
          <Banner
            tone="danger"
            icon={OctagonX}
            title="Do not go on"
            message="A critical check failed. Keep the equipment safe, stop the run and tell your supervisor."
          />
          <Text variant="caption" color="textMuted" style={styles.hint}>
            {`If you leave the app or wait ${FAILURE_TIMEOUT_MINUTES} minutes, the run is recorded as failed without your reason.`}
          </Text>
          <DoneSteps run={run} steps={content.steps} />
        </View>
      )}
      {blocker === 'checks_unanswered' && step.checklist.some((item) => !item.reading) && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {`Tap a check when it passes, or ••• if it ${step.isCritical ? 'fails' : 'fails or does not apply'}.`}
        </Text>
      )}
      <View onLayout={({ nativeEvent }) => setActionsHeight(nativeEvent.layout.height)} style={styles.group}>
        <ReportedProblems
          unfinishedRun={unfinishedRun}
          problems={run.problems.filter(({ stepId }) => stepId === step.id)}
        />
        <View style={styles.actionRow}>
          <ReportProblemButton unfinishedRun={unfinishedRun} stepId={step.id} />
          <Button variant="text" icon={HardHat} label="PPE and hazards" onPress={onShowOverview} />
        </View>
        {step.isCritical && blocker !== 'critical_check_not_passed' && (
          <Button variant="danger" icon={OctagonX} label="Fail this step" onPress={onFail} />
        )}
      </View>
    </RunFrame>
  );
}

const styles = StyleSheet.create({
  group: { gap: 12 },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
  hint: { textAlign: 'center' },
});
