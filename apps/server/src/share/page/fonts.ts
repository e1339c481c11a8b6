import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { FastifyInstance } from 'fastify';

const require = createRequire(import.meta.url);

const FONTS = [
  {
    weight: 400,
    path: require.resolve('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
  },
  { weight: 700, path: require.resolve('@expo-google-fonts/ibm-plex-sans/700Bold/IBMPlexSans_700Bold.ttf') },
];

function getFontUrlPath(weight: number): string {
  return `/fonts/plex-sans-${weight}.ttf`;
}

/** The URLs are relative to `/share/<token>`, so the server may be published under a path. */
export const FONT_RULES = FONTS.map(
  ({ weight }) =>
    `@font-face { font-family: 'Plex Sans'; font-weight: ${weight}; font-display: swap; src: url(..${getFontUrlPath(weight)}); }`,
).join('\n');

export function registerFontRoutes(app: FastifyInstance): void {
  for (const { weight, path } of FONTS) {
    app.get(
      getFontUrlPath(weight),
      { config: { isPublic: true }, schema: { hide: true } },
      async (_request, reply) =>
        reply
          .type('font/ttf')
          .header('cache-control', 'public, max-age=31536000')
          .send(await readFile(path)),
    );
  }
}
