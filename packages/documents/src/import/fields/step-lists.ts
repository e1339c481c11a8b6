import { BULLET, type Paragraph } from '../blocks';
import type { Section } from '../structure/create-outline';
import { isStepLabel } from '../structure/markers';
import { nestParagraphs, type ListNode } from '../structure/nesting';
import { getSectionKind } from '../structure/section-names';
import { isRemark } from '../structure/signal-words';
import {
  countWords,
  forbidsList,
  isCommand,
  isInstruction,
  isMajority,
  isProhibition,
} from '../structure/wording';
import { namesPpe } from '../structure/ppe-names';

const SUPPLIES_LEAD_IN_PATTERN = /\b(?:tools?|materials|supplies|parts|items|equipment|ppe|need(?:ed)?)\b/i;
const TASK_HEADING_PATTERN =
  /\b(?:checks?|preparation|before|after|pre-\w+|set[- ]?up|start[- ]?up|shut[- ]?down|clean[- ]?up|restor\w+)\b/i;
const MAX_NOUN_PHRASE_WORD_COUNT = 4;

/** Consecutive items of one list level. */
interface List {
  items: ListNode[];
  /** The text of the paragraph before the first item. */
  leadIn: string;
}

export interface NestedSection extends Section {
  roots: ListNode[];
  lists: List[];
  numberedInstructionLists: List[];
}

function continuesList(last: ListNode, node: ListNode, isAfterText: boolean): boolean {
  if (!last.ordinal || !node.ordinal) return !last.ordinal && !node.ordinal && !isAfterText;
  const isRestart = node.ordinal.value === 1 && (last.ordinal.value > 1 || isAfterText);
  return last.ordinal.shape === node.ordinal.shape && !isRestart;
}

export function nestSection(section: Section): NestedSection {
  const roots = nestParagraphs(section.paragraphs);
  const lists: List[] = [];
  let leadIn = '';
  for (const node of roots) {
    const { marker, role, text, isStep } = node.paragraph;
    if (marker === '' && !isStep) {
      if (role !== 'note' && role !== 'aside' && text !== '') leadIn = text;
      continue;
    }
    const items = lists.at(-1)?.items;
    const last = items?.at(-1);
    if (items && last && continuesList(last, node, leadIn !== '')) items.push(node);
    else lists.push({ items: [node], leadIn });
    leadIn = '';
  }
  // The items under "Never:" are no instructions.
  const allowedLists = forbidsList(section.heading?.text ?? '')
    ? []
    : lists.filter((list) => !forbidsList(list.leadIn));
  const numberedInstructionLists = allowedLists.filter((list) => isNumbered(list) && hasInstructions(list));
  return { ...section, roots, lists: allowedLists, numberedInstructionLists };
}

function isNumbered({ items }: List): boolean {
  return items.some((item) => item.paragraph.marker !== BULLET);
}

function hasInstructions({ items }: List): boolean {
  return isMajority(items, (item) => isInstruction(item.paragraph.text));
}

function isSupplyList(list: List): boolean {
  return (
    list.items.some((item) => !isInstruction(item.paragraph.text)) &&
    list.leadIn.endsWith(':') &&
    SUPPLIES_LEAD_IN_PATTERN.test(list.leadIn) &&
    !/\b(?:steps?|follows|order)\b/i.test(list.leadIn)
  );
}

function hasOnlyNouns({ items }: List): boolean {
  return items.every(
    ({ paragraph: { text } }) => !isInstruction(text) && countWords(text) <= MAX_NOUN_PHRASE_WORD_COUNT,
  );
}

function namesTask({ heading }: Section): boolean {
  return TASK_HEADING_PATTERN.test(heading?.text ?? '');
}

function isStepList(list: List, section: NestedSection, isBeforeProcedure: boolean): boolean {
  if (list.items.some(({ paragraph }) => isStepLabel(paragraph.marker))) return true;
  switch (section.kind) {
    case 'procedure': {
      const isBesideInstructions = section.numberedInstructionLists.some((other) => other !== list);
      if (isSupplyList(list)) return false;
      if (!isBesideInstructions) return true;
      return isNumbered(list) ? !hasOnlyNouns(list) : hasInstructions(list);
    }
    case 'unknown':
      return (
        hasInstructions(list) &&
        (isNumbered(list) ||
          ((!isBeforeProcedure || namesTask(section)) && section.numberedInstructionLists.length === 0))
      );
    case 'tools':
    case 'ppe':
      // Steps without a heading of their own may follow the list that the section is about.
      return (
        ((isNumbered(list) && section.roots[0] !== list.items[0]) ||
          getSectionKind(section.heading?.text ?? '') === 'unknown') &&
        isMajority(
          list.items,
          ({ paragraph: { text } }) =>
            isCommand(text) && countWords(text) > 2 && !namesPpe(text) && !isProhibition(text),
        )
      );
    default:
      return false;
  }
}

function isProse({ paragraph: { role, text, marker } }: ListNode): boolean {
  return !role && marker === '' && text !== '' && !isRemark(text) && !forbidsList(text);
}

function listProseCommands({ roots }: NestedSection): ListNode[] {
  return roots.filter((root) => isProse(root) && isCommand(root.paragraph.text));
}

function listClearSteps(sections: NestedSection[]): ListNode[] {
  const procedureIndex = sections.findIndex(({ kind, lists }) => kind === 'procedure' && lists.length > 0);
  return sections.flatMap((section, index) => {
    const isProseProcedure =
      section.kind === 'procedure' &&
      section.lists.length === 0 &&
      (procedureIndex < 0 || index > procedureIndex);
    if (isProseProcedure || (section.kind === 'unknown' && section.lists.length === 0 && namesTask(section)))
      return listProseCommands(section);
    return section.lists.flatMap((list) =>
      isStepList(list, section, index < procedureIndex)
        ? list.items
        : list.items.filter((item) => item.paragraph.isStep),
    );
  });
}

function listItems(sections: NestedSection[], isMatch: (list: List) => boolean): ListNode[] {
  return sections.flatMap(({ lists }) => lists.filter(isMatch).flatMap((list) => list.items));
}

/** Returns the paragraphs that start a step. Each weaker rule applies only if the ones before it find none. */
export function findStepParagraphs(sections: NestedSection[]): Set<Paragraph> {
  const filterSections = (...kinds: string[]): NestedSection[] =>
    sections.filter(({ kind }) => kinds.includes(kind));
  const rules = [
    () => listClearSteps(sections),
    () => listItems(filterSections('purpose', 'scope'), hasInstructions),
    () => listItems(filterSections('safety', 'other'), (list) => isNumbered(list) && hasInstructions(list)),
    () =>
      listItems(
        filterSections('unknown'),
        (list) => !isSupplyList(list) && (isNumbered(list) || !hasOnlyNouns(list)),
      ),
    () => filterSections('procedure').flatMap(({ roots }) => roots.filter(isProse)),
    () => filterSections('unknown').flatMap(listProseCommands),
  ];
  for (const listSteps of rules) {
    const nodes = listSteps();
    if (nodes.length > 0) return new Set(nodes.map((node) => node.paragraph));
  }
  return new Set();
}
