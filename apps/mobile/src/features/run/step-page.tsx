import {
  countCheckResults,
  findStepBlocker,
  formatRunTime,
  isStepCompleted,
  listStepSafetyNotes,
  type ChecklistRun,
  type CheckResult,
  type Step,
} from '@sop/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import HardHat from 'lucide-react-native/icons/hard-hat';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../../data/use-current-time';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { ListGroup } from '../../ui/list';
import { CriticalBadge } from '../../ui/sop/badges';
import { PhotoView } from '../../ui/sop/photo';
import { SafetyNoteCard } from '../../ui/sop/safety-note-card';
import { formatCount, Text } from '../../ui/text';
import { CheckRow } from './check-row';
import { GuardedButton } from './guarded-button';
import { RunFrame, type RunContext } from './run-frame';
import { useScrollEnd } from './use-scroll-end';

interface StepPageProps {
  context: RunContext;
  run: ChecklistRun;
  step: Step;
  stepIndex: number;
  onAnswer(itemId: string, result: CheckResult): void;
  onNext(): void;
  onBack(): void;
  onShowOverview(): void;
  onStop(): void;
}

/** Returns the title of the section that the step at `stepIndex` belongs to, or an empty string. */
function findSectionTitle(steps: Step[], stepIndex: number): string {
  const sectionStarts = steps.slice(0, stepIndex + 1).filter((step) => step.sectionTitle !== '');
  return sectionStarts.at(-1)?.sectionTitle ?? '';
}

function StepLabels({ context, run, step, stepIndex }: StepPageProps): ReactNode {
  const now = useCurrentTime();
  const sectionTitle = findSectionTitle(context.view.content.steps, stepIndex);
  const completionTimeMs = run.stepCompletionTimesMs[step.id];
  if (!sectionTitle && !step.isCritical && completionTimeMs === undefined) return null;
  return (
    <View style={styles.labels}>
      {step.isCritical && <CriticalBadge />}
      {completionTimeMs !== undefined && (
        <Badge label={`Done ${formatRunTime(completionTimeMs, now)}`} icon={CircleCheck} tone="success" />
      )}
      {sectionTitle ? (
        <Text variant="labelStrong" color="primary" style={styles.sectionTitle}>
          {sectionTitle}
        </Text>
      ) : null}
    </View>
  );
}

/** One step. Give it the step's id as its key, which resets the scroll position and the tap guard. */
export function StepPage(props: StepPageProps): ReactNode {
  const { context, run, step, stepIndex, onAnswer, onNext, onBack, onShowOverview, onStop } = props;
  const { content } = context.view;
  const { scrollProps, hasReachedEnd, scrollDown, scrollToEnd } = useScrollEnd();
  const stepNumber = stepIndex + 1;
  const blocker = findStepBlocker(run, step);
  const hasChecks = step.checklist.length > 0;

  function renderPrimaryButton(): ReactNode {
    if (blocker === 'critical_check_not_passed')
      return <GuardedButton variant="danger" label="Stop the run" icon={CircleStop} onPress={onStop} />;
    if (blocker === 'checks_unanswered') {
      const label = `${formatCount(countCheckResults(run, [step]).unanswered, 'check')} left`;
      return <GuardedButton isDisabled label={label} onPress={onNext} />;
    }
    if (isStepCompleted(run, step.id))
      return <GuardedButton label="Next" icon={ArrowRight} onPress={onNext} />;
    // Checks stand below the text, so answering them shows it. Without checks, the text can be off the screen.
    if (!hasChecks && !hasReachedEnd) {
      return (
        <GuardedButton
          key="scroll"
          variant="secondary"
          label="Read the rest"
          icon={ArrowDown}
          onPress={scrollDown}
        />
      );
    }
    return <GuardedButton label="Done, next" icon={Check} onPress={onNext} />;
  }

  return (
    <RunFrame
      context={context}
      title={`Step ${stepNumber} of ${content.steps.length}`}
      stepNumber={stepNumber}
      scrollProps={scrollProps}
      headerButton={<IconButton icon={HardHat} label="PPE and hazards" onPress={onShowOverview} />}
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
      {step.photo && <PhotoView photo={step.photo} label={`Photo of step ${stepNumber}`} />}
      <View style={styles.instruction}>
        <StepLabels {...props} />
        <Text variant="title">{step.text}</Text>
      </View>
      {hasChecks && (
        <ListGroup>
          {step.checklist.map((item) => (
            <CheckRow
              key={item.id}
              run={run}
              item={item}
              isCritical={step.isCritical}
              onAnswer={(result) => onAnswer(item.id, result)}
            />
          ))}
        </ListGroup>
      )}
      {blocker === 'critical_check_not_passed' && (
        <View onLayout={scrollToEnd}>
          <Banner
            tone="danger"
            icon={OctagonX}
            title="Do not go on"
            message="A critical check failed. Keep the equipment safe, stop the run and tell your supervisor."
          />
        </View>
      )}
      {blocker === 'checks_unanswered' && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {`Tap a check when it passes, or ••• if it ${step.isCritical ? 'fails' : 'fails or does not apply'}.`}
        </Text>
      )}
    </RunFrame>
  );
}

const styles = StyleSheet.create({
  instruction: { gap: 8 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  sectionTitle: { flexShrink: 1 },
  hint: { textAlign: 'center' },
});
