import {
  DOCUMENT_TYPE_LABELS,
  formatAnnotations,
  formatChecklistItem,
  formatEnergySourceLabel,
  formatEnergyTypeAndMagnitude,
  formatTitle,
  listGeneralSafetyNotes,
  listStepSafetyNotes,
  SAFETY_LEVEL_STYLES,
  parseWebUrl,
  type DocumentType,
  type EnergySource,
  type Photo,
  type Reference,
  type SafetyNote,
  type SopContent,
} from '@sop/domain';

import { createTextSection, EMPTY_CELL, listFrontMatter } from './front-matter';
import type { Block, NoteBlock, PrintedPhoto, PrintModel, StepBlock, TableBlock } from './model';
import { createPageMarks, createStatusBanner } from './page-marks';
import { splitIntoRows } from './split-into-rows';
import { cleanLine, cleanText, joinParts } from './text';
import { LARGE_PHOTO_BOX, SMALL_PHOTO_BOX, SMALL_PHOTOS_PER_ROW, type Size } from './theme';
import type { ExportDocument } from './types';

function formatDocumentType(documentType: DocumentType): string {
  return documentType === 'other'
    ? 'Standard operating procedure'
    : `${DOCUMENT_TYPE_LABELS[documentType]} procedure`;
}

export function createPrintedPhoto(source: Photo, box: Size, subject: string, caption: string): PrintedPhoto {
  const scale = Math.min(box.width / source.width, box.height / source.height);
  const markupText = cleanLine(formatAnnotations(source.annotations));
  return {
    source,
    width: source.width * scale,
    height: source.height * scale,
    altText: `Photo for ${subject}${markupText && `, marked with: ${markupText}`}`,
    caption,
  };
}

export function createPpeBlock({ ppeItems, isPpeNotRequired }: SopContent): Block {
  if (ppeItems.length > 0) return { kind: 'ppe', names: ppeItems.map((item) => cleanLine(item.name)) };
  return { kind: 'paragraph', text: isPpeNotRequired ? 'No PPE required' : 'Not specified' };
}

export function createNoteBlock({ level, text }: SafetyNote): NoteBlock {
  const signalWord = SAFETY_LEVEL_STYLES[level].label.toUpperCase();
  return { kind: 'note', level, signalWord, text: cleanText(text) };
}

function createEnergyTable(sources: EnergySource[]): TableBlock {
  return {
    kind: 'table',
    columns: [
      { heading: 'ID', widthFraction: 0.08 },
      { heading: 'Type and magnitude', widthFraction: 0.23 },
      { heading: 'Isolation point', widthFraction: 0.22 },
      { heading: 'Method', widthFraction: 0.24 },
      { heading: 'Verification', widthFraction: 0.23 },
    ],
    rows: sources.map((source) =>
      [
        formatEnergySourceLabel(source),
        formatEnergyTypeAndMagnitude(source),
        source.isolationPoint,
        source.method,
        source.verification,
      ].map((text) => cleanText(text) || EMPTY_CELL),
    ),
    hasRowHeadings: true,
  };
}

function listEnergyBlocks(sources: EnergySource[]): Block[] {
  if (sources.length === 0) return [];
  const photos = sources.flatMap((source) => {
    const label = formatEnergySourceLabel(source);
    const caption = joinParts([label, cleanLine(source.isolationPoint)]);
    return source.photo
      ? createPrintedPhoto(source.photo, SMALL_PHOTO_BOX, `energy source ${label}`, caption)
      : [];
  });
  const photoRows = splitIntoRows(photos, SMALL_PHOTOS_PER_ROW).map((row): Block => ({
    kind: 'photoRow',
    columnCount: SMALL_PHOTOS_PER_ROW,
    photos: row,
  }));
  return [createEnergyTable(sources), ...photoRows];
}

export function listStepBlocks(content: SopContent, photoBox: Size): StepBlock[] {
  return content.steps.map((step, index) => ({
    kind: 'step',
    number: index + 1,
    sectionTitle: cleanLine(step.sectionTitle),
    notes: listStepSafetyNotes(content, step.id).map(createNoteBlock),
    text: cleanText(step.text),
    criticalLabel: step.isCritical ? 'Critical' : null,
    checklist: step.checklist.map((item) => cleanText(formatChecklistItem(item))).filter(Boolean),
    photo: step.photo && createPrintedPhoto(step.photo, photoBox, `step ${index + 1}`, ''),
  }));
}

function createHref(address: string): string | null {
  const url = parseWebUrl(address);
  return url !== null && URL.canParse(url) ? new URL(url).href : null;
}

function listReferenceBlocks(reference: Reference, index: number): Block[] {
  const title = cleanText(reference.title);
  const address = cleanLine(reference.url);
  if (reference.photo) {
    const caption = joinParts([title, address]);
    const photo = createPrintedPhoto(reference.photo, LARGE_PHOTO_BOX, `reference ${index + 1}`, caption);
    return [{ kind: 'photoRow', columnCount: 1, photos: [photo] }];
  }
  return title || address ? [{ kind: 'reference', title, address, href: createHref(address) }] : [];
}

export function createPrintModel(document: ExportDocument): PrintModel {
  const { content, approval } = document;
  const sections = [
    ...listFrontMatter(document),
    { heading: 'Required PPE', blocks: [createPpeBlock(content)] },
    { heading: 'Safety notes', blocks: listGeneralSafetyNotes(content).map(createNoteBlock) },
    { heading: 'Energy sources', blocks: listEnergyBlocks(content.energySources) },
    { heading: 'Procedure', blocks: listStepBlocks(content, SMALL_PHOTO_BOX) },
    { heading: 'References', blocks: content.references.flatMap(listReferenceBlocks) },
    createTextSection('Other imported text', cleanText(content.unassignedText)),
  ];
  return {
    title: cleanLine(formatTitle(content)),
    overline: joinParts([cleanLine(document.workspaceName), formatDocumentType(content.documentType)]),
    authorName: cleanLine(document.authorName),
    marks: createPageMarks(document),
    banner: createStatusBanner(document),
    sections: sections.filter((section) => section.blocks.length > 0),
    approvalRecord:
      approval && `Fingerprint of the approved content (SHA-256): ${cleanLine(approval.contentHash)}`,
  };
}
