import { findUnfinishedRun, getRunRecord, type RunRecord, type UnfinishedRun } from '@sop/client';
import { getPreviousRunId } from '@sop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useClientQuery } from '../../data/use-client-query';
import { Button, IconButton } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { ExportListFrame } from '../export/export-body';
import { useExport } from '../export/use-export';
import { routes } from '../navigation/routes';
import { GuardedButton } from '../run/guarded-button';
import { usePaperSize } from '../settings/use-paper-size';
import { createRunRecordFile } from './export-run-record';
import { RecordHeader } from './record-header';
import { RecordedStep } from './recorded-step';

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
  const fileExport = useExport();
  const query = useClientQuery(['runRecord', runId], async (client) => {
    const record = await getRunRecord(client, runId);
    return { record, unfinishedRun: await findUnfinishedRun(client, record.sopId) };
  });
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title="Run record" />;
  const { sopId, revision, content, event, continuations } = query.data.record;
  const exportPdf = (): void =>
    fileExport.startExport({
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
    <Screen footer={fileExport.progress ? null : footer}>
      <ScreenHeader title="Run record">
        <Button
          variant="text"
          label="Procedure"
          accessibilityLabel="Open procedure"
          onPress={() => router.dismissTo(routes.detail(sopId, revision.id))}
          style={styles.headerButton}
        />
      </ScreenHeader>
      <ExportListFrame fileExport={fileExport}>
        <CardList
          items={content.steps}
          getKey={(step) => step.id}
          renderItem={(step, index) => <RecordedStep step={step} stepIndex={index} event={event} />}
          header={<RecordHeader record={query.data.record} />}
        />
      </ExportListFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { marginRight: 4 },
});
