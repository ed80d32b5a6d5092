import { Command } from 'commander';
import { version } from '../../../../package.json';
import { describeApi } from '../http/openapi';
import { backupCommand, restoreCommand } from './backup';
import { doctorCommand } from './doctor';
import { EXIT } from './failure';
import { initCommand } from './init';
import { settingsCommand } from './list-settings';
import { moveCommand } from './move';
import { operatorsCommand, pricesCommand } from './operator-commands';
import { endpointCommand } from './setup-endpoint';
import { setupPushCommand } from './setup-push';

const AFTERWORD = `
Settings come from the environment, then from a .env file in the current folder.
Without PUBLIC_URL the server runs in try-out mode, for this computer only.

Exit codes: 0 done, ${EXIT.failed} failed, ${EXIT.usage} wrong usage, ${EXIT.settings} a setting must change.`;

export function createProgram(start: () => Promise<void>): Command {
  const program = new Command('junk-market')
    .description('A marketplace for recyclable junk. With no command, it starts the server.')
    .version(version)
    .addHelpText('after', AFTERWORD);
  const commands = [
    new Command('start').description('serve the app and its API').action(start),
    initCommand(),
    settingsCommand(),
    doctorCommand(),
    operatorsCommand(),
    pricesCommand(),
    backupCommand(),
    restoreCommand(),
    setupPushCommand(),
    endpointCommand(),
    moveCommand(),
    new Command('openapi')
      .description('print the OpenAPI description of the commands and queries')
      .action(() => console.log(JSON.stringify(describeApi(), null, 2))),
  ];
  for (const command of commands) program.addCommand(command);
  reportUsageErrors(program);
  return program;
}

function reportUsageErrors(command: Command): void {
  command
    .showHelpAfterError('Add --help for the usage.')
    .exitOverride(({ exitCode }) => process.exit(exitCode && EXIT.usage));
  command.commands.forEach(reportUsageErrors);
}
