import { canSeeAllAcknowledgements, countEventsByKind, getRevisionView } from '@sop/client';
import { useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useClientQuery, useWorkspace } from '../../data/use-client-query';
import { Button, IconButton } from '../../ui/button';
import { Section } from '../../ui/card';
import { Screen, ScreenHeader } from '../../ui/screen';
import { RevisionHeading } from '../../ui/sop/revision-heading';
import { Text } from '../../ui/text';
import { ExportScroll } from '../export/export-body';
import { useExport } from '../export/use-export';
import { usePaperSize } from '../settings/use-paper-size';
import { CountCard } from './count-card';
import { createAuditReportFile } from './record-files';
import { StaleRecordsBanner } from './stale-records-banner';

const TITLE = 'Audit report';

export function AuditReportScreen(): ReactNode {
  const { sopId } = useLocalSearchParams<{ sopId: string }>();
  const { member } = useWorkspace();
  const paperSize = usePaperSize();
  const fileExport = useExport();
  const query = useClientQuery(['auditOverview', sopId], async (client) => ({
    view: await getRevisionView(client, sopId),
    counts: await countEventsByKind(client, sopId),
  }));
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title={TITLE} />;

  const { view, counts } = query.data;
  const isBusy = fileExport.progress !== null;
  const exportReport = (destination: 'share' | 'print'): void =>
    fileExport.startExport({
      destination,
      createFile: (context) => createAuditReportFile(context, sopId, paperSize),
    });
  return (
    <Screen
      footer={
        <>
          <Button
            label="Share PDF"
            icon={Share}
            isBusy={isBusy}
            onPress={() => exportReport('share')}
            style={styles.primaryButton}
          />
          <IconButton
            variant="large"
            icon={Printer}
            label="Print"
            isDisabled={isBusy}
            onPress={() => exportReport('print')}
          />
        </>
      }
    >
      <ScreenHeader title={TITLE} />
      <ExportScroll fileExport={fileExport}>
        <RevisionHeading view={view} />
        <StaleRecordsBanner />
        <Section title="In this report">
          <CountCard
            rows={[
              ['Revisions', view.state.revisions.length],
              ['Approvals', counts.reviewApproved ?? 0],
              [
                'Signatures',
                canSeeAllAcknowledgements(member) ? (counts.revisionAcknowledged ?? 0) : 'Your own',
              ],
              ['Periodic reviews', counts.periodicReviewRecorded ?? 0],
              ['Runs', counts.checklistRunEnded ?? 0],
            ]}
          />
          <Text variant="caption" color="textMuted">
            Each record has its name, time and time zone. Approvals have their content hashes, and runs their
            failed readings, problems and handovers.
          </Text>
        </Section>
      </ExportScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flex: 1 },
});
