import { Command } from 'commander';
import { loadProviders } from '../providers/providers';
import { readSettings, SetupError } from '../settings';
import { findingsOf, printFindings } from './findings';

export function setupPushCommand(): Command {
  return new Command('setup-push')
    .description('create the workflows that Novu needs; safe to run again')
    .action(setUpPush);
}

async function setUpPush(): Promise<void> {
  const { push } = await loadProviders(readSettings(process.env));
  if (!push) throw new SetupError('NOVU_SECRET_KEY: is needed, to create the workflows');
  printFindings('Novu workflows', await findingsOf(push.setUp()));
}
