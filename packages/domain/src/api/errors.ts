import { z } from 'zod';

/** Each reason with its HTTP status. */
export const API_ERROR_STATUSES = {
  request_invalid: 400,
  code_invalid: 400,
  invite_invalid: 400,
  media_invalid: 400,
  /** The access token is missing or expired. A refresh may help. */
  token_invalid: 401,
  /** The session was revoked or has expired. Only a new sign-in helps. */
  session_ended: 401,
  role_missing: 403,
  team_creation_restricted: 403,
  /** The user was a member and has been removed. The phone clears the workspace on this reason alone. */
  member_removed: 403,
  /** The workspace does not exist, or the user has never been its member. */
  workspace_unknown: 404,
  not_found: 404,
  last_owner: 409,
  name_missing: 409,
  workspace_exists: 409,
  workspace_not_empty: 409,
  import_invalid: 409,
  media_conflict: 409,
  revision_not_approved: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  /** The database or the mail server cannot be reached. */
  unavailable: 503,
  storage_full: 507,
} as const;

export type ApiErrorReason = keyof typeof API_ERROR_STATUSES;

export function isApiErrorReason(reason: string): reason is ApiErrorReason {
  return Object.hasOwn(API_ERROR_STATUSES, reason);
}

/** The body of every error response. `message` is for developers, and is never shown to a user. */
export const apiErrorSchema = z.object({ reason: z.string(), message: z.string() });
