import { createHash } from 'node:crypto';

/** Returns a generator whose values depend only on `seed`. */
export function createRandom(seed: string) {
  let drawCount = 0;
  const drawDigest = () => createHash('sha256').update(`${seed} ${drawCount++}`).digest();
  const drawInteger = (limit: number) => drawDigest().readUInt32BE() % limit;
  return {
    /** Returns an integer from 0 to `limit` - 1. */
    drawInteger,
    drawId: () => drawDigest().toString('hex', 0, 12),
    drawBoolean: (probability = 0.5) => drawInteger(1000) < probability * 1000,
    /** Returns undefined when there are no `items`. */
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(Math.max(1, items.length))],
    drawWeighted: <Item extends { weight: number }>(items: readonly Item[]) => {
      const slots = items.flatMap((item) => Array.from({ length: item.weight }, () => item));
      return slots[drawInteger(slots.length)];
    },
  };
}
