import { MAX_STEP_COUNT, type ImportedStep } from '@sop/domain';

import { EMPTY_BOX, formatParagraph, type Paragraph } from '../blocks';
import { ImportError } from '../import-error';
import type { Section } from '../structure/create-outline';
import { listDescendants, type ListNode } from '../structure/nesting';
import { getStandardKind } from '../structure/section-names';
import { isRemark } from '../structure/signal-words';
import { forbidsList, isCommand, startsWithCondition } from '../structure/wording';
import type { Assignment } from './assignment';
import { findStepParagraphs, nestSection, type NestedSection } from './step-lists';

const CRITICAL_PATTERN = /^\W?(?:critical(?: step)?|hold point)\s*[:\])!–-]|[([]critical(?: step)?[)\]]/i;
/** The caption of a blank in a form, such as "Type(s) of stored energy". */
const FORM_PROMPT_PATTERN = /^(?:name|type|method|location)(?:\(s\)| of\b)[^:]*$/i;
const MAX_CONDITION_LENGTH = 100;
const SUB_STEP_INDENT = '  ';

function addLine(step: ImportedStep, paragraph: Paragraph, depth: number): void {
  const { role, marker, text } = paragraph;
  if (role === 'critical') step.critical = true;
  else if (role === 'check' || (marker === EMPTY_BOX && depth === 0)) (step.checklist ??= []).push(text);
  else if (text !== '') {
    const line = SUB_STEP_INDENT.repeat(depth) + formatParagraph(paragraph);
    step.text = step.text === '' ? line : `${step.text}\n${line}`;
  }
}

/** Adds `node` and its descendants to the last step. A safety note only learns its step here. */
function addToLastStep(node: ListNode, depth: number, assignment: Assignment): void {
  const { content, assigned, stepIndexes } = assignment;
  const step = content.steps.at(-1);
  const { paragraph } = node;
  if (!step || paragraph.role === 'aside') return;
  stepIndexes.set(paragraph, content.steps.length - 1);
  if (paragraph.role !== 'note' && paragraph.role !== 'energySource') {
    addLine(step, paragraph, paragraph.marker ? depth : 0);
    assigned.add(paragraph);
  }
  for (const child of node.children) addToLastStep(child, depth + (paragraph.marker ? 1 : 0), assignment);
}

function addStep({ paragraph, children }: ListNode, sectionTitle: string, assignment: Assignment): void {
  const { content, assigned, stepIndexes } = assignment;
  const critical = !paragraph.role && CRITICAL_PATTERN.test(paragraph.text);
  stepIndexes.set(paragraph, content.steps.length);
  content.steps.push({ text: paragraph.text, critical, ...(sectionTitle && { sectionTitle }) });
  assigned.add(paragraph);
  for (const child of children) addToLastStep(child, 0, assignment);
}

/** Returns the headings above `section` that no step has as its section title yet, outermost first. */
function listUnusedHeadings(section: Section | null, assignment: Assignment): Paragraph[] {
  if (!section || (section.heading && assignment.assigned.has(section.heading))) return [];
  return [...listUnusedHeadings(section.parent, assignment), ...(section.heading ? [section.heading] : [])];
}

function takeSectionTitles(section: Section, assignment: Assignment): string[] {
  const headings = listUnusedHeadings(section, assignment);

  const titles = headings.filter(({ role, text }) => role === 'data' || !getStandardKind(text));
  // Without a title, these steps would seem to continue the section before them.
  if (titles.length === 0 && assignment.content.steps.length > 0 && section.kind === 'procedure')
    titles.push(...headings.slice(-1));
  for (const heading of titles) assignment.assigned.add(heading);
  return titles.map(({ role, text }) => (role === 'data' ? text : text.replace(/:$/, '')));
}

/** Returns true for a line such as "If the pump trips:", which says when the steps after it apply. */
function isCondition({ paragraph: { role, text, marker }, children }: ListNode): boolean {
  return (
    !role &&
    marker === '' &&
    children.length === 0 &&
    text.endsWith(':') &&
    text.length <= MAX_CONDITION_LENGTH &&
    startsWithCondition(text)
  );
}

/** Decides whether text after the last step of a section belongs to that step. */
function isTrailingDetail(node: ListNode, step: ImportedStep): boolean {
  const { role, text, marker } = node.paragraph;
  if (role === 'check' || role === 'critical' || role === 'caption' || text === '') return true;
  if (step.text.endsWith(':') || listDescendants(node).some((child) => child.ordinal)) return true;
  return !role && marker === '' && (isRemark(text) || isCommand(text));
}

function addSectionSteps(
  section: NestedSection,
  stepParagraphs: Set<Paragraph>,
  assignment: Assignment,
): void {
  const roots = section.roots.filter(({ paragraph }) => paragraph.role !== 'aside');
  const isStep = (node: ListNode | undefined): boolean =>
    node !== undefined && stepParagraphs.has(node.paragraph);
  const firstIndex = roots.findIndex(isStep);
  const lastIndex = roots.findLastIndex(isStep);
  let titles = firstIndex >= 0 ? takeSectionTitles(section, assignment) : [];
  let isStepOpen = false;

  for (const [index, node] of roots.entries()) {
    const { paragraph } = node;
    const lastStep = assignment.content.steps.at(-1);
    const next = roots[index + 1];
    if (isStep(node)) {
      addStep(node, titles.filter(Boolean).join(': '), assignment);
      titles = [];
      isStepOpen = true;
    } else if (isCondition(node) && isStep(next)) {
      titles.push(paragraph.text.slice(0, -1));
      assignment.assigned.add(paragraph);
    } else if (index < firstIndex && paragraph.text === '') {
      assignment.stepIndexes.set(paragraph, assignment.content.steps.length);
    } else if (paragraph.role === 'note') {
      isStepOpen &&= index < lastIndex;
    } else if (paragraph.marker === '' && node.children.length === 0 && forbidsList(paragraph.text)) {
      isStepOpen = false;
    } else if (isStepOpen && lastStep && !FORM_PROMPT_PATTERN.test(paragraph.text)) {
      const introducesNextList = isStep(next) && paragraph.text.endsWith(':');
      isStepOpen = index < lastIndex ? !introducesNextList : isTrailingDetail(node, lastStep);
      if (isStepOpen) addToLastStep(node, 0, assignment);
    }
  }
}

export function assignSteps(sections: Section[], assignment: Assignment): void {
  const nestedSections = sections.map(nestSection);
  const stepParagraphs = findStepParagraphs(nestedSections);
  if (stepParagraphs.size > MAX_STEP_COUNT) throw new ImportError('too_many_steps');
  for (const section of nestedSections) addSectionSteps(section, stepParagraphs, assignment);
}
