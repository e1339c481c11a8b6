import { expect, it } from 'vitest';

import { fitLines, parseListLines } from './parse-list';

it.each([
  '1. Stop\n2. Lock',
  '(1) Stop\n(2) Lock',
  '7) Stop\n8) Lock',
  '1.Stop\n2.Lock',
  'a) Stop\nb) Lock',
  'A. Stop\nB. Lock',
  '- Stop\n- Lock',
  '* Stop\n* Lock',
  '•\tStop\n•Lock',
  'Step 3: Stop\nSTEP 4 - Lock',
  '  Stop\r\n\r\n \r\nLock\r\n',
  'Stop\rLock',
])('removes the markers and blank lines of %j', (text) => {
  expect(parseListLines(text)).toEqual(['Stop', 'Lock']);
});

it.each([
  '2.5 bar is the limit',
  '1.5 bar is the limit',
  '1,5 bar is the limit',
  '-5 °C is the minimum',
  '- 5 °C is the minimum',
  '480 V is present',
  '1/2 turn only',
  '3-phase supply',
  '60. Then close the valve',
  'V. Then test it',
  'Step 3 must be complete',
  'Step 3.5 mm at a time',
  'Step 3-5 must be complete',
])('keeps %j whole', (line) => {
  expect(parseListLines(`1. Stop\n${line}`)).toEqual(['Stop', line]);
});

it('keeps a quantity that follows a marker', () => {
  expect(parseListLines('1. 2.5 bar\n2. -5 °C\n3. 480 V')).toEqual(['2.5 bar', '-5 °C', '480 V']);
});

it('removes a dash before a number in a list of dashes', () => {
  expect(parseListLines('- Stop\n- 4 bolts hold the guard')).toEqual(['Stop', '4 bolts hold the guard']);
});

it('joins the lines past maxCount into the last text', () => {
  expect(fitLines(['a', 'b', 'c', 'd'], 2)).toEqual({ texts: ['a', 'b\nc\nd'], overflowLineCount: 2 });
});
