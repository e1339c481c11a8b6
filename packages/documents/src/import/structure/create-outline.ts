import type { Block, Paragraph, SourceDocument } from '../blocks';
import { INFERRED_LEVELS } from '../headings/heading-traits';
import { markNumberedHeadings } from '../headings/numbered-headings';
import { demoteStyledHeadings } from '../headings/styled-headings';
import { markUnnumberedHeadings } from '../headings/unnumbered-headings';
import { flattenTables } from '../tables/flatten-tables';

import { markContentsEntries } from './contents';
import { joinWrappedLines, splitIntoLines } from './lines';
import { parseOrdinal, parseTypedMarkers } from './markers';
import { getSectionKind, type SectionKind } from './section-names';
import { markSafetyNotes } from './signal-words';
import { findTitle } from './title';

/** A gap after a label such as "Rev:" or "No." only precedes its value. */
const MARGIN_GAP_PATTERN = /(?<![\s:.#]|\b(?:rev|revision|version|number|no))(?:\t+| \| )/i;

export interface Section {
  /** Null before the first heading, and where a section resumes after a subsection. */
  heading: Paragraph | null;
  kind: SectionKind;
  parent: Section | null;
  /** Without the paragraphs of subsections. */
  paragraphs: Paragraph[];
}

export interface Outline {
  title: string;
  /** The body in document order, with its headings and without its title. */
  paragraphs: Paragraph[];
  sections: Section[];
  /** The distinct lines of the headers and footers. */
  margins: Paragraph[];
}

function getHeadingLevel(section: Section): number {
  return section.heading?.headingLevel ?? Infinity;
}

function openSection(heading: Paragraph, previous: Section): Section {
  let parent: Section | null = previous;
  while (parent && getHeadingLevel(parent) >= (heading.headingLevel ?? 0)) parent = parent.parent;
  const ownKind = heading.role === 'data' ? 'procedure' : getSectionKind(heading.text);
  // An inferred level is a guess, so only a kind that still lets a list be steps passes through it.
  const isNestingCertain =
    parent !== null &&
    (getHeadingLevel(parent) < INFERRED_LEVELS.major || ['procedure', 'ppe'].includes(parent.kind));
  const kind = ownKind === 'unknown' && parent && isNestingCertain ? parent.kind : ownKind;
  return { heading, kind, parent, paragraphs: [] };
}

/** A run-in section such as "PPE: gloves" ends with its own line, unless that line introduces a list. */
function isRunInFinished({ heading, kind, paragraphs }: Section): boolean {
  const [firstParagraph] = paragraphs;
  return (
    heading?.headingLevel === INFERRED_LEVELS.runIn &&
    kind !== 'procedure' &&
    firstParagraph !== undefined &&
    !firstParagraph.text.endsWith(':')
  );
}

/** Returns true for "5.2 Acid burns." after the heading "5.1 PPE" and its items. */
function isAfterSubsection({ heading }: Section, { marker }: Paragraph): boolean {
  const headingOrdinal = parseOrdinal(heading?.marker ?? '');
  if (!headingOrdinal || headingOrdinal.path.length < 2) return false;
  const nextPath = [...headingOrdinal.path.slice(0, -1), headingOrdinal.value + 1];
  return parseOrdinal(marker)?.path.join() === nextPath.join();
}

/** Returns the section that `paragraph` resumes, or null if it belongs to `section`. */
function resumeSection(section: Section, paragraph: Paragraph): Section | null {
  const { parent } = section;
  const values = { heading: null, parent, paragraphs: [] };
  if (isAfterSubsection(section, paragraph)) return { ...values, kind: parent?.kind ?? 'unknown' };
  if (!isRunInFinished(section)) return null;
  return { ...values, kind: parent?.kind === 'procedure' ? 'procedure' : 'unknown' };
}

function listSections(paragraphs: Paragraph[]): Section[] {
  let section: Section = { heading: null, kind: 'unknown', parent: null, paragraphs: [] };
  const sections = [section];
  for (const paragraph of paragraphs) {
    if (paragraph.headingLevel !== null) {
      section = openSection(paragraph, section);
      sections.push(section);
      continue;
    }
    const resumedSection = resumeSection(section, paragraph);
    if (resumedSection) {
      section = resumedSection;
      sections.push(section);
    }
    section.paragraphs.push(paragraph);
  }
  return sections;
}

function readMargins(blocks: Block[]): Paragraph[] {
  // Tabs and cells divide a header into parts, of which one may be the title.
  const splitParts = (line: Paragraph): Paragraph[] =>
    line.role === 'aside'
      ? [line]
      : line.text.split(MARGIN_GAP_PATTERN).map((text) => ({ ...line, text: text.trim(), role: undefined }));
  const lines = splitIntoLines(flattenTables(blocks))
    .flatMap(splitParts)
    .filter(({ text }) => text !== '');
  // Their images are logos.
  return [...new Map(lines.map((line) => [line.text, { ...line, images: [] }])).values()];
}

export function createOutline(source: SourceDocument): Outline {
  const margins = readMargins(source.margins);
  const lines = parseTypedMarkers(splitIntoLines(flattenTables(markContentsEntries(source.body))));
  const body = markSafetyNotes(joinWrappedLines(lines));
  const title = findTitle(body, margins);
  const removeTitle = (paragraph: Paragraph): Paragraph | [] => {
    if (paragraph !== title?.paragraph) return paragraph;
    return paragraph.images.length > 0 ? { ...paragraph, text: '', headingLevel: null } : [];
  };
  const paragraphs = markUnnumberedHeadings(
    markNumberedHeadings(demoteStyledHeadings(body.flatMap(removeTitle))),
  );
  return {
    title: title?.text ?? '',
    paragraphs,
    sections: listSections(paragraphs),
    margins: margins.flatMap(removeTitle),
  };
}
