import {
  computeNextCode,
  createChangedFields,
  findContentReview,
  getCodePrefix,
  SERVER_DEVICE_ID,
  sopContentSchema,
  type DocumentType,
} from '@sop/domain';

import { setFields } from './change-sop';
import { createCodeKey } from './code-key';
import { logConflicts } from './conflicts';
import type { CodeRow, LoadedSop, MemberWrite, WorkspaceWrite } from './workspace-write';

/** Returns `storedRows` with the codes that `write` has changed in place of the stored ones. */
function applyNewCodes({ sops }: WorkspaceWrite, storedRows: CodeRow[]): CodeRow[] {
  return [
    ...storedRows.filter(({ sopId }) => !sops.get(sopId)?.newCodeRows),
    ...[...sops.values()].flatMap((sop) => sop?.newCodeRows ?? []),
  ];
}

/** Loads the stored holders of those of `codes` that `write` has not looked for yet, in one statement. */
export async function loadCodeRows(write: WorkspaceWrite, codes: string[]): Promise<void> {
  const newKeys = [...new Set(codes.map(createCodeKey))].filter((key) => !write.storedCodeRows.has(key));
  if (newKeys.length === 0) return;
  const rows = await write.transaction
    .selectFrom('sopCodes')
    .select(['sopId', 'codeKey', 'isReserved'])
    .where('workspaceId', '=', write.workspaceId)
    .where('codeKey', 'in', newKeys)
    .execute();
  for (const key of newKeys) write.storedCodeRows.set(key, []);
  for (const row of rows) write.storedCodeRows.get(row.codeKey)?.push(row);
}

/** Returns true when an SOP other than `sopId` holds `code`. */
export async function isCodeTaken(write: WorkspaceWrite, sopId: string, code: string): Promise<boolean> {
  await loadCodeRows(write, [code]);
  const codeKey = createCodeKey(code);
  return applyNewCodes(write, write.storedCodeRows.get(codeKey) ?? []).some(
    (row) => row.codeKey === codeKey && row.sopId !== sopId && row.isReserved,
  );
}

async function findNextCode(write: WorkspaceWrite, documentType: DocumentType): Promise<string> {
  const storedRows = await write.transaction
    .selectFrom('sopCodes')
    .select(['sopId', 'codeKey', 'isReserved'])
    .where('workspaceId', '=', write.workspaceId)
    .where('codeKey', 'like', `${createCodeKey(getCodePrefix(documentType))}%`)
    .execute();
  return computeNextCode(
    documentType,
    applyNewCodes(write, storedRows).map((row) => row.codeKey),
  );
}

/** Returns the draft's code. If another SOP holds it, the draft gets the next free one, and a conflict is logged. */
async function claimDraftCode(write: MemberWrite, sop: LoadedSop): Promise<string> {
  const { code: codeField, documentType: typeField } = sop.fields;
  if (!codeField) return '';
  const { code, documentType } = sopContentSchema.parse({
    code: codeField.value,
    documentType: typeField?.value,
  });
  if (!(await isCodeTaken(write, sop.row.id, code))) return code;

  const freeCode = await findNextCode(write, documentType);
  const writer = { deviceId: SERVER_DEVICE_ID, timeMs: write.timeMs };
  setFields(write, sop, createChangedFields(sop.fields, { code: freeCode }, writer));
  await logConflicts(write, sop, [{ path: 'code', losingField: codeField, cause: 'code_taken' }]);
  return freeCode;
}

/** Replaces the codes that `sop` holds with those of its approved revision, its pending submission and its open draft. */
export async function updateCodes(write: MemberWrite, sop: LoadedSop): Promise<void> {
  const { approvedRevision, openRevision } = sop.state;
  const submissionKeys = [approvedRevision, openRevision]
    .flatMap((revision) => (revision && findContentReview(revision)?.submission.id) ?? [])
    .map((submissionId) => sop.submissionCodeKeys.get(submissionId) ?? '');
  const draftKey = openRevision ? createCodeKey(await claimDraftCode(write, sop)) : '';
  sop.newCodeRows = [...new Set([draftKey, ...submissionKeys])]
    .filter((codeKey) => codeKey !== '')
    .map((codeKey) => ({ sopId: sop.row.id, codeKey, isReserved: true }));
}
