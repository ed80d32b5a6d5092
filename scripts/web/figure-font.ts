import { createRequire } from 'node:module';

/** The file that the page loads as /figures.woff2. */
export const FIGURE_FONT = createRequire(
  new URL('../../apps/mobile/package.json', import.meta.url),
).resolve(
  '@fontsource/atkinson-hyperlegible-mono/files/atkinson-hyperlegible-mono-latin-700-normal.woff2',
);
