import { findUnfinishedRun, getRunRecord, type RunRecord, type UnfinishedRun } from '@sop/client';
import { findStepHandover, formatRunTime, getPreviousRunId, type RunEvent, type Step } from '@sop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useClientQuery } from '../../data/use-client-query';
import { Badge } from '../../ui/badge';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { CardList } from '../../ui/card-list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { CriticalBadge } from '../../ui/sop/badges';
import { StepNumber } from '../../ui/sop/step-number';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { ExportFailureBanner } from '../export/export-failure-banner';
import { ExportProgressView } from '../export/export-progress';
import { useExport } from '../export/use-export';
import { routes } from '../navigation/routes';
import { GuardedButton } from '../run/guarded-button';
import { usePaperSize } from '../settings/use-paper-size';
import { CheckResultLine } from './check-result';
import { createRunRecordFile } from './export-run-record';
import { RecordHeader } from './record-header';

interface RecordedStepProps {
  step: Step;
  stepIndex: number;
  event: RunEvent;
}

function RecordedStep({ step, stepIndex, event: { run, time, actor } }: RecordedStepProps): ReactNode {
  const completionTimeMs = run.stepCompletionTimesMs[step.id];
  const isFailed = step.id === run.failedStepId;
  const memberName = findStepHandover(run, stepIndex)?.memberName ?? actor.name;
  const memberText = run.handovers.length > 0 ? ` by ${memberName}` : '';
  return (
    <Card>
      <View style={styles.stepRow}>
        <StepNumber value={stepIndex + 1} />
        <View style={styles.stepTexts}>
          <Text>{step.text}</Text>
          <View style={styles.badges}>
            {completionTimeMs !== undefined && (
              <Badge
                label={`Done ${formatRunTime(completionTimeMs, time)}${memberText}`}
                icon={CircleCheck}
                tone="success"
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

/** A phone holds one unfinished run of an SOP, so another one must end before this one is continued. */
function ContinueButton({
  record,
  unfinishedRun,
}: {
  record: RunRecord;
  unfinishedRun: UnfinishedRun | null;
}): ReactNode {
  const { sopId, event } = record;
  if (!unfinishedRun) {
    const href = { pathname: '/sop/[sopId]/run', params: { sopId, previousRunId: event.id } };
    return <GuardedButton label="Continue this run" icon={Play} onPress={() => router.replace(href)} />;
  }
  const label =
    getPreviousRunId(unfinishedRun.run) === event.id ? 'Resume this run' : 'End your own run first';
  return <GuardedButton label={label} icon={Play} onPress={() => router.navigate(routes.run(sopId))} />;
}

export function RecordScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const paperSize = usePaperSize();
  const { progress, failure, startExport, cancelExport } = useExport();
  const query = useClientQuery(['runRecord', runId], async (client) => {
    const record = await getRunRecord(client, runId);
    return { record, unfinishedRun: await findUnfinishedRun(client, record.sopId) };
  });
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title="Run record" />;
  if (progress) {
    return (
      <Screen>
        <ScreenHeader title="Run record" />
        <ExportProgressView progress={progress} onCancel={cancelExport} />
      </Screen>
    );
  }

  const { sopId, revision, content, event, continuations } = query.data.record;
  const exportPdf = (): void =>
    startExport({
      destination: 'share',
      createFile: (context) => createRunRecordFile(context, runId, paperSize),
    });
  const footer =
    event.run.outcome === 'handed_over' && continuations.length === 0 ? (
      <>
        <ContinueButton {...query.data} />
        <IconButton variant="large" icon={Share} label="Export PDF record" onPress={exportPdf} />
      </>
    ) : (
      <GuardedButton variant="secondary" label="Export PDF record" icon={Share} onPress={exportPdf} />
    );
  return (
    <Screen footer={footer}>
      <ScreenHeader title="Run record">
        <Button
          variant="text"
          label="Procedure"
          accessibilityLabel="Open procedure"
          onPress={() => router.dismissTo(routes.detail(sopId, revision.id))}
          style={styles.headerButton}
        />
      </ScreenHeader>
      {failure && (
        <View style={styles.failure}>
          <ExportFailureBanner failure={failure} />
        </View>
      )}
      <CardList
        items={content.steps}
        getKey={(step) => step.id}
        renderItem={(step, index) => <RecordedStep step={step} stepIndex={index} event={event} />}
        header={<RecordHeader record={query.data.record} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepRow: { flexDirection: 'row', gap: 12 },
  stepTexts: { flex: 1, gap: 8, paddingTop: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  headerButton: { marginRight: 4 },
  failure: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
