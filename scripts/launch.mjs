// Runs a TypeScript file on a fresh clone: node scripts/launch.mjs FILE [ARGUMENT…]
// It and scripts/launcher are plain JavaScript without dependencies, because they run before
// anything is installed, on whichever Node the system has.
import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { ensureNode } from './launcher/node.mjs';
import { ensurePackages } from './launcher/packages.mjs';

const root = fileURLToPath(new URL('..', import.meta.url));

/** @param {string[]} args */
function launch(args) {
  const node = ensureNode();
  process.env.PATH = [dirname(node), process.env.PATH].join(delimiter);
  ensurePackages(root, node);

  const tsx = pathToFileURL(join(root, 'node_modules/tsx/dist/loader.mjs')).href;
  const flags = ['--disable-warning=ExperimentalWarning', '--import', tsx];
  const child = spawn(node, [...flags, ...args], { cwd: root, stdio: 'inherit' });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('exit', (code, signal) => process.exit(signal ? 128 + constants.signals[signal] : code));
}

try {
  launch(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
