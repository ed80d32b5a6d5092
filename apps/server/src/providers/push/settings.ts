import { z } from 'zod';
import { baseUrl } from '../service';

export const pushSettings = z.object({
  NOVU_SECRET_KEY: z
    .string()
    .regex(/^[\w-]+$/, 'must be the bare secret key, with no "ApiKey" before it')
    .optional()
    .describe('Turns on pushes to the phone apps. Browsers get them without it.'),
  NOVU_URL: baseUrl
    .default('https://api.novu.co')
    .describe('Novu’s API: `https://eu.api.novu.co` for the EU region, or your own server.'),
  WEB_PUSH_URL: baseUrl
    .optional()
    .describe(
      'A stand-in for the browsers’ push services, for tests. Browsers may then subscribe only there.',
    ),
});
