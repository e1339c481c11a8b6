import { listCurrentMarks } from './dictations';
import type { EnergySource, Reference, SopContent, Step } from './schema';

function normalizeStep(step: Step): Step {
  return {
    ...step,
    sectionTitle: step.sectionTitle.trim(),
    text: step.text.trim(),
    checklist: step.checklist
      .map((item) => ({ ...item, text: item.text.trim() }))
      .filter((item) => item.text !== '' || item.reading !== null),
  };
}

function normalizeEnergySource(source: EnergySource): EnergySource {
  return {
    ...source,
    magnitude: source.magnitude.trim(),
    isolationPoint: source.isolationPoint.trim(),
    method: source.method.trim(),
    verification: source.verification.trim(),
  };
}

function normalizeReference(reference: Reference): Reference {
  return { ...reference, title: reference.title.trim(), url: reference.url.trim() };
}

/**
 * Returns a draft's content as it is read, exported and submitted: text is trimmed, and items that were
 * added but left blank are omitted. Only trailing blank steps are omitted, because omitting another
 * would renumber the steps after it.
 */
export function normalizeContent(content: SopContent): SopContent {
  const safetyNotes = content.safetyNotes
    .map((note) => ({ ...note, text: note.text.trim() }))
    .filter((note) => note.text !== '');
  const steps = content.steps.map(normalizeStep);
  const hasContent = (step: Step): boolean =>
    step.text !== '' ||
    step.sectionTitle !== '' ||
    step.photo !== null ||
    step.checklist.length > 0 ||
    safetyNotes.some((note) => note.stepId === step.id);

  return {
    ...content,
    title: content.title.trim(),
    code: content.code.trim(),
    equipment: content.equipment.trim(),
    purpose: content.purpose.trim(),
    scope: content.scope.trim(),
    safetyNotes,
    energySources: content.energySources.map(normalizeEnergySource),
    references: content.references
      .map(normalizeReference)
      .filter((reference) => reference.title !== '' || reference.url !== '' || reference.photo !== null),
    steps: steps.slice(0, steps.map(hasContent).lastIndexOf(true) + 1),
    unconfirmedDictations: listCurrentMarks(content),
  };
}
