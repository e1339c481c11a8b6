import {
  ENERGY_TYPE_LABELS,
  formatEnergySourceLabel,
  formatTitle,
  listGeneralSafetyNotes,
  type EnergySource,
  type EnergyType,
} from '@sop/domain';

import { createNoteBlock, createPpeBlock, createPrintedPhoto, listStepBlocks } from '../create-model';
import { createControlTable, EMPTY_CELL } from '../front-matter';
import type { Block, NoteBlock, PrintedPhoto, Section, StepBlock, TableBlock } from '../model';
import { createStatusBanner, type StatusBanner } from '../page-marks';
import { cleanLine, cleanText } from '../text';
import type { ExportDocument } from '../types';
import { LARGEST_SOURCE_PHOTO_BOX, STEP_PHOTO_BOX } from './style-sheet';

/** Not "release": releasing stored energy belongs to the lockout. */
const RESTORE_SECTION_TITLE =
  /^[\d.)\s]*(restor|re-?energi[sz]|(return\w*|back) (\w+ )*?to (service|operation))/i;

export interface PlacardSource {
  label: string;
  type: EnergyType;
  typeLabel: string;
  magnitude: string;
  isolationPoint: string;
  method: string;
  verification: string;
  photo: PrintedPhoto | null;
}

/** Every string has passed through `cleanText`, and none is escaped. */
export interface PlacardModel {
  workspaceName: string;
  title: string;
  equipment: string;
  banner: StatusBanner | null;
  controlTable: TableBlock;
  notes: NoteBlock[];
  ppe: Block;
  sources: PlacardSource[];
  /** The purpose and the scope. */
  details: Block[];
  stepSections: Section[];
}

function createSource(source: EnergySource): PlacardSource {
  const label = formatEnergySourceLabel(source);
  return {
    label,
    type: source.type,
    typeLabel: ENERGY_TYPE_LABELS[source.type],
    magnitude: cleanText(source.magnitude),
    isolationPoint: cleanText(source.isolationPoint) || EMPTY_CELL,
    method: cleanText(source.method) || EMPTY_CELL,
    verification: cleanText(source.verification) || EMPTY_CELL,
    photo:
      source.photo &&
      createPrintedPhoto(source.photo, LARGEST_SOURCE_PHOTO_BOX, `energy source ${label}`, ''),
  };
}

/** The restore steps start at the section that is titled so. Without one, the steps stay under one neutral heading. */
function listStepSections(steps: StepBlock[]): Section[] {
  const restoreIndex = steps.findIndex(({ sectionTitle }) => RESTORE_SECTION_TITLE.test(sectionTitle));
  if (restoreIndex <= 0) return [{ heading: 'Procedure', blocks: steps }];
  return [
    { heading: 'Lock out', blocks: steps.slice(0, restoreIndex) },
    { heading: 'Restore', blocks: steps.slice(restoreIndex) },
  ];
}

export function createPlacardModel(document: ExportDocument): PlacardModel {
  const { content } = document;
  const details = [
    { kind: 'detail', label: 'Purpose', text: cleanText(content.purpose) },
    { kind: 'detail', label: 'Scope', text: cleanText(content.scope) },
  ] as const;
  return {
    workspaceName: cleanLine(document.workspaceName),
    title: cleanLine(formatTitle(content)),
    equipment: cleanLine(content.equipment),
    banner: createStatusBanner(document),
    controlTable: createControlTable(document),
    notes: listGeneralSafetyNotes(content).map(createNoteBlock),
    ppe: createPpeBlock(content),
    sources: content.energySources.map(createSource),
    details: details.filter(({ text }) => text !== ''),
    stepSections: listStepSections(listStepBlocks(content, STEP_PHOTO_BOX)),
  };
}
