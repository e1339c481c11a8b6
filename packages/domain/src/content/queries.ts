import { SAFETY_LEVELS, type Photo, type SafetyNote, type SopContent } from './schema';

/** Returns the photos of the steps, then of the energy sources, then of the references. */
export function listPhotos(content: SopContent): Photo[] {
  return [...content.steps, ...content.energySources, ...content.references].flatMap(
    (item) => item.photo ?? [],
  );
}

function sortBySeverity(notes: SafetyNote[]): SafetyNote[] {
  return notes.sort((left, right) => SAFETY_LEVELS.indexOf(left.level) - SAFETY_LEVELS.indexOf(right.level));
}

/** Returns the notes for the whole SOP, most severe first. A note whose step no longer exists is one of them. */
export function listGeneralSafetyNotes(content: SopContent): SafetyNote[] {
  const stepIds = new Set(content.steps.map((step) => step.id));
  return sortBySeverity(
    content.safetyNotes.filter((note) => note.stepId === null || !stepIds.has(note.stepId)),
  );
}

/** Returns the notes for the step with `stepId`, most severe first. */
export function listStepSafetyNotes(content: SopContent, stepId: string): SafetyNote[] {
  return sortBySeverity(content.safetyNotes.filter((note) => note.stepId === stepId));
}
