import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import type { Chunk } from './chunk';

const SOURCE = new URL('../../apps/mobile/bundling/service-worker.js', import.meta.url);

/** The map, the console and other languages are kept only once someone has used them. */
const ON_DEMAND = /maplibre|platform\/map\/|operator|^i18n\/(?!en\/)/;
const SHELL = ['/index.html', '/figures.woff2', '/manifest.webmanifest', '/icons/icon.svg'];

export async function buildServiceWorker(webDir: string, chunks: Chunk[]): Promise<void> {
  const withRevision = async (url: string) => {
    const bytes = await readFile(join(webDir, url));
    return { url, revision: createHash('sha256').update(bytes).digest('hex').slice(0, 16) };
  };
  const precache = [
    ...(await Promise.all(SHELL.map(withRevision))),
    // A chunk's name holds its hash, so the browser's own copy serves and nothing downloads twice.
    ...chunks
      .filter(({ origin }) => !ON_DEMAND.test(origin))
      .map(({ url }) => ({ url, revision: null })),
  ];
  await build({
    entryPoints: [fileURLToPath(SOURCE)],
    outfile: join(webDir, 'sw.js'),
    bundle: true,
    minify: true,
    define: { 'self.PRECACHE': JSON.stringify(precache), 'process.env.NODE_ENV': '"production"' },
  });
}
