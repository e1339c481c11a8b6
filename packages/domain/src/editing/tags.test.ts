import { expect, it } from 'vitest';

import { addTags, suggestTags } from './tags';

it('adds comma-separated tags without blanks and duplicates', () => {
  expect(addTags(['pump'], ' Pump, , line 2 ')).toEqual(['pump', 'line 2']);
});

it('suggests the known tags that match and are not in use', () => {
  expect(suggestTags(['Pump', 'pump house', 'valve'], ['pump'], 'PU')).toEqual(['pump house']);
});
