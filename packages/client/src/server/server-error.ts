import type { ApiErrorReason } from '@sop/domain';

/** "unreachable" means no answer, and "response_invalid" an answer that is not from a compatible server. */
export type ServerErrorReason = ApiErrorReason | 'unreachable' | 'response_invalid';

export class ServerError extends Error {
  readonly reason: ServerErrorReason;

  constructor(reason: ServerErrorReason, message: string) {
    super(message);
    this.name = 'ServerError';
    this.reason = reason;
  }
}

export function isServerError(error: unknown, reason: ServerErrorReason): boolean {
  return error instanceof ServerError && error.reason === reason;
}
