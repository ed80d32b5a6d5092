import { isCurrency, pointSchema } from '@junk-market/domain';
import { z } from 'zod';
import { providerProblems, providerSettings } from './providers/settings';
import { appServicesProblems, appServicesSettings } from './store/app-services/settings';

const point = z
  .string()
  .transform((text) => {
    const [lat, lng] = text.split(',').map(Number.parseFloat);
    return { lat, lng };
  })
  .refine(
    (parts) => pointSchema.safeParse(parts).success,
    'must be latitude,longitude, such as 13.75,100.5',
  )
  .pipe(pointSchema);

const PORT_RANGE = 'must be a whole number up to 65535';
const port = z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65_535, PORT_RANGE);

export const settingsSchema = z.object({
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be an address such as https://market.example.org',
      abort: true,
    })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional()
    .describe('The address that people open. Without it the server runs in try-out mode.'),
  CURRENCY: z
    .string()
    .toUpperCase()
    .refine(isCurrency, 'must be an ISO 4217 code, such as THB')
    .optional()
    .describe('The one currency of the installation. Try-out mode defaults to USD.'),
  PORT: port.default(3000).describe('Where the server listens.'),
  LISTEN_ADDRESS: z
    .string()
    .default('127.0.0.1')
    .describe('The interface to listen on. Try-out mode listens on loopback whatever this says.'),
  DATA_DIR: z
    .string()
    .optional()
    .describe('The embedded database’s folder: `data/service`, or `data/try-out` in try-out mode.'),
  MAP_CENTRE: point
    .prefault('13.7563,100.5018')
    .describe(
      'Where a map opens, as latitude,longitude, until an operator sets the market’s place.',
    ),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info')
    .describe('How much is logged: `debug`, `info`, `warn`, `error` or `silent`.'),
  METRICS_PORT: port
    .optional()
    .describe('Turns on Prometheus metrics, at `/metrics` on this port of 127.0.0.1.'),
  WELL_KNOWN_DIR: z
    .string()
    .optional()
    .describe(
      'A folder to serve at `/.well-known/`, such as the files that let links open the phone app.',
    ),
  WEB_DIR: z.string().optional().describe('Serves another build of the web app.'),
  ...appServicesSettings.shape,
  ...providerSettings.shape,
});

export type Settings = z.output<typeof settingsSchema> & { DATA_DIR: string; CURRENCY: string };

/** The server cannot start as it is set up. The message says what to change. */
export class SetupError extends Error {}

/** Names every setting that is wrong, at once. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()] as const] : [],
  );
  const issues = settingsSchema.safeParse(Object.fromEntries(given)).error?.issues ?? [];
  const malformed = new Map(issues.map(({ path, message }) => [path[0], message]));
  // The rest must still agree with each other. A malformed one is not also called missing.
  const settings = settingsSchema.parse(
    Object.fromEntries(given.filter(([name]) => !malformed.has(name))),
  );
  const problems = [
    ...[...malformed].map(([name, message]) => `${String(name)}: ${message}`),
    ...[serviceProblems, appServicesProblems, providerProblems]
      .flatMap((problemsOf) => problemsOf(settings))
      .filter((line) => !malformed.has(line.slice(0, line.indexOf(':')))),
  ];
  if (problems.length > 0) throw new SetupError(problems.join('\n'));
  const { PUBLIC_URL, DATA_DIR, CURRENCY = 'USD' } = settings;
  return {
    ...settings,
    CURRENCY,
    DATA_DIR: DATA_DIR ?? (PUBLIC_URL ? 'data/service' : 'data/try-out'),
  };
}

function serviceProblems(settings: z.output<typeof settingsSchema>): string[] {
  if (!settings.PUBLIC_URL || settings.CURRENCY) return [];
  return ['CURRENCY: is needed for real service, since PUBLIC_URL is set'];
}
