import type { RunRecord } from '@sop/client';
import {
  countCheckResults,
  findStepNumber,
  formatDateTime,
  formatRunTime,
  formatUtcOffset,
  getPreviousRunId,
} from '@sop/domain';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { Section } from '../../ui/card';
import { ListGroup, ListRow } from '../../ui/list';
import { StatusBadge } from '../../ui/sop/badges';
import { formatRevisionReference, SopHeading } from '../../ui/sop/sop-heading';
import { SuspensionBanner } from '../../ui/sop/suspension-banner';
import { formatCount } from '../../ui/text';
import { ValueRow } from '../../ui/value-row';
import { routes } from '../navigation/routes';
import { UnsyncedBadge, useUnsyncedEvents } from '../sync/unsynced-events';
import { DoneSteps } from './done-steps';
import { Handovers } from './handovers';
import { ProblemCard } from './problem-card';
import { RUN_APPEARANCES } from './run-badges';
import { RunTotals } from './run-totals';
import { useResolveActions } from './use-resolve-actions';

function OutcomeBanner({ event: { run }, content }: RunRecord): ReactNode {
  const { label, icon, tone } = RUN_APPEARANCES[run.outcome];
  const failedCount = countCheckResults(run, content.steps).failed;
  if (run.outcome === 'completed' && failedCount > 0)
    return (
      <Banner
        tone="danger"
        icon={CircleX}
        title={`Completed with ${formatCount(failedCount, 'failed check')}`}
      />
    );
  const failedStepNumber = findStepNumber(content, run.failedStepId);
  const title = failedStepNumber === null ? label : `Stopped: critical step ${failedStepNumber} failed`;
  return <Banner tone={tone} icon={icon} title={title} message={run.stopReason || run.handoverNote} />;
}

/** Links to the run that this one continues, and to those that continue it. */
function RelatedRuns({ event: { run }, continuations }: RunRecord): ReactNode {
  const previousRunId = getPreviousRunId(run);
  if (previousRunId === null && continuations.length === 0) return null;
  return (
    <ListGroup>
      {previousRunId !== null && (
        <ListRow title="Earlier shift’s record" onPress={() => router.push(routes.record(previousRunId))} />
      )}
      {continuations.map(({ runId, memberName, outcome, endedAtMs, utcOffsetMinutes }) => (
        <ListRow
          key={runId}
          title={`Continued by ${memberName}`}
          description={`${RUN_APPEARANCES[outcome].label} · ${formatDateTime({ timeMs: endedAtMs, utcOffsetMinutes })}`}
          onPress={() => router.push(routes.record(runId))}
        />
      ))}
    </ListGroup>
  );
}

function RecordedProblems({ event: { run, time }, content, resolutions }: RunRecord): ReactNode {
  const listResolveActions = useResolveActions();
  if (run.problems.length === 0) return null;
  return (
    <Section title="Reported problems">
      {run.problems.map((problem) => {
        const ownResolutions = resolutions.filter(({ problemId }) => problemId === problem.id);
        return (
          <ProblemCard
            key={problem.id}
            problem={problem}
            stepNumber={findStepNumber(content, problem.stepId)}
            caption={`Reported ${formatRunTime(problem.reportedAtMs, time)}`}
            actions={
              ownResolutions.length > 0 ? [] : listResolveActions({ runId: run.id, problemId: problem.id })
            }
          >
            {ownResolutions.map((resolution) => (
              <Banner
                key={resolution.id}
                tone="success"
                icon={CircleCheck}
                title={`Resolved by ${resolution.actor.name} · ${formatDateTime({ ...time, timeMs: resolution.time.timeMs })}`}
                message={resolution.note}
              />
            ))}
          </ProblemCard>
        );
      })}
    </Section>
  );
}

/** Everything of a record that stands above its steps. */
export function RecordHeader({ record }: { record: RunRecord }): ReactNode {
  const { content, revision, status, event, continuations } = record;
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
      {isUnsynced && run.outcome === 'failed' && (
        <Banner
          tone="attention"
          icon={Mail}
          title="Tell your supervisor now"
          message="The approvers are emailed only when this phone syncs."
        />
      )}
      {run.outcome !== 'completed' && continuations.length === 0 && (
        <DoneSteps run={run} steps={content.steps} />
      )}
      <Handovers run={run} time={time} />
      <RelatedRuns {...record} />
      <RunTotals run={run} steps={content.steps}>
        <ValueRow label="Run by" value={actor.name} />
        <ValueRow label="Started" value={formatDateTime({ ...time, timeMs: run.startedAtMs })} />
        <ValueRow label="Ended" value={formatDateTime(time)} />
      </RunTotals>
      <RecordedProblems {...record} />
      <Section title="Steps" detail={`Times are ${formatUtcOffset(time)}`} />
    </>
  );
}
