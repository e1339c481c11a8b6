import { listOpenProblems } from '@sop/client';
import { formatDateTime } from '@sop/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { usePagedQuery } from '../../data/use-client-query';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { routes } from '../navigation/routes';
import { ProblemCard } from './problem-card';
import { useResolveActions } from './use-resolve-actions';

/** More would push the procedure itself far down the screen. */
const COLLAPSED_PROBLEM_COUNT = 2;
const PROBLEM_COUNT_INCREMENT = 10;

/** The unresolved problems that runs of `sopId` have reported, newest first. Shows nothing when there is none. */
export function OpenProblems({ sopId }: { sopId: string }): ReactNode {
  const [shownCount, setShownCount] = useState(COLLAPSED_PROBLEM_COUNT);
  const listResolveActions = useResolveActions();
  const { query, loadMore } = usePagedQuery(['openProblems', sopId], (client, limit) =>
    listOpenProblems(client, sopId, limit),
  );
  const problems = query.data ?? [];
  if (problems.length === 0) return null;

  function showMore(): void {
    const nextCount = shownCount + PROBLEM_COUNT_INCREMENT;
    setShownCount(nextCount);
    if (nextCount >= problems.length) loadMore();
  }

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
