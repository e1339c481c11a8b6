import type { FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable, isDataException } from '../database/database';
import { ApiError } from './api-error';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Fastify and its plugins mark validation and parsing errors with a 4xx status.
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    return new ApiError(error.statusCode === 413 ? 'too_large' : 'request_invalid', error.message);
  }
  if (isDatabaseUnavailable(error)) return new ApiError('unavailable', 'the database is unreachable');
  if (isDataException(error)) {
    return new ApiError('request_invalid', 'the request has a value that cannot be stored, such as NUL');
  }
  return new ApiError('internal', 'internal server error');
}

/** Converts `error` to what the client may see, and logs it when the fault may be the server's. */
export function reportError(error: unknown, request: FastifyRequest): ApiError {
  const apiError = convertToApiError(error);
  if (apiError.statusCode >= 500 || isDataException(error)) {
    request.log.error({ err: apiError.cause ?? error }, apiError.message);
  }
  return apiError;
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, reason, message } = reportError(error, request);
  void reply.status(statusCode).type('application/json').send({ reason, message });
}
