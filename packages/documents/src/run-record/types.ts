import type {
  ProblemResolutionEvent,
  Revision,
  RunEvent,
  RunOutcome,
  SopContent,
  ZonedTime,
} from '@sop/domain';

export interface RunRecordDocument {
  event: RunEvent;
  /** The revision that was run, and its content. */
  revision: Pick<Revision, 'number' | 'approval'>;
  content: SopContent;
  /** The resolutions of the run's problems. */
  resolutions: ProblemResolutionEvent[];
  /** The ended runs that continue this one. */
  continuations: { memberName: string; outcome: RunOutcome; endedAtMs: number }[];
  workspaceName: string;
  exportTime: ZonedTime;
}
