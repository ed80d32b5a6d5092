// Plain JavaScript with no dependencies, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** npm's own record of what it has put in node_modules. */
const INSTALLED = 'node_modules/.package-lock.json';
const BUILT_FROM = join(ROOT, 'dist/.built-from');
const NOT_SOURCE = /^(node_modules|\.expo|android|ios|tests)$|\.test\.ts$/;

/** Ends this process with the command's exit code if it fails. */
export function run(command, args) {
  // On Windows, npm is a batch file.
  const shell = process.platform === 'win32' && command === 'npm';
  // Standard output belongs to the caller: `npm pack` prints the tarball's name there.
  const stdio = ['inherit', process.stderr, 'inherit'];
  const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio, shell });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** SQLite may have to be compiled, which is slow, and a build alone does not need it. */
export function ensureInstalled({ compile = true } = {}) {
  const isFresh = !existsSync(join(ROOT, INSTALLED));
  if (isFresh || !matchesLock()) {
    console.error('Installing dependencies. The first time takes a few minutes.');
    const install = isFresh ? ['ci'] : ['install', '--no-save'];
    run('npm', [...install, '--include=dev', '--ignore-scripts']);
  }
  if (compile && !sqliteLoads()) {
    console.error('Preparing SQLite for this version of Node.');
    run('npm', ['rebuild', 'better-sqlite3']);
  }
}

export function ensureBuilt() {
  const sources = ['apps', 'packages', 'scripts'].flatMap(sourceFiles);
  const hash = createHash('sha256');
  for (const file of ['package.json', 'package-lock.json', ...sources]) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  const digest = hash.digest('hex');
  if (existsSync(BUILT_FROM) && readFileSync(BUILT_FROM, 'utf8') === digest) return;
  console.error('Building the server and the web app.');
  rmSync(BUILT_FROM, { force: true });
  run('npm', ['run', '--silent', 'build']);
  writeFileSync(BUILT_FROM, digest);
}

function matchesLock() {
  const [wanted, installed] = ['package-lock.json', INSTALLED].map(
    (file) => JSON.parse(readFileSync(join(ROOT, file), 'utf8')).packages,
  );
  // An optional package may be for another platform.
  return Object.entries(wanted).every(
    ([path, { version, optional }]) =>
      path === '' || (installed[path] ? installed[path].version === version : optional),
  );
}

function sqliteLoads() {
  const probe = "new (require('better-sqlite3'))(':memory:')";
  return spawnSync(process.execPath, ['--eval', probe], { cwd: ROOT }).status === 0;
}

function sourceFiles(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourceFiles(join(folder, entry.name)) : join(folder, entry.name),
    );
}
