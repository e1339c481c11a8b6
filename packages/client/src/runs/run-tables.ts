import type { RunOutcome } from '@sop/domain';

export interface RunTables {
  unfinishedRuns: { id: string; sopId: string; runJson: string };
  runRows: {
    runId: string;
    sopId: string;
    revisionNumber: number;
    title: string;
    code: string;
    outcome: RunOutcome;
    memberName: string;
    endedAtMs: number;
    utcOffsetMinutes: number;
    completedStepCount: number;
    stepCount: number;
    failedCheckCount: number;
  };
}
