import {
  createChecklistItem,
  createEnergySource,
  createReference,
  createSafetyNote,
  createSopContent,
  createStep,
  type DocumentType,
  type EnergySource,
  type SafetyNote,
  type SopContent,
} from '@sop/domain';

type TemplateNote = Pick<SafetyNote, 'level' | 'text'>;

export interface TemplateStep {
  sectionTitle?: string;
  text: string;
  isCritical?: boolean;
  checks?: string[];
  note?: TemplateNote;
}

/** An SOP's content without ids. Whatever differs between machines or sites is a placeholder. */
export interface Template {
  documentType: DocumentType;
  /** One line for the chooser. */
  summary: string;
  title: string;
  equipment: string;
  purpose: string;
  scope: string;
  ppe: string[];
  notes: TemplateNote[];
  energySources?: Pick<EnergySource, 'type' | 'magnitude' | 'isolationPoint' | 'method' | 'verification'>[];
  referenceTitles: string[];
  steps: TemplateStep[];
}

/** Returns content without a code. Each of the template's energy sources is the first of its type. */
export function createTemplateContent(template: Template, generateId: () => string): SopContent {
  const { documentType, title, equipment, purpose, scope, energySources = [] } = template;
  const steps = template.steps.map((step) => ({ ...step, id: generateId() }));
  return createSopContent({
    documentType,
    title,
    equipment,
    purpose,
    scope,
    ppeItems: template.ppe.map((name) => ({ id: generateId(), name })),
    safetyNotes: [
      ...template.notes.map((note) => createSafetyNote({ ...note, id: generateId() })),
      ...steps.flatMap(({ id, note }) =>
        note ? createSafetyNote({ ...note, id: generateId(), stepId: id }) : [],
      ),
    ],
    energySources: energySources.map((source) =>
      createEnergySource({ ...source, id: generateId(), labelNumber: 1 }),
    ),
    references: template.referenceTitles.map((referenceTitle) =>
      createReference({ id: generateId(), kind: 'document', title: referenceTitle }),
    ),
    steps: steps.map(({ id, sectionTitle, text, isCritical, checks = [] }) =>
      createStep({
        id,
        sectionTitle,
        text,
        isCritical,
        checklist: checks.map((check) => createChecklistItem({ id: generateId(), text: check })),
      }),
    ),
  });
}
