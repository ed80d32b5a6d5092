import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** Those with the longest files come first, so that no core waits for one at the end. */
const SUITES = [
  'phone-build',
  'a11y',
  'acceptance',
  'faults',
  'install',
  'simulation',
  'contract',
  'server',
  'providers',
];

/** These change no global, so a worker loads the server's code once for all their files. */
const SHARING_MODULES = ['a11y', 'acceptance', 'faults', 'install', 'server'];

class InOrderOfSuites extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const place = ({ project }: TestSpecification) => [...SUITES, 'unit'].indexOf(project.name);
    return (await super.sort(files)).sort((a, b) => place(a) - place(b));
  }
}

export default defineConfig({
  test: {
    // Browser tests spend much of their time waiting, so one worker a core leaves the cores idle.
    maxWorkers: availableParallelism() + 1,
    sequence: { sequencer: InOrderOfSuites },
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
        test: {
          name,
          include: [`tests/${name}/**/*.test.ts`],
          isolate: !SHARING_MODULES.includes(name),
        },
      })),
    ],
  },
});
