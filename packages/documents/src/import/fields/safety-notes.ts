import type { SafetyLevel } from '@sop/domain';

import { CELL_SEPARATOR, formatParagraph, type Paragraph } from '../blocks';
import type { Section } from '../structure/create-outline';
import { listDescendants, nestParagraphs, type ListNode } from '../structure/nesting';
import { hasForbiddingClause, isNegated } from '../structure/ppe-names';
import { parseSignalWord } from '../structure/signal-words';
import { forbidsList, isCommand } from '../structure/wording';
import type { Assignment } from './assignment';

const COMMON_WORD_PATTERN =
  /^(?:the|and|for|not|are|with|that|this|from|before|after|when|will|must|all|any|may|can|you|off)$/;
/** Compares "reenergize" with "reenergization". */
const STEM_LENGTH = 5;
const MAX_COMPARED_LENGTH = 1000;

function listStems(text: string): Set<string> {
  const words = (
    text
      .slice(0, MAX_COMPARED_LENGTH)
      .toLowerCase()
      .match(/\p{L}{3,}/gu) ?? []
  ).filter((word) => !COMMON_WORD_PATTERN.test(word));
  return new Set(words.map((word) => word.replace(/s$/, '').slice(0, STEM_LENGTH)));
}

function countSharedWords(noteText: string, stepText = ''): number {
  const stepStems = listStems(stepText);
  return [...listStems(noteText)].filter((stem) => stepStems.has(stem)).length;
}

/** What surrounds a safety note in its section. */
interface NoteContext {
  previousStepIndex: number | undefined;
  /** The next paragraph that is neither a note nor an aside. */
  next?: Paragraph;
  hasLaterStep: boolean;
}

function mapNoteContexts({ paragraphs }: Section, { stepIndexes }: Assignment): Map<Paragraph, NoteContext> {
  const contexts = new Map<Paragraph, NoteContext>();
  const lastStepParagraphIndex = paragraphs.findLastIndex((paragraph) => stepIndexes.has(paragraph));
  let previousStepIndex: number | undefined;
  let pendingContexts: NoteContext[] = [];
  for (const [index, paragraph] of paragraphs.entries()) {
    if (paragraph.role === 'note') {
      const context = { previousStepIndex, hasLaterStep: index < lastStepParagraphIndex };
      contexts.set(paragraph, context);
      pendingContexts.push(context);
    } else if (paragraph.role !== 'aside') {
      for (const context of pendingContexts) context.next = paragraph;
      pendingContexts = [];
    }
    if (paragraph.text !== '') previousStepIndex = stepIndexes.get(paragraph) ?? previousStepIndex;
  }
  return contexts;
}

/**
 * A note precedes its step, as ANSI Z535.6 asks, unless it shares more words with the step before it. A
 * note after the last step that shares none applies to the whole SOP.
 */
function findStepIndex(
  noteText: string,
  { previousStepIndex, next, hasLaterStep }: NoteContext,
  section: Section,
  { content, stepIndexes }: Assignment,
): number | undefined {
  const nextStepIndex = next && stepIndexes.get(next);
  if (next?.isStep && next.role === 'data') return nextStepIndex;
  if (previousStepIndex === undefined) return section.heading || section.parent ? nextStepIndex : undefined;

  const previousCount = countSharedWords(noteText, content.steps[previousStepIndex]?.text);
  if (nextStepIndex !== undefined)
    return previousCount > countSharedWords(noteText, content.steps[nextStepIndex]?.text)
      ? previousStepIndex
      : nextStepIndex;
  return hasLaterStep || previousCount > 0 ? previousStepIndex : undefined;
}

/** Returns the level that a heading such as "Cautions" names. A hazard without a level is a warning. */
function getSectionLevel({ heading }: Section): SafetyLevel {
  return parseSignalWord(heading?.text.replace(/s:?$/i, '') ?? '')?.safetyLevel ?? 'warning';
}

function isHazardStatement({ paragraph }: ListNode, section: Section): boolean {
  const { role, marker, text } = paragraph;
  if (section.kind === 'ppe') {
    const isRunningText = !role || (role === 'data' && !text.includes(CELL_SEPARATOR));
    return isRunningText && !text.endsWith(':') && hasForbiddingClause(text);
  }
  if (section.kind !== 'safety' || text === '') return false;
  if (role === 'data') return !text.includes(CELL_SEPARATOR);
  return (
    !role &&
    (marker !== '' ||
      (!text.endsWith(':') &&
        (isCommand(text) || /^(?:warnings|cautions|dangers)/i.test(section.heading?.text ?? ''))))
  );
}

/** Returns each statement of a safety section that has no signal word, with the paragraphs it consists of. */
function listStatements(section: Section, { assigned }: Assignment): Map<Paragraph, Paragraph[]> {
  const statements = new Map<Paragraph, Paragraph[]>();
  const { heading } = section;
  // The items under "Never:" would say the opposite without that line, so they form one note with it.
  let leadInList = heading && !heading.role && forbidsList(heading.text) ? [heading] : undefined;
  if (heading && leadInList) statements.set(heading, leadInList);
  for (const node of nestParagraphs(section.paragraphs.filter((paragraph) => !assigned.has(paragraph)))) {
    const { paragraph } = node;
    const paragraphs = [
      paragraph,
      ...listDescendants(node)
        .map((child) => child.paragraph)
        .filter(({ role }) => !role),
    ];
    if (leadInList && paragraph.marker !== '') {
      leadInList.push(...paragraphs);
      continue;
    }
    const isNegativeLeadIn =
      !paragraph.role &&
      (forbidsList(paragraph.text) ||
        (section.kind === 'safety' && paragraph.text.endsWith(':') && isNegated(paragraph.text)));
    leadInList = isNegativeLeadIn && paragraph.marker === '' ? paragraphs : undefined;
    if (isNegativeLeadIn || isHazardStatement(node, section)) statements.set(paragraph, paragraphs);
  }
  return statements;
}

export function assignSafetyNotes(sections: Section[], assignment: Assignment): void {
  const { content, assigned, stepIndexes } = assignment;
  for (const section of sections) {
    const statements = listStatements(section, assignment);
    const noteContexts = mapNoteContexts(section, assignment);
    for (const paragraph of section.heading ? [section.heading, ...section.paragraphs] : section.paragraphs) {
      const { role, safetyLevel, text } = paragraph;
      const statement = statements.get(paragraph);
      if (role === 'note' && safetyLevel) {
        const context = noteContexts.get(paragraph);
        const stepIndex =
          stepIndexes.get(paragraph) ?? (context && findStepIndex(text, context, section, assignment));
        content.safetyNotes.push({ level: safetyLevel, text, ...(stepIndex !== undefined && { stepIndex }) });
        assigned.add(paragraph);
      } else if (statement) {
        const lines = [text, ...statement.slice(1).map(formatParagraph)];
        content.safetyNotes.push({ level: getSectionLevel(section), text: lines.join('\n') });
        for (const part of statement) assigned.add(part);
      }
    }
  }
}
