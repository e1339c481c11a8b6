import { isJsonEqual, type Annotation } from '@sop/domain';
import { useState } from 'react';

interface MarkupHistory {
  annotations: Annotation[];
  canUndo: boolean;
  commit(annotations: Annotation[]): void;
  undo(): void;
}

/** Passes each new state to `onChange` at once, so that leaving the editor in any way loses nothing. */
export function useMarkupHistory(
  initialAnnotations: Annotation[],
  onChange: (annotations: Annotation[]) => void,
): MarkupHistory {
  const [states, setStates] = useState<Annotation[][]>([]);
  const annotations = states.at(-1) ?? initialAnnotations;

  function replaceStates(nextStates: Annotation[][]): void {
    setStates(nextStates);
    onChange(nextStates.at(-1) ?? initialAnnotations);
  }

  return {
    annotations,
    canUndo: states.length > 0,
    commit(nextAnnotations) {
      if (!isJsonEqual(nextAnnotations, annotations)) replaceStates([...states, nextAnnotations]);
    },
    undo: () => replaceStates(states.slice(0, -1)),
  };
}
