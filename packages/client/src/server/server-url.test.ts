import { expect, it } from 'vitest';

import { parseServerUrl } from './server-url';

it.each([
  [' SOP.Example.com/ ', 'https://sop.example.com'],
  ['http://localhost:8092', 'http://localhost:8092'],
  ['https://example.com/Plants/sop/', 'https://example.com/Plants/sop'],
])('reads %j as %s', (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl);
});

it.each([
  '',
  'ftp://example.com',
  'sop example',
  'https://trusted.example@other.example',
  'https://example.com?x=1',
])('refuses %j', (text) => {
  expect(parseServerUrl(text)).toBeNull();
});
