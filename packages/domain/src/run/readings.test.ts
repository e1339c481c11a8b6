import { describe, expect, it } from 'vitest';

import {
  formatReadingLimits,
  formatRecordedReading,
  isReadingInRange,
  parseDecimalCandidates,
} from './readings';

describe('parseDecimalCandidates', () => {
  it.each([
    ['4.5', 4.5],
    ['4,5', 4.5],
    [' 12 ', 12],
    ['-0,25', -0.25],
    ['−3', -3],
    [',5', 0.5],
    ['7.', 7],
    ['-0', 0],
    ['0,125', 0.125],
    ['1234,567', 1234.567],
    ['1,0000', 1],
  ])('reads %j as %d', (text, expectedValue) => {
    expect(parseDecimalCandidates(text)).toEqual([expectedValue]);
  });

  it.each([
    ['1,000', [1, 1000]],
    ['1.250', [1.25, 1250]],
    ['-120,500', [-120.5, -120500]],
  ])('returns both meanings of %j', (text, expectedValues) => {
    expect(parseDecimalCandidates(text)).toEqual(expectedValues);
  });

  it.each([
    '',
    '-',
    ',',
    '5 bar',
    '1,000.5',
    '1 000',
    '1e3',
    '0x10',
    'Infinity',
    '4-5',
    '1/2',
    '10²',
    '1234567890',
  ])('returns no number for %j', (text) => {
    expect(parseDecimalCandidates(text)).toEqual([]);
  });
});

it.each([
  [3.99, false],
  [4, true],
  [6, true],
  [6.01, false],
])('reports %d as in the range 4 to 6: %s', (value, expectedResult) => {
  expect(isReadingInRange({ unit: '', minimum: 4, maximum: 6 }, value)).toBe(expectedResult);
});

it.each([
  [-4, 6, '-4 to 6 bar'],
  [0, null, 'At least 0 bar'],
  [null, 0, 'At most 0 bar'],
  [0, 0, 'Exactly 0 bar'],
  [null, null, 'Any value in bar'],
])('formats the limits %s and %s as %j', (minimum, maximum, expectedText) => {
  expect(formatReadingLimits({ unit: 'bar', minimum, maximum })).toBe(expectedText);
});

it('formats a reading with its typed text when that differs from the value', () => {
  expect(formatRecordedReading({ text: '1,000', value: 1000 }, 'rpm')).toBe('1000 rpm (typed "1,000")');
});
