import { z } from 'zod';
import { baseUrl } from '../service';

const googleClientId = z
  .string()
  .regex(/^[\w-]+\.apps\.googleusercontent\.com$/, 'must end in .apps.googleusercontent.com');

export const identitySettings = z.object({
  GOOGLE_CLIENT_ID: googleClientId
    .optional()
    .describe('The OAuth client of type "Web application". Turns on Google sign-in everywhere.'),
  GOOGLE_URL: baseUrl.optional().describe('Replaces Google’s addresses, for testing.'),
  APPLE_CLIENT_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'must be a bundle identifier, such as org.example.market')
    .optional()
    .describe('The iOS app’s bundle identifier. Turns on Sign in with Apple.'),
  APPLE_URL: baseUrl.optional().describe('Replaces Apple’s address, for testing.'),
});

export type IdentitySettings = z.output<typeof identitySettings>;
