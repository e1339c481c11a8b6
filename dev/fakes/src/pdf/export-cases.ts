import type { ExportDocument } from '@sop/documents/export';
import {
  createChecklistItem,
  createEnergySource,
  createReference,
  createSafetyNote,
  createStep,
  type SopContent,
} from '@sop/domain';

import { buildPhoto } from '../index';

interface StatusCase {
  name: string;
  overrides: Partial<ExportDocument>;
  /** What every page must say. */
  expectedTexts: string[];
}

export const STATUS_CASES: StatusCase[] = [
  { name: 'approved', overrides: {}, expectedTexts: ['Approved · Rev 3'] },
  {
    name: 'draft',
    overrides: { status: 'draft', approval: null },
    expectedTexts: ['Draft · Rev 3', 'UNCONTROLLED DRAFT'],
  },
  {
    name: 'superseded',
    overrides: { status: 'superseded' },
    expectedTexts: ['Superseded · Rev 3', 'SUPERSEDED'],
  },
  { name: 'archived', overrides: { status: 'archived' }, expectedTexts: ['Archived · Rev 3', 'ARCHIVED'] },
  {
    name: 'archived draft',
    overrides: { status: 'archived', approval: null },
    expectedTexts: ['Archived · Rev 3', 'UNCONTROLLED DRAFT'],
  },
  {
    name: 'suspended',
    overrides: { status: 'suspended', suspensionReason: 'Wrong valve.' },
    expectedTexts: ['DO NOT USE · Rev 3'],
  },
];

/** Returns steps "Action 1." and onward, each with a photo and a note "Hazard 1." that varies in height. */
export function buildStepsWithNotes(stepCount: number): Pick<SopContent, 'steps' | 'safetyNotes'> {
  const steps = Array.from({ length: stepCount }, (_, index) =>
    createStep({
      id: `step-${index}`,
      text: `Action ${index + 1}.`,
      photo: buildPhoto({ mediaId: `media-${index}` }),
    }),
  );
  const safetyNotes = steps.map((step, index) => {
    const text = `Hazard ${index + 1}.${'\nKeep clear.'.repeat(index % 5)}`;
    return createSafetyNote({ id: `note-${index}`, level: 'warning', text, stepId: step.id });
  });
  return { steps, safetyNotes };
}

/** Returns content with three photos, in which `getText` supplies the text of every printed field. */
export function buildFullContent(getText: (fieldName: string) => string): Partial<SopContent> {
  return {
    title: getText('title'),
    code: getText('code'),
    category: { id: 'category', name: getText('category') },
    tags: [getText('tag')],
    equipment: getText('equipment'),
    purpose: getText('purpose'),
    scope: getText('scope'),
    importedRevisionLabel: getText('importedRevision'),
    unassignedText: getText('unassigned'),
    ppeItems: [{ id: 'ppe', name: getText('ppe') }],
    safetyNotes: [
      createSafetyNote({ id: 'general', level: 'danger', text: getText('generalNote') }),
      createSafetyNote({ id: 'local', level: 'notice', text: getText('stepNote'), stepId: 'step' }),
    ],
    energySources: [
      createEnergySource({
        id: 'source',
        type: 'electrical',
        labelNumber: 1,
        magnitude: getText('magnitude'),
        isolationPoint: getText('isolationPoint'),
        method: getText('method'),
        verification: getText('verification'),
        photo: buildPhoto({ mediaId: 'source-photo' }),
      }),
    ],
    steps: [
      createStep({
        id: 'step',
        sectionTitle: getText('section'),
        text: getText('step'),
        isCritical: true,
        checklist: [createChecklistItem({ id: 'check', text: getText('check') })],
        photo: buildPhoto({ mediaId: 'step-photo' }),
      }),
    ],
    references: [
      createReference({
        id: 'link',
        kind: 'link',
        title: getText('link'),
        url: 'https://example.com/?a=1&b=2',
      }),
      createReference({ id: 'document', kind: 'document', title: getText('document') }),
      createReference({
        id: 'photo',
        kind: 'photo',
        title: getText('caption'),
        photo: buildPhoto({ mediaId: 'reference-photo' }),
      }),
    ],
  };
}
