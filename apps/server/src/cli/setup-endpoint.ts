import { Command } from 'commander';
import { identityProviders } from '../providers/identity/identity';
import { readSettings, type Settings, SetupError } from '../settings';
import { type CapellaAccount, setUpCapella } from '../store/app-services/capella';
import { type EndpointPlan, gatewayDatabase, principals } from '../store/app-services/endpoint';

import { runTask } from './run-task';

/** The build puts the output of scripts/sync-function.ts here. */
declare const SYNC_FUNCTION: string;

interface EndpointOptions {
  bucket: string;
  name: string;
}

type CapellaOptions = EndpointOptions & Omit<CapellaAccount, 'apiKey'> & { allow: string[] };

export function endpointCommand(): Command {
  const endpoint = new Command('endpoint').description('prepare Couchbase App Services');
  const subcommand = (name: string) =>
    endpoint
      .command(name)
      .requiredOption('--bucket <name>', 'the Couchbase bucket that will hold the data')
      .option('--name <name>', 'the name of the App Endpoint', 'market');

  subcommand('setup')
    .description('create or update the App Endpoint on Capella, with the key in CAPELLA_API_KEY')
    .requiredOption('--organization <id>', 'your Capella organization')
    .requiredOption('--project <id>', 'its project')
    .requiredOption('--cluster <id>', 'its cluster')
    .requiredOption('--app-service <id>', 'the App Service linked to that cluster')
    .option('--allow <cidr...>', 'the addresses of the servers and of this computer', [])
    .option('--api-url <url>', 'the Management API', 'https://cloudapi.cloud.couchbase.com')
    .action(setUp);

  subcommand('print')
    .description('print the same as admin API calls for a self-hosted Sync Gateway')
    .action(print);
  endpoint
    .command('restored')
    .description('after restoring the bucket from a backup, end all sessions and have apps resync')
    .action(() => runTask({ name: 'bucketRestored', args: undefined }));
  return endpoint;
}

async function setUp({ bucket, name, allow, ...account }: CapellaOptions): Promise<void> {
  const settings = readSettings(process.env);
  const plan = planFor(settings, bucket);
  const apiKey = needed(process.env, 'CAPELLA_API_KEY');
  const serverPassword = needed(settings, 'APP_SERVICES_PASSWORD');
  const password = needed(settings, 'APP_SERVICES_ADMIN_PASSWORD');
  const admin = { username: settings.APP_SERVICES_ADMIN_USER, password };
  const setup = { name, plan, serverPassword, admin, allow };
  const { url, adminUrl } = await setUpCapella({ ...account, apiKey }, setup, console.log);
  console.log(`Add these settings:\nAPP_SERVICES_URL=${url}\nAPP_SERVICES_ADMIN_URL=${adminUrl}`);
}

function print({ bucket, name }: EndpointOptions): void {
  const settings = readSettings(process.env);
  const bodies = {
    // The market's own sign-in cannot answer the gateway's check before it has this database.
    '/?disable_oidc_validation=true': gatewayDatabase(planFor(settings, bucket)),
    ...principals(needed(settings, 'APP_SERVICES_PASSWORD')),
  };
  const calls = Object.entries(bodies).map(([path, body]) => ({
    method: 'PUT',
    path: `/${name}${path}`,
    body,
  }));
  console.log(JSON.stringify(calls, null, 2));
}

function planFor(settings: Settings, bucket: string): EndpointPlan {
  return {
    bucket,
    origin: needed(settings, 'PUBLIC_URL'),
    syncFunction: SYNC_FUNCTION,
    identityProviders: identityProviders(settings),
  };
}

function needed<Name extends string>(from: { [key in Name]?: string }, name: Name): string {
  const value = from[name];
  if (!value) throw new SetupError(`${name}: is needed to prepare an App Endpoint`);
  return value;
}
