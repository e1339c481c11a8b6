import { expect, it } from 'vitest';

import { createCsv } from './csv';

const formatRow = (...cells) => new TextDecoder().decode(createCsv([cells])).replace(/\r\n$/, '');

it('starts with the byte order mark of UTF-8', () => {
  expect([...createCsv([['Ł']]).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it('quotes commas and quotation marks, and keeps a cell on one line', () => {
  expect(formatRow('Valve 2", north\nside', null, 3, { date: '2027-01-10' })).toBe(
    '"Valve 2"", north side",,3,2027-01-10',
  );
});

it.each([
  '=1+1',
  '+1',
  '-2+3',
  '@SUM(A1)',
  '＝1+1',
  '001',
  '1-2',
  '1E5',
  '3/4',
  '12:30',
  'MAR-01',
  '1 Sep',
  'OKT-12',
  'TRUE',
  '10%',
  '$5',
  '5 PM',
])('marks %s as text', (text) => {
  expect(formatRow(text)).toBe(`"'${text}"`);
});

it.each(['LOTO-003', 'P-3', 'E-1', '3D printer startup', 'Maintenance 1', 'March shutdown', 'Насос 3'])(
  'leaves %s unchanged',
  (text) => {
    expect(formatRow(text)).toBe(`"${text}"`);
  },
);

it('marks a formula that follows white space', () => {
  expect(formatRow('\t =1+1')).toBe(`"'=1+1"`);
});

it('marks a formula that follows a semicolon', () => {
  expect(formatRow('Pump;=1+1')).toBe(`"Pump;'=1+1"`);
});
