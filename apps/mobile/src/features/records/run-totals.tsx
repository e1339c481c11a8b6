import { countCheckResults, isStepCompleted, type ChecklistRun, type Step } from '@sop/domain';
import type { ReactNode } from 'react';

import { Card, Section } from '../../ui/card';
import { ValueRow } from '../../ui/value-row';
import { CHECK_APPEARANCES, CheckResultLine } from './check-result';

interface RunTotalsProps {
  run: ChecklistRun;
  steps: Step[];
  /** ValueRows that come first, for who and when. */
  children: ReactNode;
}

/** The counts of a run, and each of its failed checks, including those whose answer was changed. */
export function RunTotals({ run, steps, children }: RunTotalsProps): ReactNode {
  const counts = countCheckResults(run, steps);
  const doneCount = steps.filter((step) => isStepCompleted(run, step.id)).length;
  const checks = steps.flatMap((step, index) =>
    step.checklist.map((item) => ({ item, stepNumber: index + 1 })),
  );
  const failedChecks = checks.filter(({ item }) => run.answers[item.id]?.result === 'failed');
  const replacedFailures = checks.flatMap((check) =>
    run.replacedFailures
      .filter(({ itemId }) => itemId === check.item.id)
      .map((answer) => ({ ...check, answer })),
  );
  return (
    <>
      <Card>
        {children}
        <ValueRow label="Steps done" value={`${doneCount} of ${steps.length}`} />
        {(['passed', 'failed', 'not_applicable', 'unanswered'] as const)
          .filter((result) => counts[result] > 0)
          .map((result) => (
            <ValueRow
              key={result}
              label={`Checks ${CHECK_APPEARANCES[result].label.toLowerCase()}`}
              value={counts[result]}
              color={result === 'failed' ? 'danger' : 'text'}
            />
          ))}
      </Card>
      {failedChecks.length > 0 && (
        <Section title="Failed checks">
          <Card>
            {failedChecks.map(({ item, stepNumber }) => (
              <CheckResultLine
                key={item.id}
                item={item}
                answer={run.answers[item.id]}
                detail={`Step ${stepNumber}`}
              />
            ))}
          </Card>
        </Section>
      )}
      {replacedFailures.length > 0 && (
        <Section title="Failed, then changed">
          <Card>
            {replacedFailures.map(({ item, answer, stepNumber }, index) => (
              <CheckResultLine key={index} item={item} answer={answer} detail={`Step ${stepNumber}`} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
