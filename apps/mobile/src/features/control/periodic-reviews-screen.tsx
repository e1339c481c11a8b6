import { getApprovedRevisionView, type RevisionView } from '@sop/client';
import {
  findRevision,
  formatCalendarDate,
  formatZonedDateTime,
  getReviewIntervalMonths,
  listPeriodicReviews,
  PERIODIC_REVIEW_OUTCOME_LABELS,
  type WorkflowEventOf,
} from '@sop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileBadge from 'lucide-react-native/icons/file-badge';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useClientQuery } from '../../data/use-client-query';
import { usePermission } from '../../data/use-permission';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Screen, ScreenHeader } from '../../ui/screen';
import { LabelledValue } from '../../ui/sop/labelled-value';
import { RevisionHeading } from '../../ui/sop/revision-heading';
import { formatCount, Text } from '../../ui/text';
import { ExportScroll } from '../export/export-body';
import { useExport } from '../export/use-export';
import { routes } from '../navigation/routes';
import { usePaperSize } from '../settings/use-paper-size';
import { UnsyncedBadge } from '../sync/unsynced-events';
import { REVIEW_DUE_APPEARANCES } from './control-badges';
import { createCertificateFile } from './record-files';
import { useNextReview, type NextReviewSummary } from './use-next-review';

const TITLE = 'Periodic review';

function NextReviewCard({
  view,
  nextReview,
}: {
  view: RevisionView;
  nextReview: NextReviewSummary;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <Text variant="captionStrong" color="textMuted">
          Next review
        </Text>
        <Badge {...REVIEW_DUE_APPEARANCES[nextReview.status]} />
      </View>
      <Text variant="title">{formatCalendarDate(nextReview.dueDate)}</Text>
      <Text color="textMuted">
        {`Reviewed every ${formatCount(getReviewIntervalMonths(view.content), 'month')}. ${nextReview.reason}`.trim()}
      </Text>
    </Card>
  );
}

interface ReviewCardProps {
  view: RevisionView;
  event: WorkflowEventOf<'periodicReviewRecorded'>;
  onExportCertificate(): void;
}

function ReviewCard({ view: { state }, event, onExportCertificate }: ReviewCardProps): ReactNode {
  const { inspection } = event;
  const isUnsynced = state.unsyncedPeriodicReviews.includes(event);
  const revision = findRevision(state, event.revisionId);
  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <Text variant="heading">{PERIODIC_REVIEW_OUTCOME_LABELS[event.outcome]}</Text>
        {revision && <Text variant="code" color="textMuted">{`Rev ${revision.number}`}</Text>}
      </View>
      {isUnsynced && (
        <>
          <UnsyncedBadge />
          <Text variant="caption" color="textMuted">
            {`It counts${inspection ? ', and has a certificate,' : ''} once the team server accepts it.`}
          </Text>
        </>
      )}
      {inspection && (
        <>
          <LabelledValue label="Machine or equipment" value={inspection.machine} />
          <LabelledValue
            label="Inspected"
            value={`${formatCalendarDate(inspection.date)} by ${inspection.inspectorName}`}
          />
          <LabelledValue label="Employees included" value={inspection.employeeNames.join('\n')} />
        </>
      )}
      <LabelledValue label="Findings" value={event.findings} />
      <Text variant="caption" color="textMuted">
        {`Signed by ${event.actor.name}\n${formatZonedDateTime(event.time)}`}
      </Text>
      {inspection && !isUnsynced && (
        <Button
          variant="secondary"
          icon={FileBadge}
          label="Share certificate"
          accessibilityLabel={`Share certificate of ${formatCalendarDate(inspection.date)}`}
          onPress={onExportCertificate}
          style={styles.certificateButton}
        />
      )}
    </Card>
  );
}

function PeriodicReviews({ view }: { view: RevisionView }): ReactNode {
  const { sopId, state } = view;
  const nextReview = useNextReview(view);
  const canApprove = usePermission('approve');
  const paperSize = usePaperSize();
  const fileExport = useExport();
  const events = [...listPeriodicReviews(state), ...state.unsyncedPeriodicReviews].reverse();
  const exportCertificate = (event: ReviewCardProps['event']): void =>
    fileExport.startExport({
      destination: 'share',
      createFile: (context) => createCertificateFile(context, event, paperSize),
    });

  return (
    <Screen
      footer={
        canApprove &&
        nextReview && (
          <Button
            label="Record review"
            icon={CalendarCheck}
            onPress={() => router.navigate(routes.periodicReview(sopId))}
            style={styles.primaryButton}
          />
        )
      }
    >
      <ScreenHeader title={TITLE} />
      <ExportScroll fileExport={fileExport}>
        <RevisionHeading view={view} />
        {nextReview ? (
          <NextReviewCard view={view} nextReview={nextReview} />
        ) : (
          <Text color="textMuted">It is out of use, so no review is due.</Text>
        )}
        <Section title="Past reviews">
          {events.length === 0 && (
            <Text color="textMuted">
              None yet. An approver checks the procedure against the work, and records the result here.
            </Text>
          )}
          {events.map((event) => (
            <ReviewCard
              key={event.id}
              view={view}
              event={event}
              onExportCertificate={() => exportCertificate(event)}
            />
          ))}
        </Section>
      </ExportScroll>
    </Screen>
  );
}

export function PeriodicReviewsScreen(): ReactNode {
  const { sopId } = useLocalSearchParams<{ sopId: string }>();
  const query = useClientQuery(['approvedRevision', sopId], (client) =>
    getApprovedRevisionView(client, sopId),
  );
  return query.isSuccess ? (
    <PeriodicReviews view={query.data} />
  ) : (
    <QueryFallbackScreen query={query} title={TITLE} />
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  certificateButton: { marginTop: 6 },
  primaryButton: { flex: 1 },
});
