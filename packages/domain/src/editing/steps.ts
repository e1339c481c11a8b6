import { MAX_STEP_COUNT } from '../content/limits';
import type { ChecklistItem, SopContent, Step } from '../content/schema';
import { updateItem } from './items';

export function countFreeSteps(content: SopContent): number {
  return Math.max(0, MAX_STEP_COUNT - content.steps.length);
}

export function findStep(content: SopContent, stepId: string | null): Step | null {
  return content.steps.find((step) => step.id === stepId) ?? null;
}

/** Returns -1 when no step has `stepId`. */
export function findStepIndex(content: SopContent, stepId: string | null): number {
  return content.steps.findIndex((step) => step.id === stepId);
}

function insertAt<Item>(items: Item[], index: number, newItems: Item[]): Item[] {
  return [...items.slice(0, index), ...newItems, ...items.slice(index)];
}

/** Inserts `newSteps` at `index`, in the section of the step before them. */
export function insertSteps(content: SopContent, index: number, newSteps: Step[]): SopContent {
  if (newSteps.length > countFreeSteps(content)) {
    throw new RangeError(
      `stepCount ${content.steps.length + newSteps.length} exceeds MAX_STEP_COUNT ${MAX_STEP_COUNT}`,
    );
  }
  return { ...content, steps: insertAt(content.steps, index, newSteps) };
}

/** Inserts `step` at `index`, in the section of the step after it, whose section title it takes over. */
export function insertStepAbove(content: SopContent, index: number, step: Step): SopContent {
  const nextStep = content.steps[index];
  if (!nextStep?.sectionTitle) return insertSteps(content, index, [step]);
  return insertSteps(updateItem(content, 'steps', nextStep.id, { sectionTitle: '' }), index, [
    { ...step, sectionTitle: nextStep.sectionTitle },
  ]);
}

function isSectionBoundary(steps: Step[], index: number): boolean {
  return steps[index]?.sectionTitle !== '';
}

/** Takes out the step at `index`. Its section title passes to the next step of the section, if there is one. */
function detachStep(content: SopContent, index: number): SopContent {
  const sectionTitle = content.steps[index]?.sectionTitle;
  const steps = content.steps.filter((_, otherIndex) => otherIndex !== index);
  const nextStep = steps[index];
  if (!sectionTitle || nextStep?.sectionTitle !== '') return { ...content, steps };
  return updateItem({ ...content, steps }, 'steps', nextStep.id, { sectionTitle });
}

/** With `keepNotes`, the step's safety notes become notes for the whole SOP. */
export function removeStep(
  content: SopContent,
  stepId: string,
  { keepNotes }: { keepNotes: boolean },
): SopContent {
  const safetyNotes = content.safetyNotes.flatMap((note) => {
    if (note.stepId !== stepId) return note;
    return keepNotes ? { ...note, stepId: null } : [];
  });
  return { ...detachStep(content, findStepIndex(content, stepId)), safetyNotes };
}

/**
 * Moves a step with its safety notes. No other step changes section: a section title stays with its
 * section, and the title of a one-step section survives only if the step lands between two sections.
 */
export function moveStep(content: SopContent, fromIndex: number, toIndex: number): SopContent {
  const { steps } = content;
  const step = steps[fromIndex];
  if (!step || !steps[toIndex] || fromIndex === toIndex) return content;

  const remaining = detachStep(content, fromIndex);
  const isOwnSection = step.sectionTitle !== '' && isSectionBoundary(steps, fromIndex + 1);
  if (isOwnSection && isSectionBoundary(remaining.steps, toIndex))
    return insertSteps(remaining, toIndex, [step]);

  const isUpWithinSection =
    toIndex < fromIndex &&
    steps.slice(toIndex + 1, fromIndex + 1).every((other) => other.sectionTitle === '');
  const untitledStep = { ...step, sectionTitle: '' };
  return isUpWithinSection || toIndex === 0
    ? insertStepAbove(remaining, toIndex, untitledStep)
    : insertSteps(remaining, toIndex, [untitledStep]);
}

/** Returns a section title of `before` that `after` lacks, or null. */
export function findRemovedSectionTitle(before: SopContent, after: SopContent): string | null {
  const remainingTitles = new Set(after.steps.map((step) => step.sectionTitle));
  return (
    before.steps.find(({ sectionTitle }) => sectionTitle !== '' && !remainingTitles.has(sectionTitle))
      ?.sectionTitle ?? null
  );
}

function updateChecklist(
  content: SopContent,
  stepId: string,
  update: (checklist: ChecklistItem[]) => ChecklistItem[],
): SopContent {
  const step = findStep(content, stepId);
  return step ? updateItem(content, 'steps', stepId, { checklist: update(step.checklist) }) : content;
}

export function insertChecklistItem(
  content: SopContent,
  stepId: string,
  index: number,
  item: ChecklistItem,
): SopContent {
  return updateChecklist(content, stepId, (checklist) => insertAt(checklist, index, [item]));
}

export function setChecklistItemText(
  content: SopContent,
  stepId: string,
  itemId: string,
  text: string,
): SopContent {
  return updateChecklist(content, stepId, (checklist) =>
    checklist.map((item) => (item.id === itemId ? { ...item, text } : item)),
  );
}

export function setChecklistItemReading(
  content: SopContent,
  stepId: string,
  itemId: string,
  reading: ChecklistItem['reading'],
): SopContent {
  return updateChecklist(content, stepId, (checklist) =>
    checklist.map((item) => (item.id === itemId ? { ...item, reading } : item)),
  );
}

export function removeChecklistItem(content: SopContent, stepId: string, itemId: string): SopContent {
  return updateChecklist(content, stepId, (checklist) => checklist.filter((item) => item.id !== itemId));
}
