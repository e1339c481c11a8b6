import { computeFieldChanges, findStep, type SopContent } from '@sop/domain';
import type { WritingHint } from '@sop/drafting';
import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

export type BuilderTab = 'details' | 'safety' | 'steps';

export interface BuilderLocation {
  tab: BuilderTab;
  stepId?: string;
}

interface BuilderView {
  tab: BuilderTab;
  /** The step that shows its photo, checklist, notes and tools. */
  activeStepId: string | null;
  /** A new object each time that the list must scroll to a step. */
  scrollRequest: { stepId: string } | null;
  /** After a blocked submission, an empty required field shows its error too. */
  isSubmitAttempted: boolean;
  /** As of the last pause in editing. */
  hints: WritingHint[];
}

export type BuilderViewStore = StoreApi<BuilderView>;

export const BuilderViewContext = createContext<BuilderViewStore | null>(null);

export function createBuilderViewStore(content: SopContent): BuilderViewStore {
  return createStore<BuilderView>(() => ({
    tab: content.steps.length > 0 ? 'steps' : 'details',
    activeStepId: null,
    scrollRequest: null,
    isSubmitAttempted: false,
    hints: [],
  }));
}

export function useBuilderViewStore(): BuilderViewStore {
  const viewStore = useContext(BuilderViewContext);
  if (!viewStore) throw new Error('useBuilderViewStore requires a BuilderViewContext ancestor');
  return viewStore;
}

/** Without `stepId`, the Steps tab returns to the step that was active. */
export function showLocation(viewStore: BuilderViewStore, { tab, stepId }: BuilderLocation): void {
  const activeStepId = stepId ?? viewStore.getState().activeStepId;
  viewStore.setState({ tab, activeStepId, scrollRequest: activeStepId ? { stepId: activeStepId } : null });
}

const SAFETY_FIELD_PATTERN = /^(ppeItem|isPpeNotRequired|safetyNote|energySource)/;

/** Returns where the Builder shows the difference between `before` and `after`. */
export function locateChange(before: SopContent, after: SopContent): BuilderLocation {
  const paths = Object.keys(computeFieldChanges(before, after));
  const changedIds = paths.map((path) => path.split('.')[1]);
  const changedNote = [...after.safetyNotes, ...before.safetyNotes].find(({ id }) => changedIds.includes(id));
  const step =
    after.steps.find(({ id }) => changedIds.includes(id)) ?? findStep(after, changedNote?.stepId ?? null);
  if (step || paths.some((path) => path.startsWith('step'))) return { tab: 'steps', stepId: step?.id };
  return { tab: paths.some((path) => SAFETY_FIELD_PATTERN.test(path)) ? 'safety' : 'details' };
}
