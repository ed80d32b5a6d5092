import type { ServerConfig } from '@junk-market/domain';
import { z } from 'zod';
import { baseUrl, type PolicySources } from '../service';

const webhookSecret = z.string().regex(/^whsec_\S+$/, 'must start with whsec_');

export const stripeSettings = z.object({
  STRIPE_SECRET_KEY: z
    .string()
    .regex(/^[sr]k_(test|live)_\w+$/, 'must start with sk_live_ or sk_test_ (rk_ if restricted)')
    .optional()
    .describe('Turns on card payments.'),
  STRIPE_PUBLISHABLE_KEY: z
    .string()
    .regex(/^pk_(test|live)_\w+$/, 'must start with pk_live_ or pk_test_')
    .optional()
    .describe('Sent to the app, which shows the card form with it.'),
  STRIPE_WEBHOOK_SECRET: webhookSecret
    .optional()
    .describe('The signing secret of the webhook for payment events.'),
  STRIPE_ACCOUNT_WEBHOOK_SECRET: webhookSecret
    .optional()
    .describe('The signing secret of the webhook for thin account events, if there is one.'),
  STRIPE_URL: baseUrl.optional().describe('Replaces Stripe’s addresses, for testing.'),
});

export type StripeSettings = z.output<typeof stripeSettings>;

const REQUIRED = ['STRIPE_SECRET_KEY', 'STRIPE_PUBLISHABLE_KEY', 'STRIPE_WEBHOOK_SECRET'] as const;

export function stripeProblems(settings: StripeSettings): string[] {
  const given = REQUIRED.find((name) => settings[name]);
  if (!given) return [];
  const missing = REQUIRED.filter((name) => !settings[name]);
  if (missing.length > 0) {
    return missing.map((name) => `${name}: is needed for card payments, since ${given} is set`);
  }
  const [secretMode, publishableMode] = REQUIRED.map((name) => settings[name]?.split('_')[1]);
  return secretMode === publishableMode
    ? []
    : [
        `STRIPE_PUBLISHABLE_KEY: is a ${publishableMode} key, but STRIPE_SECRET_KEY is ${secretMode}`,
      ];
}

const STRIPE_JS = 'https://js.stripe.com';

export function stripeConfig(settings: StripeSettings): ServerConfig['stripe'] {
  const { STRIPE_PUBLISHABLE_KEY: publishableKey, STRIPE_URL = STRIPE_JS } = settings;
  return publishableKey
    ? { publishableKey, scriptUrl: `${STRIPE_URL}/endive/stripe.js` }
    : undefined;
}

export function stripeSources({ STRIPE_SECRET_KEY, STRIPE_URL }: StripeSettings): PolicySources {
  if (!STRIPE_SECRET_KEY) return {};
  if (STRIPE_URL) return { scriptSrc: [STRIPE_URL], connectSrc: [STRIPE_URL] };
  const scripts = [STRIPE_JS, 'https://*.js.stripe.com'];
  return {
    scriptSrc: scripts,
    frameSrc: [...scripts, 'https://hooks.stripe.com'],
    connectSrc: ['https://api.stripe.com'],
  };
}
