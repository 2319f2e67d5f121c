import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** @typedef {{ version?: string, optional?: boolean }} Package */

/** @param {string} path */
function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/**
 * Whether node_modules holds what the lockfile lists, whoever installed it.
 * @param {string} root
 */
function isInstalled(root) {
  // npm writes this file last, so it is missing after an install that was cut short.
  if (!existsSync(join(root, 'node_modules/.package-lock.json'))) return false;
  /** @type {Record<string, Package>} */
  const locked = readJson(join(root, 'package-lock.json')).packages;
  return Object.entries(locked).every(([folder, { version, optional }]) => {
    const manifest = join(root, folder, 'package.json');
    return existsSync(manifest) ? !folder || readJson(manifest).version === version : optional;
  });
}

/**
 * @param {string} root
 * @param {string} node
 */
export function ensurePackages(root, node) {
  if (isInstalled(root)) return;
  console.error('Installing dependencies…');
  // `npm pack --dry-run` and `npm install -g` hand their flags on to scripts, so these are undone.
  const here = ['--include=dev', '--no-dry-run', '--no-global'];
  const args = ['ci', '--ignore-scripts', '--no-audit', '--no-fund', '--prefer-offline', ...here];
  const npm = process.env.npm_execpath;
  /** @type {import('node:child_process').SpawnSyncOptions} */
  const options = { cwd: root, stdio: ['ignore', 2, 2] };
  const { status } = npm?.endsWith('npm-cli.js')
    ? spawnSync(node, [npm, ...args], options)
    : spawnSync('npm', args, options);
  if (status !== 0) throw new Error('The dependencies could not be installed.');
}
