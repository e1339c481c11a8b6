import { findUnfinishedRun, getRevisionView, startRun, type RevisionView } from '@sop/client';
import { canDeleteSop, canRunRevision, hasPermission, type Member } from '@sop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { useClient } from '../../data/client-provider';
import { QueryFallbackScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useClientQuery, useWorkspace } from '../../data/use-client-query';
import { useKeepAwake } from '../../services/use-keep-awake';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack, Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { STATUS_APPEARANCES } from '../../ui/sop/badges';
import { formatCount } from '../../ui/text';
import { useRequireName } from '../identity/use-require-name';
import { routes } from '../navigation/routes';
import { ActiveRun } from './active-run';
import { GuardedButton } from './guarded-button';
import { OverviewPage } from './overview-page';
import { useRunWriter } from './use-run-writer';
import { useScrollEnd } from './use-scroll-end';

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

/** Nothing is stored until the user presses Start, which appears once every hazard has been on screen. */
function RunStart({ view }: { view: RevisionView }): ReactNode {
  const client = useClient();
  const requireName = useRequireName();
  const { runAction } = useAction();
  const { writeError, runWrite } = useRunWriter();
  const { scrollProps, hasReachedEnd, scrollDown } = useScrollEnd();
  useKeepAwake();

  async function beginRun(): Promise<void> {
    if (await requireName()) await runWrite('selection', () => startRun(client, view.sopId));
  }

  return (
    <OverviewPage
      context={{ view, writeError, onClose: navigateBack }}
      scrollProps={scrollProps}
      footer={
        hasReachedEnd ? (
          <GuardedButton
            label={`Start · ${formatCount(view.content.steps.length, 'step')}`}
            icon={Play}
            onPress={() => runAction(beginRun)}
          />
        ) : (
          <GuardedButton
            key="scroll"
            variant="secondary"
            label="Read the rest"
            icon={ArrowDown}
            onPress={scrollDown}
          />
        )
      }
    />
  );
}

export function RunScreen(): ReactNode {
  const { sopId } = useLocalSearchParams<{ sopId: string }>();
  const query = useClientQuery(['run', sopId], async (client) => {
    const unfinishedRun = await findUnfinishedRun(client, sopId);
    return { unfinishedRun, view: unfinishedRun ?? (await getRevisionView(client, sopId)) };
  });
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title="Run checklist" />;

  const { unfinishedRun, view } = query.data;
  if (unfinishedRun) return <ActiveRun key={unfinishedRun.run.id} unfinishedRun={unfinishedRun} />;
  return canRunRevision(view.state, view.revision.id) ? (
    <RunStart view={view} />
  ) : (
    <NotRunnable view={view} />
  );
}
