import { getRunRecord, type RunRecord } from '@sop/client';
import {
  countCheckResults,
  formatDateTime,
  formatRunTime,
  formatUtcOffset,
  getCheckResult,
  type RunEvent,
  type Step,
} from '@sop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useClientQuery } from '../../data/use-client-query';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { CardList } from '../../ui/card-list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { CriticalBadge, StatusBadge } from '../../ui/sop/badges';
import { formatRevisionReference, SopHeading } from '../../ui/sop/sop-heading';
import { StepNumber } from '../../ui/sop/step-number';
import { SuspensionBanner } from '../../ui/sop/suspension-banner';
import { formatCount, Text } from '../../ui/text';
import { routes } from '../navigation/routes';
import { UnsyncedBadge, useUnsyncedEvents } from '../sync/unsynced-events';
import { CheckResultLine } from './check-result';
import { RUN_APPEARANCES } from './run-badges';
import { RunTotals, TotalRow } from './run-totals';

function RecordedStep({
  step,
  stepNumber,
  event: { run, time },
}: {
  step: Step;
  stepNumber: number;
  event: RunEvent;
}): ReactNode {
  const completionTimeMs = run.stepCompletionTimesMs[step.id];
  return (
    <Card>
      <View style={styles.stepRow}>
        <StepNumber value={stepNumber} />
        <View style={styles.stepTexts}>
          <Text>{step.text}</Text>
          <View style={styles.badges}>
            {completionTimeMs === undefined ? (
              <Badge label="Not done" icon={CircleDashed} tone="neutral" />
            ) : (
              <Badge
                label={`Done ${formatRunTime(completionTimeMs, time)}`}
                icon={CircleCheck}
                tone="success"
              />
            )}
            {step.isCritical && <CriticalBadge />}
          </View>
        </View>
      </View>
      {step.checklist.map(({ id, text }) => {
        const answer = run.answers[id];
        return (
          <CheckResultLine
            key={id}
            text={text}
            result={getCheckResult(run, id)}
            detail={answer ? formatRunTime(answer.answeredAtMs, time) : null}
          />
        );
      })}
    </Card>
  );
}

function OutcomeBanner({ event: { run }, content }: RunRecord): ReactNode {
  const { label, icon, tone } = RUN_APPEARANCES[run.outcome];
  const failedCount = countCheckResults(run, content.steps).failed;
  if (run.outcome === 'completed' && failedCount > 0) {
    return (
      <Banner
        tone="danger"
        icon={CircleX}
        title={`Completed with ${formatCount(failedCount, 'failed check')}`}
      />
    );
  }
  return <Banner tone={tone} icon={icon} title={label} message={run.stopReason} />;
}

function RecordHeader({ record }: { record: RunRecord }): ReactNode {
  const { content, revision, status, event } = record;
  const { run, actor, time } = event;
  const isUnsynced = useUnsyncedEvents().some(({ id }) => id === event.id);
  return (
    <>
      <SopHeading
        reference={formatRevisionReference(content.code, revision.number)}
        title={content.title}
        badge={status !== 'approved' && <StatusBadge status={status} />}
      />
      {isUnsynced && <UnsyncedBadge />}
      <SuspensionBanner revision={revision} />
      <OutcomeBanner {...record} />
      <RunTotals run={run} steps={content.steps}>
        <TotalRow label="Run by" value={actor.name} />
        <TotalRow label="Started" value={formatDateTime({ ...time, timeMs: run.startedAtMs })} />
        <TotalRow label="Ended" value={formatDateTime(time)} />
      </RunTotals>
      <Section title="Steps" detail={`Times are ${formatUtcOffset(time)}`} />
    </>
  );
}

export function RecordScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const query = useClientQuery(['runRecord', runId], (client) => getRunRecord(client, runId));
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title="Run record" />;

  const { sopId, revision, content, event } = query.data;
  return (
    <Screen>
      <ScreenHeader title="Run record">
        <Button
          variant="text"
          label="Procedure"
          accessibilityLabel="Open procedure"
          onPress={() => router.dismissTo(routes.detail(sopId, revision.id))}
          style={styles.headerButton}
        />
      </ScreenHeader>
      <CardList
        items={content.steps}
        getKey={(step) => step.id}
        renderItem={(step, index) => <RecordedStep step={step} stepNumber={index + 1} event={event} />}
        header={<RecordHeader record={query.data} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepRow: { flexDirection: 'row', gap: 12 },
  stepTexts: { flex: 1, gap: 8, paddingTop: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  headerButton: { marginRight: 4 },
});
