import { findStepHandover, formatRunTime, type RunEvent, type Step } from '@sop/domain';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { CriticalBadge } from '../../ui/sop/badges';
import { StepNumber } from '../../ui/sop/step-number';
import { Text } from '../../ui/text';
import { CheckResultLine } from './check-result';
import { StepDoneBadge } from './run-badges';

interface RecordedStepProps {
  step: Step;
  stepIndex: number;
  event: RunEvent;
}

export function RecordedStep({ step, stepIndex, event: { run, time, actor } }: RecordedStepProps): ReactNode {
  const completionTimeMs = run.stepCompletionTimesMs[step.id];
  const isFailed = step.id === run.failedStepId;
  const memberName = findStepHandover(run, stepIndex)?.memberName ?? actor.name;
  return (
    <Card>
      <View style={styles.stepRow}>
        <StepNumber value={stepIndex + 1} />
        <View style={styles.stepTexts}>
          <Text>{step.text}</Text>
          <View style={styles.badges}>
            {completionTimeMs !== undefined && (
              <StepDoneBadge
                completionTimeMs={completionTimeMs}
                time={time}
                memberName={run.handovers.length > 0 ? memberName : undefined}
              />
            )}
            {isFailed && <Badge label="Step failed" icon={OctagonX} tone="danger" />}
            {completionTimeMs === undefined && !isFailed && (
              <Badge label="Not done" icon={CircleDashed} tone="neutral" />
            )}
            {step.isCritical && <CriticalBadge />}
          </View>
        </View>
      </View>
      {step.checklist.map((item) => {
        const answer = run.answers[item.id];
        const detail = answer ? formatRunTime(answer.answeredAtMs, time) : null;
        return <CheckResultLine key={item.id} item={item} answer={answer} detail={detail} />;
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  stepRow: { flexDirection: 'row', gap: 12 },
  stepTexts: { flex: 1, gap: 8, paddingTop: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
