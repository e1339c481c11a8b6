import {
  areFieldsValid,
  hasPermission,
  listFieldConflicts,
  MAX_CHANGE_LENGTH,
  MAX_TIME_MS,
  mergeDraftFields,
  parseStoredFields,
  selectWinningFields,
  sopContentSchema,
  workspaceSettingsSchema,
  type ChangeRejection,
  type FieldMap,
} from '@sop/domain';

import { setFields } from './change-sop';
import { updateCodes } from './codes';
import { logConflicts } from './conflicts';
import { MAX_HISTORY_LENGTH } from './history-limit';
import { findSop } from './load-sops';
import { claimPhotos, listFieldPhotos } from './photo-claims';
import type { MemberWrite } from './workspace-write';

/** Every device reads the settings with the member list, so they stay small. */
const MAX_SETTINGS_LENGTH = 200_000;

/** The bound rises with the server's clock, so a later write can always follow the highest accepted one. */
export function isTimestampAcceptable(timestampMs: number, serverTimeMs: number): boolean {
  return timestampMs <= MAX_TIME_MS + serverTimeMs;
}

function hasAcceptableTimestamps(fields: FieldMap, serverTimeMs: number): boolean {
  // A device's next write follows its own entry in any version vector, so those are bounded too.
  return Object.values(fields)
    .flatMap((field) => [field.timestampMs, ...Object.values(field.versionVector ?? {})])
    .every((timestampMs) => isTimestampAcceptable(timestampMs, serverTimeMs));
}

/**
 * Merges `fields` into the draft, in any state of the SOP: an edit that arrives after a submission is
 * not part of it, and is offered again with the next draft.
 */
export async function acceptDraftFields(
  write: MemberWrite,
  sopId: string,
  fields: FieldMap,
): Promise<ChangeRejection | null> {
  const { member } = write;
  if (!hasPermission(member, 'editDrafts')) return 'role_missing';
  if (!areFieldsValid(fields, sopContentSchema) || !hasAcceptableTimestamps(fields, write.timeMs))
    return 'change_invalid';
  const sop = await findSop(write, sopId);
  if (!sop) return 'target_not_current';
  const { row, fields: storedFields } = sop;
  if (row.isPurged) return 'sop_purged';
  if (row.byteCount >= MAX_HISTORY_LENGTH) return 'history_full';

  const winningFields = selectWinningFields(storedFields, fields);
  const storedLength = JSON.stringify(storedFields).length;
  const mergedLength = JSON.stringify({ ...storedFields, ...winningFields }).length;
  if (mergedLength > Math.max(storedLength, MAX_CHANGE_LENGTH)) return 'too_large';
  if (!(await claimPhotos(write, sopId, listFieldPhotos(fields)))) return 'change_invalid';

  setFields(write, sop, winningFields);
  row.editorIds = [...new Set([...row.editorIds, member.id])];
  row.byteCount += mergedLength - storedLength;
  await logConflicts(write, sop, listFieldConflicts(storedFields, fields));
  if (winningFields.code) await updateCodes(write, sop);
  return null;
}

/** Merges `fields` into the workspace's name and categories. */
export async function acceptSettingsFields(
  write: MemberWrite,
  fields: FieldMap,
): Promise<ChangeRejection | null> {
  const { transaction, workspaceId, version } = write;
  if (!hasPermission(write.member, 'manageWorkspace')) return 'role_missing';
  if (!areFieldsValid(fields, workspaceSettingsSchema) || !hasAcceptableTimestamps(fields, write.timeMs))
    return 'change_invalid';
  const stored = await transaction
    .selectFrom('workspaces')
    .select('fieldsJson')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  const fieldsJson = JSON.stringify(mergeDraftFields(parseStoredFields(stored.fieldsJson), fields));
  if (fieldsJson.length > MAX_SETTINGS_LENGTH) return 'too_large';
  await transaction
    .updateTable('workspaces')
    .set({ fieldsJson, rosterVersion: version })
    .where('id', '=', workspaceId)
    .execute();
  return null;
}
