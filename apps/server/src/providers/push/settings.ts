import { z } from 'zod';
import { baseUrl } from '../service';

export const novuSettings = z.object({
  NOVU_SECRET_KEY: z
    .string()
    .regex(/^[\w-]+$/, 'must be the bare secret key, with no "ApiKey" before it')
    .optional()
    .describe('Turns on push notifications.'),
  NOVU_URL: baseUrl
    .default('https://api.novu.co')
    .describe('Novu’s API: `https://eu.api.novu.co` for the EU region, or your own server.'),
});
