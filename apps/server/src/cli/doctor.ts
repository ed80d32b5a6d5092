import { Command } from 'commander';
import { WEBHOOK_PATH } from '../providers/cards/cards';
import { SIGN_IN_PROVIDERS } from '../providers/identity/identity';
import { loadProviders } from '../providers/providers';
import { type Finding, passed } from '../providers/service';
import { readSettings, type Settings } from '../settings';
import { findingsOf, printFindings } from './findings';

export function doctorCommand(): Command {
  return new Command('doctor')
    .description('try each outside service with your keys, and say what to fix')
    .action(doctor);
}

/** Undefined for a service that is not set up. */
type Checks = Record<string, (() => Promise<Finding | Finding[]>) | undefined>;

async function checksFor(settings: Settings): Promise<Checks> {
  const { cards, push, maps } = await loadProviders(settings);
  const webhookUrl = settings.PUBLIC_URL && `${settings.PUBLIC_URL}${WEBHOOK_PATH}`;
  const signIn = Object.entries(SIGN_IN_PROVIDERS).map(([name, entry]) => [
    name,
    entry(settings)?.check,
  ]);
  return {
    ...Object.fromEntries(signIn),
    'Card payments': cards && (() => cards.check(webhookUrl)),
    Push: push && (() => push.check()),
    'Address search': maps && (() => maps.geocoder.check()),
    Map: maps && (() => maps.basemap.style().then(() => passed('The style can be fetched.'))),
  };
}

async function doctor(): Promise<void> {
  for (const [service, check] of Object.entries(await checksFor(readSettings(process.env)))) {
    if (check) printFindings(service, await findingsOf(check()));
    else console.log(`${service}: not set up`);
  }
}
