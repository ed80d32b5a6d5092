import { fileURLToPath } from 'node:url';
import { transformSync } from '@swc/core';
import { buildSync } from 'esbuild';

const ENTRY = new URL('../apps/server/src/store/app-services/sync-function.ts', import.meta.url);

/** The access rules as the one ES5 function that App Services runs on every write. */
export function compileSyncFunction(): string {
  const { outputFiles } = buildSync({
    stdin: {
      contents: `import { sync } from ${JSON.stringify(fileURLToPath(ENTRY))}; sync(doc, oldDoc);`,
      resolveDir: fileURLToPath(new URL('.', ENTRY)),
    },
    bundle: true,
    format: 'esm',
    write: false,
  });
  const { code } = transformSync(outputFiles.map((file) => file.text).join(''), {
    isModule: false,
    jsc: { target: 'es5', loose: true, minify: { format: { comments: false } } },
  });
  return `function (doc, oldDoc) {\n${code}}`;
}
