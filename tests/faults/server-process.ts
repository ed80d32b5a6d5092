import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const SERVER_DIR = process.env.SERVER_DIR ?? fileURLToPath(new URL('../../dist', import.meta.url));
const CLOCK = new URL('movable-clock.mjs', import.meta.url).href;

const HEAP_MEGABYTES = 128;

export const PROGRAM = join(SERVER_DIR, 'junk-market.js');

export const newFolder = () => mkdtempSync(join(tmpdir(), 'junk-market-'));

/** The built server as a process of its own, with a capped heap. Each start takes a new port. */
export class ServerProcess {
  url = '';
  output = '';
  child;
  /** A command that the server's own is appended to. */
  wrapper = [];
  /** How far its system clock is from the true time. It takes effect at the next `skip`. */
  clockError = 0;
  private skipped = 0;

  constructor(readonly dataDir = newFolder()) {}

  now = () => Date.now() + this.skipped;

  async start() {
    const [command, ...args] = [
      ...this.wrapper,
      process.execPath,
      `--max-old-space-size=${HEAP_MEGABYTES}`,
      `--import=${CLOCK}`,
      PROGRAM,
    ];
    const child = spawn(command, args, {
      cwd: this.dataDir,
      env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: this.dataDir, MAP_PROVIDER: 'none' },
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    });
    this.url = await new Promise((resolve, reject) => {
      const read = (text) => {
        this.output += text;
        const url = /running at (http:\S+)/.exec(text)?.[1];
        if (url) resolve(url);
      };
      child.stdout.on('data', read);
      child.stderr.on('data', read);
      child.on('close', () => reject(new Error(`The server did not start:\n${this.output}`)));
    });
    this.child = child;
    return this;
  }

  async skip(ms) {
    this.skipped += ms;
    this.child.send({ skipped: this.skipped, clockError: this.clockError });
    return (await once(this.child, 'message'))[0];
  }

  /** The most memory that it has held, inside the heap and out. */
  async peakBytes() {
    return (await this.skip(0)).peakBytes;
  }

  async kill() {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }

  async close() {
    await this.kill();
    rmSync(this.dataDir, { recursive: true });
  }
}
