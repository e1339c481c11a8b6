import { getDraftEditor, loadSopState, type DraftEditor } from '@sop/client';
import { canEditDraft, type Revision, type SopState } from '@sop/domain';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { QueryFallbackScreen } from '../../../data/query-fallback';
import { useAction } from '../../../data/use-action';
import { useClientQuery } from '../../../data/use-client-query';
import { usePermission } from '../../../data/use-permission';
import { DraftSessionContext } from './draft-session';
import { LockedDraftScreen } from './locked-draft-screen';
import { useEditorLifecycle } from './use-editor-lifecycle';

function DraftSessionProvider({ editor, children }: { editor: DraftEditor; children: ReactNode }): ReactNode {
  const { runAction } = useAction();
  const session = useMemo(
    () => ({ editor, runAction, focusStore: createStore<string | null>(() => null) }),
    [editor, runAction],
  );
  useEditorLifecycle(editor);
  return <DraftSessionContext value={session}>{children}</DraftSessionContext>;
}

/** Opens the draft of the route's SOP for `children`, or shows why it cannot be edited. */
export function DraftGate({ children }: { children(revision: Revision): ReactNode }): ReactNode {
  const { sopId } = useLocalSearchParams<{ sopId: string }>();
  const query = useClientQuery<{ editor: DraftEditor; state: SopState }>(
    ['draft', sopId],
    async (client) => ({
      editor: await getDraftEditor(client, sopId),
      state: await loadSopState(client, sopId),
    }),
  );
  const canEditDrafts = usePermission('editDrafts');
  // The query runs after each autosave. A later failure keeps its data, so the text stays on screen.
  if (!query.data) return <QueryFallbackScreen query={query} />;

  const { editor, state } = query.data;
  if (!canEditDrafts || !state.openRevision || !canEditDraft(state))
    return <LockedDraftScreen sopId={sopId} state={state} />;
  return (
    <DraftSessionProvider key={sopId} editor={editor}>
      {children(state.openRevision)}
    </DraftSessionProvider>
  );
}
