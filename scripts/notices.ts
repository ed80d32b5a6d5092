import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const PACKAGE_FOLDER = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
const LICENCE_FILE = /^(licen[cs]e|notice|copying)/i;
const RULE = `\n\n${'-'.repeat(80)}\n\n`;

/** Bundling drops the licence files of the packages that `modules` came from, so this keeps them. */
export async function writeNotices(outDir: string, modules: string[]): Promise<void> {
  const folders = new Set(modules.flatMap((path) => PACKAGE_FOLDER.exec(path)?.[0] ?? []));
  const notices = new Set(await Promise.all([...folders].map(noticeOf)));
  const text = ['This build holds code of the following packages.', ...[...notices].sort()];
  await writeFile(join(outDir, 'third-party-notices.txt'), `${text.join(RULE)}\n`);
}

async function noticeOf(folder: string): Promise<string> {
  const read = (file: string) => readFile(join(folder, file), 'utf8');
  const { name, version, license = 'see below', author } = JSON.parse(await read('package.json'));
  const files = (await readdir(folder, { withFileTypes: true })).filter(
    (entry) => entry.isFile() && LICENCE_FILE.test(entry.name),
  );
  const texts = await Promise.all(files.map(async (file) => (await read(file.name)).trim()));
  const credit = author ? `, by ${author.name ?? author}` : '';
  return [`${name} ${version} (${license})${credit}`, ...texts].join('\n\n');
}
