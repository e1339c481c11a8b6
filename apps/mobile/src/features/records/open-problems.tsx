import { listOpenProblems } from '@sop/client';
import { formatDateTime } from '@sop/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getClientQueryKey, useClient } from '../../data/client-provider';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { routes } from '../navigation/routes';
import { ProblemCard } from './problem-card';
import { useResolveActions } from './use-resolve-actions';

/** More would push the procedure itself far down the screen. */
const COLLAPSED_PROBLEM_COUNT = 2;
const PROBLEM_COUNT_INCREMENT = 10;
/** The run's record has the whole note. */
const MAX_NOTE_LINE_COUNT = 6;

/** The unresolved problems that runs of `sopId` have reported, newest first. Shows nothing when there is none. */
export function OpenProblems({ sopId }: { sopId: string }): ReactNode {
  const [shownCount, setShownCount] = useState(COLLAPSED_PROBLEM_COUNT);
  const listResolveActions = useResolveActions();
  const client = useClient();
  const { data: problems = [] } = useQuery({
    queryKey: [...getClientQueryKey(client), 'openProblems', sopId, shownCount],
    // One more than is shown tells whether there are more.
    queryFn: () => listOpenProblems(client, sopId, shownCount + 1),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  if (problems.length === 0) return null;

  const showMore = (): void => setShownCount(shownCount + PROBLEM_COUNT_INCREMENT);
  return (
    <Section title="Open problems">
      {problems.slice(0, shownCount).map((problem) => {
        const { runId, problemId, reporterName, revisionNumber, reportedAtMs, utcOffsetMinutes } = problem;
        const timeText = formatDateTime({ timeMs: reportedAtMs, utcOffsetMinutes });
        return (
          <ProblemCard
            key={`${runId}/${problemId}`}
            problem={problem}
            stepNumber={problem.stepNumber}
            maxNoteLineCount={MAX_NOTE_LINE_COUNT}
            caption={`${reporterName} · Rev ${revisionNumber} · ${timeText}`}
            actions={[
              ...listResolveActions(problem),
              { label: 'Open run', onPress: () => router.navigate(routes.record(runId)) },
            ]}
          />
        );
      })}
      {problems.length > shownCount && (
        <Button variant="text" label="Show more problems" onPress={showMore} />
      )}
    </Section>
  );
}
