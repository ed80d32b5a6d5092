import { Command } from 'commander';
import { readSettings, SetupError } from '../settings';
import { connectAsServer } from '../store/app-services';
import { appServicesConnection } from '../store/app-services/settings';
import { moveInstallation } from '../store/move';
import { openEngine } from '../store/sqlite/engine';
import { existingDatabase } from './data-folder';

export function moveCommand(): Command {
  return new Command('move')
    .description('copy a stopped embedded installation to App Services; run it again to resume')
    .action(move);
}

async function move(): Promise<void> {
  const settings = readSettings(process.env);
  const connection = appServicesConnection(settings);
  if (!connection) throw new SetupError('APP_SERVICES_URL: is needed, as the place to move to');
  existingDatabase(settings);
  const source = openEngine(settings.DATA_DIR, Date.now);
  try {
    let shown = '';
    const counts = await moveInstallation(source, connectAsServer(connection), (progress) => {
      const line = `${progress.stage}: ${Math.floor((100 * progress.done) / progress.total)}%`;
      if (line !== shown) console.log(`${line} of ${progress.total} documents`);
      shown = line;
    });
    console.log(
      `Moved and verified ${counts.documents} documents and ${counts.attachments} attachments. ` +
        'Start the servers with these same settings.',
    );
  } finally {
    await source.close();
  }
}
