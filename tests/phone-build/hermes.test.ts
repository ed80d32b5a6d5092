import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from './expo';
import { missingOnHermes } from './hermes';

const PLATFORM = join(ROOT, 'apps/mobile/platform');

test.each([
  ['window.location.href', ['window']],
  ['const id = () => crypto.randomUUID()', ['crypto']],
  ['new Intl.RelativeTimeFormat("th")', ['Intl.RelativeTimeFormat']],
  ['const { ListFormat } = Intl', ['Intl.*']],
  ['new Intl.NumberFormat("th").formatToParts(1)', ['formatToParts']],
  ['(1).toLocaleString("th", { notation: "compact" })', ['notation']],
  ['const end = (window: Window) => window.end', []],
  ['new Intl.DateTimeFormat("th").format(0)', []],
])('in %s the check finds %j', (source, missing) => {
  expect(missingOnHermes(source, 'sample.ts')).toEqual(missing);
});

test('a web version would not pass for phone code', () => {
  const webFile = join(PLATFORM, 'storage/open.web.ts');
  expect(missingOnHermes(readFileSync(webFile, 'utf8'), webFile)).toEqual(['localStorage']);
});

test("every web version's types are checked against its phone module", () => {
  const checked = readFileSync(join(PLATFORM, 'web-versions.ts'), 'utf8');
  const webFiles = readdirSync(PLATFORM, { recursive: true })
    .map((file) => file.replaceAll('\\', '/').replace(/\.tsx?$/, ''))
    .filter((name) => name.endsWith('.web'));
  expect(webFiles).toContain('storage/open.web');
  expect(webFiles.filter((name) => !checked.includes(`'./${name}'`))).toEqual([]);
});
