import { continueRun, listWaitingHandovers, startRun, type RevisionView, type RunRecord } from '@sop/client';
import { createInheritedProgress, findNextStepIndex, formatRunTime } from '@sop/domain';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useClientQuery } from '../../data/use-client-query';
import { useCurrentTime } from '../../data/use-current-time';
import { useIsTeam } from '../../data/use-team-query';
import { useKeepAwake } from '../../services/use-keep-awake';
import { Banner } from '../../ui/banner';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { navigateBack } from '../../ui/screen';
import { SuspensionBanner } from '../../ui/sop/suspension-banner';
import { formatCount } from '../../ui/text';
import { NAME_INPUT_PROPS, useRequireName } from '../identity/use-require-name';
import { routes } from '../navigation/routes';
import { DoneSteps } from '../records/done-steps';
import { FailedRunBanner } from '../records/failed-run-banner';
import { Handovers } from '../records/handovers';
import { OpenProblems } from '../records/open-problems';
import { LastSyncBanner } from '../sync/last-sync-banner';
import { GuardedButton, ReadRestButton } from './guarded-button';
import { OverviewPage } from './overview-page';
import { useRunWriter } from './use-run-writer';
import { useScrollEnd } from './use-scroll-end';

interface StartPageProps {
  view: RevisionView;
  writeError: string | null;
  startLabel: string;
  onStart(): Promise<unknown>;
  children: ReactNode;
}

/** Nothing is stored until the user presses the start button, which appears once every hazard has been on screen. */
function StartPage({ view, writeError, startLabel, onStart, children }: StartPageProps): ReactNode {
  const { runAction } = useAction();
  const { scrollProps, hasReachedEnd, scrollDown } = useScrollEnd();
  useKeepAwake();
  return (
    <OverviewPage
      context={{ view, writeError, onClose: navigateBack }}
      scrollProps={scrollProps}
      footer={
        hasReachedEnd ? (
          <GuardedButton label={startLabel} icon={Play} onPress={() => runAction(onStart)} />
        ) : (
          <ReadRestButton onPress={scrollDown} />
        )
      }
    >
      <LastSyncBanner />
      {children}
      <OpenProblems sopId={view.sopId} />
    </OverviewPage>
  );
}

/** Keeps the next shift from starting again on equipment that is already locked out. */
function WaitingHandoverBanner({ sopId }: { sopId: string }): ReactNode {
  const now = useCurrentTime();
  const { data: rows } = useClientQuery(['handoversAtStart', sopId], (client) =>
    listWaitingHandovers(client, sopId),
  );
  const row = rows?.[0];
  if (!row) return null;
  return (
    <Banner
      tone="info"
      icon={ArrowRightLeft}
      title={`${row.memberName} handed over a run`}
      message={`${formatRunTime(row.endedAtMs, now)} · ${row.completedStepCount} of ${row.stepCount} steps done`}
      action={{ label: 'Open', onPress: () => router.replace(routes.record(row.runId)) }}
    />
  );
}

export function RunStart({ view }: { view: RevisionView }): ReactNode {
  const client = useClient();
  const requireName = useRequireName();
  const { writeError, runWrite } = useRunWriter();

  async function beginRun(): Promise<void> {
    if (await requireName()) await runWrite('selection', () => startRun(client, view.sopId));
  }

  return (
    <StartPage
      view={view}
      writeError={writeError}
      startLabel={`Start · ${formatCount(view.content.steps.length, 'step')}`}
      onStart={beginRun}
    >
      <FailedRunBanner sopId={view.sopId} />
      <WaitingHandoverBanner sopId={view.sopId} />
    </StartPage>
  );
}

/** The start of a run that continues the handed-over `record`. */
export function ContinuationStart({ record }: { record: RunRecord }): ReactNode {
  const { event, content, revision } = record;
  const client = useClient();
  const dialogs = useDialogs();
  const isTeam = useIsTeam();
  const now = useCurrentTime();
  const { writeError, runWrite } = useRunWriter();
  const stepIndex = findNextStepIndex(event.run, content);

  function beginRun(): Promise<unknown> {
    if (isTeam) return runWrite('selection', () => continueRun(client, event.id));
    return dialogs.promptText({
      title: 'Who is taking over?',
      message: 'The rest of this run goes on record under this name.',
      label: 'Full name',
      submitLabel: 'Take over',
      requiredMessage: 'Enter your name.',
      inputProps: NAME_INPUT_PROPS,
      onSubmit: (name) => continueRun(client, event.id, name),
    });
  }

  return (
    <StartPage
      view={record}
      writeError={writeError}
      startLabel={
        stepIndex < content.steps.length ? `Continue at step ${stepIndex + 1}` : 'Continue to the summary'
      }
      onStart={beginRun}
    >
      <SuspensionBanner revision={revision} />
      <Handovers run={createInheritedProgress(event, content)} time={now} />
      <DoneSteps run={event.run} steps={content.steps} />
    </StartPage>
  );
}
