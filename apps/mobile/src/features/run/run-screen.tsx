import { findUnfinishedRun, getRevisionView, getRunRecord, type RevisionView } from '@sop/client';
import { canDeleteSop, canRunRevision, hasPermission, type Member } from '@sop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryFallbackScreen } from '../../data/query-fallback';
import { useClientQuery, useWorkspace } from '../../data/use-client-query';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { STATUS_APPEARANCES } from '../../ui/sop/badges';
import { routes } from '../navigation/routes';
import { ActiveRun } from './active-run';
import { ContinuationStart, RunStart } from './run-start';

const OUT_OF_USE_MESSAGE = 'This procedure is out of use.';

function explainNotRunnable(
  { state, revision }: RevisionView,
  member: Member,
): { title: string; message: string } {
  if (revision.suspension)
    return {
      title: 'Do not use',
      message: `Rev ${revision.number} is suspended: ${revision.suspension.reason}`,
    };
  if (state.deletion)
    return {
      title: 'In Trash',
      message: canDeleteSop(state, member) ? 'Restore this procedure before you run it.' : OUT_OF_USE_MESSAGE,
    };
  if (state.archival)
    return {
      title: 'Archived',
      message: hasPermission(member, 'approve')
        ? `${OUT_OF_USE_MESSAGE} Move it to the Library to run it.`
        : OUT_OF_USE_MESSAGE,
    };
  return { title: 'Not approved yet', message: 'A procedure can be run once it has been approved.' };
}

function NotRunnable({ view }: { view: RevisionView }): ReactNode {
  const { member } = useWorkspace();
  return (
    <Screen>
      <ScreenHeader title="Run checklist" backKind="close" />
      <ScreenScroll>
        <EmptyState
          {...STATUS_APPEARANCES[view.status]}
          {...explainNotRunnable(view, member)}
          action={{ label: 'Open procedure', onPress: () => router.dismissTo(routes.detail(view.sopId)) }}
        />
      </ScreenScroll>
    </Screen>
  );
}

export function RunScreen(): ReactNode {
  const { sopId, previousRunId } = useLocalSearchParams<{ sopId: string; previousRunId?: string }>();
  const query = useClientQuery(['run', sopId, previousRunId], async (client) => {
    const unfinishedRun = await findUnfinishedRun(client, sopId);
    const previousRecord = previousRunId ? await getRunRecord(client, previousRunId) : null;
    const view = unfinishedRun ?? previousRecord ?? (await getRevisionView(client, sopId));
    return { unfinishedRun, previousRecord, view };
  });
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title="Run checklist" />;

  const { unfinishedRun, previousRecord, view } = query.data;
  if (unfinishedRun) return <ActiveRun key={unfinishedRun.run.id} unfinishedRun={unfinishedRun} />;
  if (previousRecord) return <ContinuationStart record={previousRecord} />;
  return canRunRevision(view.state, view.revision.id) ? (
    <RunStart view={view} />
  ) : (
    <NotRunnable view={view} />
  );
}
