import type { RunRow, UnfinishedRun, WithSuspension } from '@sop/client';
import { countCheckResults, findNextStepIndex, formatDateTime, formatRelativeTime } from '@sop/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentTime } from '../../data/use-current-time';
import { StatusBadge } from '../../ui/sop/badges';
import { RevisionRow } from '../../ui/sop/revision-row';
import { routes } from '../navigation/routes';
import { UnsyncedBadge, useUnsyncedEvents } from '../sync/unsynced-events';
import { RunBadges } from './run-badges';

export function UnfinishedRunRow({ unfinishedRun }: { unfinishedRun: UnfinishedRun }): ReactNode {
  const { sopId, run, content, revision, status } = unfinishedRun;
  const stepCount = content.steps.length;
  const stepIndex = findNextStepIndex(run, content);
  const position = stepIndex < stepCount ? `Step ${stepIndex + 1} of ${stepCount}` : 'All steps done';
  return (
    <RevisionRow
      code={content.code}
      revisionNumber={revision.number}
      title={content.title}
      badges={
        <>
          <RunBadges
            status="unfinished"
            failedCheckCount={countCheckResults(run, content.steps).failed}
            problemCount={run.problems.length}
          />
          {status !== 'approved' && <StatusBadge status={status} />}
        </>
      }
      caption={`${position} · ${formatRelativeTime(run.startedAtMs, useCurrentTime())}`}
      onPress={() => router.navigate(routes.run(sopId))}
    />
  );
}

export function EndedRunRow({ row }: { row: WithSuspension<RunRow> }): ReactNode {
  const isUnsynced = useUnsyncedEvents().some(({ id }) => id === row.runId);
  const endTime = { timeMs: row.endedAtMs, utcOffsetMinutes: row.utcOffsetMinutes };
  return (
    <RevisionRow
      code={row.code}
      revisionNumber={row.revisionNumber}
      title={row.title}
      badges={
        <>
          <RunBadges
            status={row.outcome}
            failedCheckCount={row.failedCheckCount}
            problemCount={row.problemCount}
          />
          {row.isSuspended && <StatusBadge status="suspended" />}
          {isUnsynced && <UnsyncedBadge />}
        </>
      }
      caption={`${row.memberName} · ${formatDateTime(endTime)}`}
      onPress={() => router.navigate(routes.record(row.runId))}
    />
  );
}
