// npm runs this before it packs the package or installs it from git, and after every plain install.
import { resolve } from 'node:path';
import { ensureBuilt, ensureInstalled, ROOT } from './ready.mjs';

const { env } = process;
const isGlobal = env.npm_config_global === 'true';
const isOwnInstall =
  ['install', 'ci'].includes(env.npm_command) &&
  !isGlobal &&
  resolve(env.npm_config_local_prefix ?? ROOT) === resolve(ROOT);

// npm would report success, and leave a link into a temporary clone that it then deletes.
if (isGlobal && env._PACOTE_NO_PREPARE_ && env.npm_config_install_links !== 'true') {
  console.error('To install globally from git, add --install-links.');
  process.exit(1);
}

// A checkout is built when `npm start` or `npm test` needs it.
if (!isOwnInstall) {
  // These were meant for the outer npm, and would send the build's tools elsewhere.
  for (const name of ['global', 'prefix', 'install_links', 'dry_run']) {
    delete env[`npm_config_${name}`];
  }
  ensureInstalled({ compile: false });
  ensureBuilt();
}
