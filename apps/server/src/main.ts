#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { loadEnvFile } from './cli/env-file';
import { describeFailure } from './cli/failure';

const webDir = fileURLToPath(new URL('web', import.meta.url));

async function start(): Promise<void> {
  const { serve } = await import('./cli/serve');
  await serve({ webDir });
}

try {
  await loadEnvFile();
  // A server that is started plainly never loads the other commands.
  if (process.argv.length === 2) await start();
  else await (await import('./cli/program')).createProgram(start).parseAsync();
} catch (error) {
  const failure = describeFailure(error);
  if (!failure) throw error;
  console.error(failure.message);
  process.exitCode = failure.exitCode;
}
