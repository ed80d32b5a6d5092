import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line on the app, with no network and none of the developer's settings. */
export async function expo(args: string[], settings: Record<string, string> = {}) {
  const { PATH, HOME, TMPDIR, SystemRoot } = process.env;
  const quiet = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  const { stdout } = await promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd: join(ROOT, 'apps/mobile'),
    env: { PATH, HOME, TMPDIR, SystemRoot, ...quiet, ...settings },
    maxBuffer: 2 ** 26,
  });
  return stdout;
}
