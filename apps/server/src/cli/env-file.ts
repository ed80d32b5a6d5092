import { existsSync, readFileSync } from 'node:fs';
import { parse, populate } from 'dotenv';

const ENV_FILE = '.env';

/** The environment wins over the file. A file that cannot be read is an error, not an empty one. */
export function loadEnvFile(): void {
  if (existsSync(ENV_FILE)) populate(process.env, parse(readFileSync(ENV_FILE)));
}
