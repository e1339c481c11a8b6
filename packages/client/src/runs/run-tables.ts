import type { RunOutcome } from '@sop/domain';

export interface RunTables {
  unfinishedRuns: {
    id: string;
    sopId: string;
    /** The person who took over the run on a solo phone. Null when it is the phone's member. */
    signerName: string | null;
    runJson: string;
  };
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
    problemCount: number;
    previousRunId: string | null;
  };
  problemRows: {
    runId: string;
    problemId: string;
    sopId: string;
    revisionNumber: number;
    stepNumber: number | null;
    note: string;
    photoJson: string | null;
    reporterName: string;
    reportedAtMs: number;
    utcOffsetMinutes: number;
    isResolved: number;
  };
  problemResolutionRows: { eventId: string; sopId: string; runId: string; problemId: string };
}
