import type { Paragraph } from '../blocks';
import { parseOrdinal, type Ordinal } from './markers';

/** Bullets have one shape, so only their indent nests them. */
const BULLET_SHAPE = '•';
/** Hand-made lists are seldom aligned exactly. */
const INDENT_TOLERANCE = 1;

export interface ListNode {
  paragraph: Paragraph;
  /** Null for a bullet and for a paragraph without a marker. */
  ordinal: Ordinal | null;
  children: ListNode[];
}

function getShape({ ordinal }: ListNode): string {
  return ordinal?.shape ?? BULLET_SHAPE;
}

function isSibling(open: ListNode, node: ListNode): boolean {
  if (getShape(open) !== getShape(node)) return false;
  const indentDifference = node.paragraph.indent - open.paragraph.indent;
  if (!node.ordinal || !open.ordinal) return indentDifference === 0;
  if (node.ordinal.path.length > 1 || Math.abs(indentDifference) <= INDENT_TOLERANCE) return true;
  // A list may continue at another indent, but not at that of an outer list.
  return node.ordinal.value === open.ordinal.value + 1;
}

function isParent(open: ListNode, node: ListNode): boolean {
  const indentDifference = node.paragraph.indent - open.paragraph.indent;
  if (node.paragraph.marker === '') return indentDifference > 0;
  if (!open.ordinal) return indentDifference > 0;
  if (node.ordinal && node.ordinal.shape !== open.ordinal.shape && /^\d/.test(open.ordinal.shape)) {
    if (node.ordinal.path.length > 1) return node.ordinal.path.length > open.ordinal.path.length;
    if (/^\d/.test(node.ordinal.shape) && node.ordinal.value > 1 && open.ordinal.path.length > 1)
      return false;
  }
  return !node.ordinal?.shape.startsWith('step') && (indentDifference >= 0 || !node.ordinal);
}

/** Returns the index in `openNodes` of the sibling before `node`, or -1. */
function findSiblingIndex(openNodes: ListNode[], node: ListNode): number {
  if (node.paragraph.marker === '') return -1;
  const indexes = openNodes.flatMap((open, index) => (isSibling(open, node) ? index : []));
  const continuedIndexes = indexes.filter(
    (index) => (openNodes[index]?.ordinal?.value ?? NaN) + 1 === node.ordinal?.value,
  );
  const alignedIndex = indexes.find((index) => openNodes[index]?.paragraph.indent === node.paragraph.indent);
  return alignedIndex ?? continuedIndexes.at(-1) ?? indexes.at(-1) ?? -1;
}

/**
 * Nests list items by their markers and indents. A paragraph without a marker is a child of the item that
 * it is indented under, or else a root. It does not end a numbered list.
 */
export function nestParagraphs(paragraphs: Paragraph[]): ListNode[] {
  const roots: ListNode[] = [];
  let openNodes: ListNode[] = [];
  let lastLetterValue = 0;

  for (const paragraph of paragraphs) {
    const ordinal = parseOrdinal(paragraph.marker, lastLetterValue);
    const node: ListNode = { paragraph, ordinal, children: [] };
    if (ordinal && /^a/i.test(ordinal.shape)) lastLetterValue = ordinal.value;

    const siblingIndex = findSiblingIndex(openNodes, node);
    const candidates = paragraph.isStep
      ? []
      : siblingIndex >= 0
        ? openNodes.slice(0, siblingIndex)
        : openNodes;
    const parentIndex =
      siblingIndex >= 0 ? candidates.length - 1 : candidates.findLastIndex((open) => isParent(open, node));
    const parent = candidates[parentIndex];
    const lastRoot = roots.at(-1);
    // Bullets under a paragraph that interrupts a numbered list belong to that paragraph.
    const isUnderParagraph =
      parentIndex === 0 && !ordinal && lastRoot !== parent && lastRoot?.paragraph.role === undefined;
    ((isUnderParagraph ? lastRoot : parent)?.children ?? roots).push(node);

    if (paragraph.marker !== '') openNodes = [...candidates.slice(0, parentIndex + 1), node];
    else if (!parent && paragraph.role !== 'aside' && !openNodes[0]?.ordinal) openNodes = [];
  }
  return roots;
}

export function listDescendants(node: ListNode): ListNode[] {
  return node.children.flatMap((child) => [child, ...listDescendants(child)]);
}
