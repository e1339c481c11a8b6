import { retainDraftEditor, type DraftEditor } from '@sop/client';
import { formatTitle } from '@sop/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { formatError } from '../../../data/format-error';
import { showErrorToast, showToast } from '../../../ui/toast';

async function saveOnLeaving(editor: DraftEditor): Promise<void> {
  const isSaved = await editor.flush();
  const { content, saveError, codeConflict } = editor.store.getState();
  if (isSaved) {
    if (codeConflict) showErrorToast(`${codeConflict.code.trim()} is taken, so the code was not changed.`);
    return;
  }

  const title = formatTitle(content);
  showErrorToast(
    `Your changes to “${title}” are not saved yet. Keep the app open. ${formatError(saveError)}`,
  );
  const unsubscribe = editor.store.subscribe(({ saveStatus }) => {
    if (saveStatus !== 'saved') return;
    unsubscribe();
    showToast(`Your changes to “${title}” are now saved.`);
  });
}

/** Saves when the app leaves the foreground or the screen closes, and reloads when the screen is uncovered. */
export function useEditorLifecycle(editor: DraftEditor): void {
  useEffect(() => {
    const release = retainDraftEditor(editor);
    const subscription = AppState.addEventListener('change', () => void editor.flush());
    return () => {
      subscription.remove();
      release();
      void saveOnLeaving(editor);
    };
  }, [editor]);

  useFocusEffect(
    useCallback(() => {
      editor.reload().catch((error: unknown) => showErrorToast(formatError(error)));
    }, [editor]),
  );
}
