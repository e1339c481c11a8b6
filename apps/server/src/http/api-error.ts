import { API_ERROR_STATUSES, type ApiErrorReason } from '@sop/domain';

/** An error that the client receives as `{ reason, message }`, with the status of `reason`. */
export class ApiError extends Error {
  readonly reason: ApiErrorReason;
  readonly statusCode: number;

  constructor(reason: ApiErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
    this.statusCode = API_ERROR_STATUSES[reason];
  }
}
