import { diffArrays } from 'diff';

export interface ItemMatch<Item> {
  /** The new item, or the old one when it was removed. */
  item: Item;
  before: Item | undefined;
  after: Item | undefined;
  /** Positions from 1; 0 on the side that lacks the item. */
  beforeNumber: number;
  afterNumber: number;
  isMoved: boolean;
}

/**
 * Pairs items by id, in the order of `after`, with each removed item where it used to stand. The moved
 * items are the fewest that explain the new order, so an insertion moves nothing.
 */
export function matchItems<Item extends { id: string }>(before: Item[], after: Item[]): ItemMatch<Item>[] {
  const indexById = (items: Item[]): Map<string, number> =>
    new Map(items.map((item, index) => [item.id, index]));
  const beforeIndexes = indexById(before);
  const afterIndexes = indexById(after);

  return diffArrays(before, after, { comparator: (left, right) => left.id === right.id }).flatMap((part) =>
    part.value
      .filter((item) => !(part.removed && afterIndexes.has(item.id)))
      .map((item) => {
        const beforeIndex = beforeIndexes.get(item.id) ?? -1;
        const afterIndex = afterIndexes.get(item.id) ?? -1;
        return {
          item: after[afterIndex] ?? item,
          before: before[beforeIndex],
          after: after[afterIndex],
          beforeNumber: beforeIndex + 1,
          afterNumber: afterIndex + 1,
          isMoved: part.added && beforeIndex !== -1,
        };
      }),
  );
}
