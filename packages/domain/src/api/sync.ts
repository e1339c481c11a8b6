import { z } from 'zod';

import { idSchema } from '../content/schema';
import { fieldMapSchema } from '../draft/field-map';
import { sopEventSchema } from '../workflow/events';
import { EVENT_REJECTIONS } from '../workflow/validate-event';
import { memberSchema } from '../workspace';
import { emptyResponseSchema, type Endpoint } from './endpoint';
import { workspaceParamsSchema } from './teams';

export const MAX_PUSH_CHANGE_COUNT = 200;
/** The length of one change as JSON, and of a stored draft. */
export const MAX_CHANGE_LENGTH = 2_000_000;
export const MAX_PUSH_BYTE_COUNT = 16 * 1024 * 1024;
export const MAX_IMPORT_BYTE_COUNT = 100 * 1024 * 1024;
export const MAX_WAIT_SECONDS = 25;

/** The id of an event's change is the event's id. */
export const changeSchema = z.discriminatedUnion('kind', [
  z.object({ id: idSchema, kind: z.literal('draft'), sopId: idSchema, fields: fieldMapSchema }),
  z.object({ id: idSchema, kind: z.literal('settings'), fields: fieldMapSchema }),
  z.object({ id: idSchema, kind: z.literal('event'), event: sopEventSchema }),
]);
export type Change = z.infer<typeof changeSchema>;

const changeRejectionSchema = z.enum([
  ...EVENT_REJECTIONS,
  'code_taken',
  'media_missing',
  'sop_purged',
  'too_large',
  'history_full',
  'change_invalid',
]);
export type ChangeRejection = z.infer<typeof changeRejectionSchema>;

/** What changed in one SOP since the device was last up to date. After a reset, it is the whole SOP. */
const sopChangesSchema = z.object({
  sopId: idSchema,
  fields: fieldMapSchema,
  events: z.array(sopEventSchema),
  /** The photos that the SOP refers to and the server lacks. Absent when there is none. A reader gets only those of problems. */
  missingMediaIds: z.array(idSchema).optional(),
});
export type SopChanges = z.infer<typeof sopChangesSchema>;

const syncPageSchema = z.object({
  /** Opaque. It is the `since` of the next request. */
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Present when this page starts from the beginning: there was no cursor, the member's view changed, or the database was restored. */
  reset: z.enum(['initial', 'access_changed', 'restored']).optional(),
  /** Present when the members or the settings changed. */
  roster: z
    .object({ memberId: idSchema, members: z.array(memberSchema), settingsFields: fieldMapSchema })
    .optional(),
  sops: z.array(sopChangesSchema),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

/** A reason that a newer server added reads as "change_invalid". */
const changeResultSchema = z.object({
  id: idSchema,
  rejection: changeRejectionSchema.catch('change_invalid').nullable(),
});
export type ChangeResult = z.infer<typeof changeResultSchema>;

const cursorSchema = z.string().max(160).optional();

export const SYNC_ENDPOINTS = {
  push: {
    method: 'POST',
    url: '/sync/push',
    summary:
      'Validates and stores changes in order, and returns the answer to each with the next page. When the page is a reset, no change is looked at.',
    // Each change is parsed by itself, so that a malformed one is rejected without blocking the others.
    body: z.object({
      workspaceId: idSchema,
      since: cursorSchema,
      changes: z.array(z.looseObject({ id: idSchema })).max(MAX_PUSH_CHANGE_COUNT),
    }),
    response: syncPageSchema.extend({ results: z.array(changeResultSchema) }),
  },
  pull: {
    method: 'GET',
    url: '/sync/pull',
    summary:
      'Returns the next page of changes after `since`. With `wait`, it waits up to that many seconds for one.',
    querystring: z.object({
      workspaceId: idSchema,
      since: cursorSchema,
      wait: z.coerce.number<number>().int().min(0).max(MAX_WAIT_SECONDS).optional(),
    }),
    response: syncPageSchema,
  },
  importWorkspace: {
    method: 'POST',
    url: '/workspaces/:workspaceId/import',
    summary: 'Stores a whole solo workspace, or nothing, in a team that waits for its import. Owner only.',
    params: workspaceParamsSchema,
    body: z.object({ settingsFields: fieldMapSchema, sops: z.array(sopChangesSchema) }),
    response: emptyResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;
