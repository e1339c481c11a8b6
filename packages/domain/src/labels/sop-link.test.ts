import { describe, expect, it } from 'vitest';

import { formatSopLink, parseSopLink } from './sop-link';

describe('an SOP link', () => {
  it.each([
    ['sopbuilder://scan/sop-1', null],
    ['sopbuilder://scan/sop-1?rev=3', { revisionNumber: 3, hashPrefix: null }],
    ['sopbuilder://scan/sop-1?rev=3&hash=0123abcd', { revisionNumber: 3, hashPrefix: '0123abcd' }],
  ])('is written and read as %s', (text, copy) => {
    expect(formatSopLink({ sopId: 'sop-1', copy })).toBe(text);
    expect(parseSopLink(text)).toEqual({ sopId: 'sop-1', copy });
  });

  it.each([
    '',
    'https://example.com/sopbuilder://scan/sop-1',
    'sopbuilder://join?code=ABC',
    'sopbuilder://scan/',
    'sopbuilder://scan/../settings',
    'sopbuilder://scan/sop-1?rev=0',
    'sopbuilder://scan/sop-1?rev=3&hash=',
    'sopbuilder://scan/sop-1?rev=3&hash=01',
    'sopbuilder://scan/sop-1?hash=0123abcd',
  ])('is not found in "%s"', (text) => {
    expect(parseSopLink(text)).toBeNull();
  });
});
