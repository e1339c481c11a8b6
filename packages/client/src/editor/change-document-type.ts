import { isSequenceCode, type DocumentType } from '@sop/domain';

import type { Client } from '../client';
import { suggestCode } from '../sops/codes';
import { loadSopState } from '../sops/stored-sop';
import type { DraftEditor } from './draft-editor';

/** A suggested code follows the type, unless a revision has been approved and may be in print under that code. */
export async function changeDocumentType(
  client: Client,
  editor: DraftEditor,
  documentType: DocumentType,
): Promise<void> {
  const { code, documentType: previousType } = editor.getContent();
  if (documentType === previousType) return;
  // The save frees the code of an earlier type, so that it can be suggested again.
  await editor.flush();
  const { approvedRevision } = await loadSopState(client, editor.sopId);
  const shouldFollowType = approvedRevision === null && isSequenceCode(code, previousType);
  const codeChange = shouldFollowType ? { code: await suggestCode(client, documentType) } : {};
  editor.edit((content) => ({ ...content, documentType, ...codeChange }));
}
