import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DIST, runTool } from '../project';
import { sourceHash } from './sources';

const STAMP = join(DIST, '.built-from');

/** Builds the browser app into `dist/`, unless it is there and up to date. */
export async function buildWeb({ minify = true } = {}): Promise<void> {
  const stamp = `${sourceHash()} ${minify ? 'minified' : 'readable'}`;
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === stamp) return;

  console.error('Building the browser app…');
  await runTool('expo', ['export', '--platform', 'web', ...(minify ? [] : ['--no-minify'])]);
  writeFileSync(STAMP, stamp);
}
