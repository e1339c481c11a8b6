import { listWritingHints } from '@sop/drafting';
import { useEffect } from 'react';

import type { BuilderViewStore } from '../builder-view';
import { useDraftSession } from '../draft/draft-session';

/** Longer than the pause between two words, so that "45" gets no hint while "Nm" is being typed. */
const HINT_DELAY_MS = 900;

/** Keeps the view's `hints` current. The checks run after the first render and after each pause in editing. */
export function useHintUpdates(viewStore: BuilderViewStore): void {
  const { editor } = useDraftSession();
  useEffect(() => {
    const updateHints = (): void => viewStore.setState({ hints: listWritingHints(editor.getContent()) });
    let timer = setTimeout(updateHints, 0);
    const unsubscribe = editor.store.subscribe((state, previousState) => {
      if (state.content === previousState.content) return;
      clearTimeout(timer);
      timer = setTimeout(updateHints, HINT_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [editor, viewStore]);
}
