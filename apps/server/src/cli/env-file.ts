import { readFile } from 'node:fs/promises';
import { parse, populate } from 'dotenv';
import { SetupError } from '../settings';

/** The environment wins over the file. */
export async function loadEnvFile(): Promise<void> {
  const text = await readFile('.env', 'utf8').catch(({ code, message }: NodeJS.ErrnoException) => {
    if (code === 'ENOENT') return '';
    // Going on without it would start a real service's folder in try-out mode.
    throw new SetupError(`.env cannot be read: ${message}`);
  });
  populate(process.env, parse(text));
}
