import { describe, expect, it } from 'vitest';

import {
  createAnnotation,
  findAnnotationAt,
  findHandleAt,
  listResizeHandles,
  moveAnnotation,
} from './edit-annotations';

const SIZE = { width: 1000, height: 500 };
const BOX = { id: 'box', shape: 'box', start: { x: 0.2, y: 0.2 }, end: { x: 0.6, y: 0.8 } };
const ARROW = { ...BOX, id: 'arrow', shape: 'arrow' };

describe('createAnnotation', () => {
  it('makes a circle round on a wide photo', () => {
    const { start, end } = createAnnotation({ id: 'circle', shape: 'circle' }, SIZE, 0);

    expect((end.x - start.x) * SIZE.width).toBeCloseTo((end.y - start.y) * SIZE.height);
  });

  it('offsets the second shape from the first', () => {
    const [first, second] = [0, 1].map((count) => createAnnotation({ id: 'box', shape: 'box' }, SIZE, count));

    expect(second.start).not.toEqual(first.start);
  });
});

describe('moveAnnotation', () => {
  it('moves both points', () => {
    expect(moveAnnotation(BOX, { x: 100, y: -50 }, SIZE)).toMatchObject({
      start: { x: 0.3, y: 0.1 },
      end: { x: 0.7, y: 0.7 },
    });
  });

  it('stops at the edge without shrinking the shape', () => {
    expect(moveAnnotation(BOX, { x: 5000, y: -5000 }, SIZE)).toMatchObject({
      start: { x: 0.6, y: 0 },
      end: { x: 1, y: 0.6 },
    });
  });
});

describe('listResizeHandles', () => {
  it('moves one corner of a box and keeps the opposite one', () => {
    const handle = findHandleAt(listResizeHandles(BOX, SIZE), { x: 605, y: 95 }, 20);

    expect(handle.resize({ x: 100, y: 50 })).toMatchObject({
      start: { x: 0.2, y: 0.8 },
      end: { x: 0.7, y: 0.3 },
    });
  });

  it('keeps the tip of an arrow when its tail moves', () => {
    const handle = findHandleAt(listResizeHandles(ARROW, SIZE), { x: 200, y: 100 }, 20);

    expect(handle.resize({ x: -900, y: 0 })).toMatchObject({ start: { x: 0, y: 0.2 }, end: ARROW.end });
  });
});

describe('findAnnotationAt', () => {
  it('prefers a label to the box around it', () => {
    const label = { id: 'label', shape: 'label', start: { x: 0.4, y: 0.5 }, text: 'OFF' };

    expect(findAnnotationAt([BOX, label], { x: 400, y: 250 }, SIZE, 16)).toBe(label);
  });

  it('misses an arrow at the empty corner of its bounds', () => {
    expect(findAnnotationAt([ARROW], { x: 590, y: 110 }, SIZE, 16)).toBeNull();
  });
});
