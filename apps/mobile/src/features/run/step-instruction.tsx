import type { UnfinishedRun } from '@sop/client';
import { findStepHandover, type Step } from '@sop/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../../data/use-current-time';
import { preventLineBreaksInFacts } from '../../ui/prevent-line-breaks';
import { CriticalBadge } from '../../ui/sop/badges';
import { Text } from '../../ui/text';
import { StepDoneBadge } from '../records/run-badges';

/** Returns the title of the section that the step at `stepIndex` belongs to, or an empty string. */
function findSectionTitle(steps: Step[], stepIndex: number): string {
  const sectionStarts = steps.slice(0, stepIndex + 1).filter((step) => step.sectionTitle !== '');
  return sectionStarts.at(-1)?.sectionTitle ?? '';
}

interface StepInstructionProps {
  unfinishedRun: UnfinishedRun;
  step: Step;
  stepIndex: number;
}

/** The text of `step`, under its badges and the title of its section. */
export function StepInstruction({
  unfinishedRun: { run, content },
  step,
  stepIndex,
}: StepInstructionProps): ReactNode {
  const now = useCurrentTime();
  const sectionTitle = findSectionTitle(content.steps, stepIndex);
  const completionTimeMs = run.stepCompletionTimesMs[step.id];
  const hasLabels = sectionTitle !== '' || step.isCritical || completionTimeMs !== undefined;
  return (
    <View style={styles.instruction}>
      {hasLabels && (
        <View style={styles.labels}>
          {step.isCritical && <CriticalBadge />}
          {completionTimeMs !== undefined && (
            <StepDoneBadge
              completionTimeMs={completionTimeMs}
              time={now}
              memberName={findStepHandover(run, stepIndex)?.memberName}
            />
          )}
          {sectionTitle !== '' && (
            <Text variant="labelStrong" color="primary" style={styles.sectionTitle}>
              {sectionTitle}
            </Text>
          )}
        </View>
      )}
      <Text variant="title">{preventLineBreaksInFacts(step.text)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  instruction: { gap: 8 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  sectionTitle: { flexShrink: 1 },
});
