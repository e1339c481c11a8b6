import { describe, expect, it } from 'vitest';

import { listEquipmentTags, listFactRanges } from './recognize-facts';

describe('listFactRanges', () => {
  it.each([
    ['Check for 480 V at CB-12.', ['480 V', 'CB-12']],
    ['close v thirty one at sixty p s i', ['v thirty one', 'sixty p s i']],
    ['Shim to 0.005 in, then cool to -10 °F.', ['0.005 in', '-10 °F']],
    ['If it is above one twenty five, stop.', ['one twenty five']],
    ['Use the 1 1/2" socket on the four nuts.', ['1 1/2"', 'four']],
    ['Mix 1:10 and hold 90-110 psi.', ['1:10', '90', '110 psi']],
    ['Put 12 in the tray.', ['12']],
    ['🔒 Lock DS-4 for one minute.', ['DS-4', 'one minute']],
    ['Replace the old one.', []],
  ])('finds the facts of %j', (text, expectedFacts) => {
    expect(listFactRanges(text).map(({ start, end }) => text.slice(start, end))).toEqual(expectedFacts);
  });
});

describe('listEquipmentTags', () => {
  it('returns each tag once, in its written form', () => {
    expect(listEquipmentTags('Open CB-12, close v four, lock cb12 and 10-PV-101A.')).toEqual([
      'CB-12',
      'V-4',
      '10-PV-101A',
    ]);
  });

  it('ignores quantities, phases, standards and names with a number', () => {
    expect(
      listEquipmentTags('Use a 10 mm key on L1 at 480V with ISO 46 oil for Pump 3. STOP 2 fans.'),
    ).toEqual([]);
  });
});
