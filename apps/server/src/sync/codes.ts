import {
  assembleFields,
  computeNextCode,
  createChangedFields,
  findContentReview,
  getCodePrefix,
  SERVER_DEVICE_ID,
  sopContentSchema,
  type DocumentType,
  type SopState,
} from '@sop/domain';

import { createCodeKey } from './code-key';
import { logConflicts } from './conflicts';
import { loadFields, storeFields, type MemberWrite, type WorkspaceWrite } from './sop-store';

/** Returns true when an SOP other than `sopId` holds `code`. */
export async function isCodeTaken(
  { transaction, workspaceId }: WorkspaceWrite,
  sopId: string,
  code: string,
): Promise<boolean> {
  const holder = await transaction
    .selectFrom('sopCodes')
    .select('sopId')
    .where('workspaceId', '=', workspaceId)
    .where('codeKey', '=', createCodeKey(code))
    .where('sopId', '!=', sopId)
    .where('isReserved', '=', true)
    .executeTakeFirst();
  return holder !== undefined;
}

async function findNextCode(
  { transaction, workspaceId }: WorkspaceWrite,
  documentType: DocumentType,
): Promise<string> {
  const rows = await transaction
    .selectFrom('sopCodes')
    .select('codeKey')
    .where('workspaceId', '=', workspaceId)
    .where('codeKey', 'like', `${createCodeKey(getCodePrefix(documentType))}%`)
    .execute();
  return computeNextCode(
    documentType,
    rows.map((row) => row.codeKey),
  );
}

/** Returns the draft's code. If another SOP holds it, the draft gets the next free one, and a conflict is logged. */
async function claimDraftCode(write: MemberWrite, sopId: string): Promise<string> {
  const fields = await loadFields(write, sopId, ['code', 'documentType']);
  const { code, documentType } = sopContentSchema.parse(assembleFields(fields));
  if (!fields.code || !(await isCodeTaken(write, sopId, code))) return code;

  const freeCode = await findNextCode(write, documentType);
  await storeFields(
    write,
    sopId,
    createChangedFields(fields, { code: freeCode }, { deviceId: SERVER_DEVICE_ID, timeMs: write.timeMs }),
  );
  await logConflicts(write, sopId, [{ path: 'code', losingField: fields.code, cause: 'code_taken' }]);
  return freeCode;
}

/** Rewrites the codes that `sopId` holds: those of its approved revision, its pending submission and its open draft. */
export async function updateCodes(
  write: MemberWrite,
  sopId: string,
  { approvedRevision, openRevision }: SopState,
): Promise<void> {
  const { transaction, workspaceId } = write;
  const submissionIds = [approvedRevision, openRevision].flatMap(
    (revision) => (revision && findContentReview(revision)?.submission.id) ?? [],
  );
  const submissions =
    submissionIds.length === 0
      ? []
      : await transaction
          .selectFrom('events')
          .select('codeKey')
          .where('workspaceId', '=', workspaceId)
          .where('id', 'in', submissionIds)
          .execute();
  const draftKey = openRevision ? createCodeKey(await claimDraftCode(write, sopId)) : '';
  const codeKeys = [...new Set([draftKey, ...submissions.map((row) => row.codeKey ?? '')])].filter(Boolean);

  await transaction
    .deleteFrom('sopCodes')
    .where('workspaceId', '=', workspaceId)
    .where('sopId', '=', sopId)
    .execute();
  if (codeKeys.length > 0)
    await transaction
      .insertInto('sopCodes')
      .values(codeKeys.map((codeKey) => ({ workspaceId, sopId, codeKey, isReserved: true })))
      .execute();
}
