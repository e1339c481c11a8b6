import { DOCUMENT_TYPE_LABELS, DOCUMENT_TYPES, type DocumentType, type ImportedContent } from '@sop/domain';

import { formatParagraph, type Paragraph } from '../blocks';
import type { Outline, Section } from '../structure/create-outline';
import { getStandardKind } from '../structure/section-names';
import type { Assignment } from './assignment';
import { assignDocumentControl } from './document-control';
import { assignEnergySources } from './energy-sources';
import { assignImages } from './images';
import { assignPpe } from './ppe';
import { assignSafetyNotes } from './safety-notes';
import { assignSteps } from './steps';
import { formatUnassignedText } from './unassigned-text';

const DOCUMENT_TYPE_PATTERNS: [DocumentType, RegExp][] = [
  ['lockout_tagout', /\block[- ]?out|\bloto\b|\benergy (?:control|isolation)\b/i],
  ['inspection', /\binspection\b/i],
  ['startup_shutdown', /\bstart[- ]?up\b|\bshut[- ]?down\b/i],
  ['maintenance', /\bmaintenance\b|\brepair\b|\breplacement\b|\blubrication\b/i],
  ['safety', /\bsafety\b|\bemergency\b/i],
];
/** Matches "Title (address)", and an address on a line of its own or alone. */
const LINKED_TITLE_PATTERN = /^(?:([^]*) \((https?:\/\/\S+)\)|(?:([^]*)\s)?(https?:\/\/\S+))$/;

/** Our own export names the type in its first line. Otherwise the title may name it. */
function findDocumentType(title: string, [firstParagraph]: Paragraph[]): DocumentType {
  const overline = firstParagraph?.role === 'aside' ? firstParagraph.text : '';
  return (
    DOCUMENT_TYPES.find((type) => overline.endsWith(`${DOCUMENT_TYPE_LABELS[type]} procedure`)) ??
    DOCUMENT_TYPE_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ??
    'other'
  );
}

function createEmptyContent(title: string, documentType: DocumentType): ImportedContent {
  return {
    title,
    documentNumber: '',
    revisionLabel: '',
    documentType,
    purpose: '',
    scope: '',
    equipment: '',
    ppe: [],
    isPpeNotRequired: false,
    safetyNotes: [],
    energySources: [],
    steps: [],
    references: [],
    images: [],
    unassignedText: '',
  };
}

function getFileTitle(fileName: string): string {
  return fileName
    .replace(/^.*[/\\]|\.\w+$/g, '')
    .replaceAll('_', ' ')
    .trim();
}

function listFreeParagraphs(paragraphs: Paragraph[], { assigned }: Assignment): Paragraph[] {
  return paragraphs.filter(
    (paragraph) => !assigned.has(paragraph) && paragraph.text !== '' && paragraph.role !== 'aside',
  );
}

function takeText(sections: Section[], kind: 'purpose' | 'scope', assignment: Assignment): string {
  const paragraphs = sections
    .filter((section) => section.kind === kind)
    .flatMap(({ heading, paragraphs: body }) =>
      heading && !getStandardKind(heading.text) ? [heading, ...body] : body,
    );
  const freeParagraphs = listFreeParagraphs(paragraphs, assignment);
  for (const paragraph of freeParagraphs) assignment.assigned.add(paragraph);
  const isOutlineNumber = ({ marker }: Paragraph): boolean => /^\d+\.\d/.test(marker);
  return freeParagraphs
    .map((paragraph) => (isOutlineNumber(paragraph) ? paragraph.text : formatParagraph(paragraph)))
    .join('\n');
}

function assignReferences(sections: Section[], assignment: Assignment): void {
  const paragraphs = sections.flatMap((section) => (section.kind === 'references' ? section.paragraphs : []));
  for (const paragraph of listFreeParagraphs(paragraphs, assignment)) {
    const { text, marker, role } = paragraph;
    if (marker === '' && (text.endsWith(':') || role === 'data' || /^(?:none|n\/a)\.?$/i.test(text)))
      continue;
    const match = LINKED_TITLE_PATTERN.exec(text);
    const title = match ? (match[1] ?? match[3] ?? '') : text;
    assignment.content.references.push({ title, url: match?.[2] ?? match?.[4] ?? '' });
    assignment.assigned.add(paragraph);
  }
}

export function extractContent(outline: Outline, fileName: string): ImportedContent {
  const { sections, paragraphs } = outline;
  const title = outline.title || getFileTitle(fileName);
  const content = createEmptyContent(title, findDocumentType(title, paragraphs));
  const assignment: Assignment = { content, assigned: new Set(), stepIndexes: new Map() };

  assignSteps(sections, assignment);
  assignDocumentControl(outline, assignment);
  assignEnergySources(paragraphs, assignment);
  assignPpe(sections, assignment);
  assignSafetyNotes(sections, assignment);
  assignImages(paragraphs, assignment);
  assignReferences(sections, assignment);
  content.purpose = takeText(sections, 'purpose', assignment);
  content.scope = takeText(sections, 'scope', assignment);
  content.unassignedText = formatUnassignedText(outline, assignment);
  return content;
}
