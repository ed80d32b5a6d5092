import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const REAL_SERVICE = {
  PUBLIC_URL: 'https://market.example.org',
  GOOGLE_CLIENT_ID: '1234-web.apps.googleusercontent.com',
  CURRENCY: 'THB',
};

/** An operator's empty folder, in which the built command runs as a process of its own. */
export function newFolder(command = [process.execPath, join(ROOT, 'dist/junk-market.js')]) {
  const cwd = mkdtempSync(join(tmpdir(), 'junk-'));
  const launched = [];
  onTestFinished(async () => {
    for (const { child } of launched) child.kill('SIGKILL');
    await Promise.all(launched.map(({ ended }) => ended));
    rmSync(cwd, { recursive: true });
  });

  function launch(args, env) {
    const [program, ...leading] = command;
    const child = spawn(program, [...leading, ...args], {
      cwd,
      env: { PATH: process.env.PATH, MAP_PROVIDER: 'none', PORT: '0', ...env },
    });
    const printed = { stdout: '', stderr: '' };
    for (const name of Object.keys(printed)) {
      child[name].setEncoding('utf8').on('data', (text) => {
        printed[name] += text;
      });
    }
    const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
    launched.push({ child, ended });
    return { child, printed, ended };
  }

  return {
    path: (...parts) => join(cwd, ...parts),

    /** Resolves to `{ code, stdout, stderr }`. `typed` is all of its standard input. */
    run(args = [], env = {}, typed = '') {
      const { child, ended } = launch(args, env);
      child.stdin.end(typed || undefined);
      return ended;
    },

    /** Starts the server with no arguments, and resolves once it has printed its address. */
    async start(env = {}) {
      const { child, printed, ended } = launch([], env);
      const failed = await Promise.race([once(child.stdout, 'data').then(() => undefined), ended]);
      if (failed) throw new Error(`The server exited with ${failed.code}: ${failed.stderr}`);
      const [, port] = /127\.0\.0\.1:(\d+)/.exec(printed.stdout);
      return {
        url: `http://127.0.0.1:${port}`,
        port,
        printed,
        stop(signal = 'SIGTERM') {
          child.kill(signal);
          return ended;
        },
      };
    },
  };
}

/** A failure with this exit code, told in plain words. */
export function refusal(code, reason: RegExp) {
  const withoutStack = new RegExp(`^(?![^]*\\n {4}at )[^]*${reason.source}`);
  return { code, stdout: '', stderr: expect.stringMatching(withoutStack) };
}
