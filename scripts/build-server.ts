// Bundles the server into dist/. The two native modules stay outside it.
import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { writeNotices } from './notices';
import { compileSyncFunction } from './sync-function';

const root = fileURLToPath(new URL('..', import.meta.url));
const outdir = resolve(process.env.SERVER_DIR ?? `${root}dist`);

await rm(`${outdir}/chunks`, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: root,
  entryPoints: { 'junk-market': `${root}apps/server/src/main.ts` },
  outdir,
  bundle: true,
  metafile: true,
  // Node keeps each script's text, at two bytes a character if one comment is not ASCII.
  minifyWhitespace: true,
  lineLimit: 120,
  legalComments: 'external',
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // An SDK stays in a file of its own, which is read only if its service is configured.
  splitting: true,
  chunkNames: 'chunks/[name]-[hash]',
  external: ['better-sqlite3', 'sharp'],
  define: { SYNC_FUNCTION: JSON.stringify(compileSyncFunction()) },
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
});
await writeNotices(
  outdir,
  Object.keys(metafile.inputs).map((path) => join(root, path)),
);
