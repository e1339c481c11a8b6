import type { Paragraph } from '../blocks';
import { isStepLabel } from '../structure/markers';
import { nestParagraphs, type ListNode } from '../structure/nesting';
import { isCommand, isHeadingLike, isInstruction, isMajority } from '../structure/wording';
import {
  INFERRED_LEVELS,
  isBodyText,
  isProminent,
  isStandardName,
  splitAtHeadings,
  splitRunIn,
} from './heading-traits';

function hasStandardName({ paragraph }: ListNode): boolean {
  return isStandardName(paragraph.text) || splitRunIn(paragraph) !== null;
}

function isShort({ paragraph }: ListNode): boolean {
  return isHeadingLike(paragraph.text);
}

/** Returns true for "5.1 Preparation" above "5.1.1 Open the valve". */
function isGroupTitle(node: ListNode): boolean {
  const { paragraph, ordinal } = node;
  if (!ordinal || !isShort(node) || isStepLabel(paragraph.marker)) return false;
  const items = node.children.filter((child) => child.ordinal);
  if (!isMajority(items, (item) => isInstruction(item.paragraph.text) || isGroupTitle(item))) return false;
  if (isProminent(paragraph) || !isCommand(paragraph.text)) return true;
  // "5.2 Shut down" is a name, but "2. Remove guard" and "5.2 Remove the guard" are steps.
  const isOutlineMarker =
    ordinal.path.length > 1 || /^[AI]/.test(ordinal.shape) || paragraph.marker.endsWith('.0');
  return isOutlineMarker && !/\b(?:the|an?)\b/i.test(paragraph.text);
}

function listGroupTitles(items: ListNode[]): ListNode[] {
  if (!isMajority(items, isGroupTitle)) return [];
  return items.every(isShort)
    ? items
    : items.filter((item) => item.ordinal?.path.length === 2 && isGroupTitle(item));
}

/** Returns true for an item such as "5.1" that has items of its own. */
function isOutlineParent({ ordinal, children }: ListNode): boolean {
  return ordinal !== null && ordinal.path.length > 1 && children.length > 0;
}

/** In a list that starts with a command, "3. Tools: put them away" is a step. */
function isStepList(items: ListNode[]): boolean {
  const [firstItem] = items;
  if (!firstItem || hasStandardName(firstItem) || isShort(firstItem)) return false;
  return (
    isCommand(firstItem.paragraph.text) &&
    !items.some((item) => hasStandardName(item) && isProminent(item.paragraph))
  );
}

/** Returns the items with a standard name, and those whose numbers continue the numbers of such items. */
function listSectionHeadings(items: ListNode[], hasContent: (item: ListNode) => boolean): ListNode[] {
  const standardItems = items.filter(hasStandardName);
  if (standardItems.length < 2 || isStepList(items)) {
    const areAllShort = items.every(isShort);
    return standardItems.filter(
      (item) =>
        isStandardName(item.paragraph.text) &&
        hasContent(item) &&
        (areAllShort || isProminent(item.paragraph) || isOutlineParent(item)),
    );
  }
  let lastHeadingValue = 0;
  let lastStepValue = NaN;
  return items.filter((item) => {
    const value = item.ordinal?.value ?? 0;
    const continuesSteps = value === lastStepValue + 1 && !isProminent(item.paragraph);
    const continuesHeadings = value === lastHeadingValue + 1 && !continuesSteps;
    const isHeading = hasStandardName(item) || (continuesHeadings && hasContent(item) && isShort(item));
    if (isHeading) lastHeadingValue = value;
    lastStepValue = isHeading ? NaN : value;
    return isHeading;
  });
}

/** Adds the level of each heading among `nodes` and their descendants to `levels`. */
function collectLevels(nodes: ListNode[], level: number, levels: Map<Paragraph, number>): void {
  const items = nodes.filter((node) => node.ordinal && isBodyText(node.paragraph));
  const nextNodes = new Map(nodes.map((node, index) => [node, nodes[index + 1]]));
  const hasContent = (item: ListNode): boolean =>
    item.children.length > 0 || nextNodes.get(item)?.ordinal?.value !== (item.ordinal?.value ?? 0) + 1;
  for (const heading of new Set([...listSectionHeadings(items, hasContent), ...listGroupTitles(items)])) {
    levels.set(heading.paragraph, level);
    collectLevels(heading.children, level + 1, levels);
  }
}

/** Sets `headingLevel` on the list items that are headings, such as "1. Purpose". */
export function markNumberedHeadings(paragraphs: Paragraph[]): Paragraph[] {
  const levels = new Map<Paragraph, number>();
  for (const group of splitAtHeadings(paragraphs)) {
    const body = group.filter((paragraph) => paragraph.headingLevel === null);
    collectLevels(nestParagraphs(body), INFERRED_LEVELS.numbered, levels);
  }
  return paragraphs.flatMap((paragraph) => {
    const headingLevel = levels.get(paragraph) ?? paragraph.headingLevel;
    if (headingLevel === null) return paragraph;
    const heading = { ...paragraph, headingLevel };
    return splitRunIn(heading) ?? heading;
  });
}
