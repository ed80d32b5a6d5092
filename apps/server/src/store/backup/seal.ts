// SQLite has no checksums, and ignores what follows its last page. So a backup ends in its own hash.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { appendFile, stat, truncate } from 'node:fs/promises';
import { text } from 'node:stream/consumers';

const MARK = 'junk-market backup, sha256 ';
const SEAL_BYTES = MARK.length + 64;
const READ_BYTES = 1024 * 1024;

/** Hears how much of a stage is done, from 0 to 1. */
export type Progress = (stage: string, fraction: number) => void;

export async function seal(file: string, report: Progress): Promise<void> {
  await appendFile(file, await sealOf(file, report), { flush: true });
}

/** Undefined if the file ends in no seal. */
export async function readSeal(file: string): Promise<string | undefined> {
  const start = Math.max(0, (await stat(file)).size - SEAL_BYTES);
  const ending = await text(createReadStream(file, { start }));
  return ending.startsWith(MARK) ? ending : undefined;
}

/** Takes the seal off, and tells whether the rest is what was sealed. */
export async function unseal(file: string, report: Progress): Promise<boolean> {
  const written = await readSeal(file);
  await truncate(file, (await stat(file)).size - SEAL_BYTES);
  return written === (await sealOf(file, report));
}

async function sealOf(file: string, report: Progress): Promise<string> {
  const hash = createHash('sha256');
  for await (const bytes of readWithProgress(file, (done) => report('Checksum', done))) {
    hash.update(bytes);
  }
  return MARK + hash.digest('hex');
}

export async function* readWithProgress(
  file: string,
  report: (fraction: number) => void,
): AsyncGenerator<Buffer> {
  const { size } = await stat(file);
  const stream = createReadStream(file, { highWaterMark: READ_BYTES });
  for await (const bytes of stream) {
    yield bytes;
    report(stream.bytesRead / size);
  }
}
