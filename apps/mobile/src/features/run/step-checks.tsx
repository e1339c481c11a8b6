import {
  findStepHandover,
  type ChecklistRun,
  type CheckResult,
  type RecordedReading,
  type Step,
} from '@sop/domain';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { ListGroup } from '../../ui/list';
import { CheckResultLine } from '../records/check-result';
import { CheckRow } from './check-row';

interface StepChecksProps {
  run: ChecklistRun;
  step: Step;
  stepIndex: number;
  onAnswer(itemId: string, result: CheckResult): void;
  onReading(itemId: string, reading: RecordedReading): Promise<void>;
}

export function StepChecks({ run, step, stepIndex, onAnswer, onReading }: StepChecksProps): ReactNode {
  // An earlier shift has signed for these answers.
  if (findStepHandover(run, stepIndex)) {
    return (
      <Card>
        {step.checklist.map((item) => (
          <CheckResultLine key={item.id} item={item} answer={run.answers[item.id]} detail={null} />
        ))}
      </Card>
    );
  }
  return (
    <ListGroup>
      {step.checklist.map((item) => (
        <CheckRow
          key={item.id}
          run={run}
          step={step}
          item={item}
          onAnswer={(result) => onAnswer(item.id, result)}
          onReading={(reading) => onReading(item.id, reading)}
        />
      ))}
    </ListGroup>
  );
}
