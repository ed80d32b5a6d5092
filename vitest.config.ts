import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const SUITES = [
  'server',
  'contract',
  'providers',
  'simulation',
  'faults',
  'acceptance',
  'a11y',
  'install',
  'phone-build',
];

export default defineConfig({
  test: {
    // Browser tests spend much of their time waiting, so one worker a core leaves the cores idle.
    maxWorkers: availableParallelism() + 1,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages,apps}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'apps/mobile/tests/**'],
        },
      },
      ...SUITES.map((name) => ({
        extends: true as const,
        test: { name, include: [`tests/${name}/**/*.test.ts`] },
      })),
    ],
  },
});
