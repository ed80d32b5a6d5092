import { Command } from 'commander';
import { z } from 'zod';
import { settingsSchema } from '../settings';

export interface SettingEntry {
  name: string;
  /** Empty if it has none, or if it depends on other settings. */
  fallback: string;
  description: string;
}

export function listSettings(): SettingEntry[] {
  return Object.entries(settingsSchema.shape).map(([name, schema]) => ({
    name,
    fallback:
      schema instanceof z.ZodDefault || schema instanceof z.ZodPrefault
        ? String(schema.def.defaultValue)
        : '',
    description: schema.description ?? '',
  }));
}

export function settingsCommand(): Command {
  return new Command('settings')
    .description('list every setting with its default, as a .env file to fill in')
    .action(() => {
      const entries = listSettings().map(
        ({ name, fallback, description }) => `# ${description}\n#${name}=${fallback}`,
      );
      console.log(entries.join('\n\n'));
    });
}
