import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

const OWN_NODE = join(homedir(), '.cache', 'product-photo-studio', 'node');

/**
 * Expo and `node:sqlite` need Node 22.16, or 24.3 in the next line that lasts.
 * @param {string} version such as `v22.16.0`
 */
function isNewEnough(version) {
  const [major = 0, minor = 0] = version.slice(1).split('.').map(Number);
  return major > 24 || (major === 24 && minor >= 3) || (major === 22 && minor >= 16);
}

/** @param {string} program */
function versionOf(program) {
  const { status, stdout } = spawnSync(program, ['--version'], { encoding: 'utf8' });
  return status === 0 ? stdout : '';
}

/** The path of a Node that is new enough: this one, else conda-forge's, installed on first use. */
export function ensureNode() {
  if (isNewEnough(process.version)) return process.execPath;

  const node = join(OWN_NODE, process.platform === 'win32' ? 'node.exe' : 'bin/node');
  if (isNewEnough(versionOf(node))) return node;

  const need = `This project needs Node 24 (or 22.16), and this is ${process.version}.`;
  if (!versionOf('micromamba')) {
    throw new Error(`${need} Install a newer Node, or micromamba, which will then fetch one.`);
  }
  console.error(`${need} Installing Node 24 in ${OWN_NODE}…`);
  rmSync(OWN_NODE, { recursive: true, force: true });
  const from = ['--override-channels', '-c', 'conda-forge', 'nodejs=24'];
  spawnSync('micromamba', ['create', '-qy', '-p', OWN_NODE, ...from], { stdio: ['ignore', 2, 2] });
  if (!isNewEnough(versionOf(node))) throw new Error(`${need} micromamba could not install one.`);
  return node;
}
