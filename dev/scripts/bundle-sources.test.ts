import { expect, it } from 'vitest';

import { findDevelopmentSources } from './bundle-sources';

const ENTRY_POINT_SOURCE = '/apps/mobile/index.ts';

it.each(['/dev/fakes/src/index.ts', '/test/support/render-app.tsx', '/apps/mobile/src/app/index.test.tsx'])(
  'reports %s',
  (source) => {
    expect(findDevelopmentSources([ENTRY_POINT_SOURCE, source])).toEqual([source]);
  },
);

it.each(['/packages/domain/src/index.ts', '/node_modules/expo/src/dev/index.ts'])('accepts %s', (source) => {
  expect(findDevelopmentSources([ENTRY_POINT_SOURCE, source])).toEqual([]);
});

it('throws when the paths do not start at the repository root', () => {
  expect(() => findDevelopmentSources(['index.ts', '../../dev/fakes/src/index.ts'])).toThrow(
    ENTRY_POINT_SOURCE,
  );
});
