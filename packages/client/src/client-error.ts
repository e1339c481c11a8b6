import type { EventRejection } from '@sop/domain';

export type ClientErrorReason =
  | EventRejection
  | 'not_found'
  | 'database_too_new'
  | 'draft_locked'
  | 'code_taken'
  | 'name_taken'
  | 'name_too_long'
  | 'too_many_steps'
  | 'revision_not_runnable'
  | 'step_incomplete'
  | 'answer_invalid'
  | 'note_too_long'
  | 'too_many_problems'
  | 'run_unfinished'
  | 'media_missing'
  | 'signed_out';

/** A refusal that the caller can explain to the user from `reason`. */
export class ClientError extends Error {
  readonly reason: ClientErrorReason;

  constructor(reason: ClientErrorReason, message: string) {
    super(message);
    this.name = 'ClientError';
    this.reason = reason;
  }
}

/** Returns `value`, or throws "not_found" with `description`, such as "sopId 12". */
export function requireFound<Value>(value: Value | null | undefined, description: string): Value {
  if (value === null || value === undefined)
    throw new ClientError('not_found', `${description} does not exist`);
  return value;
}
