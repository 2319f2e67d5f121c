import { createHash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../project';

const SOURCES = [
  '{src,assets,public,scripts/web}/**/*.*',
  '{index.web.ts,app.json,metro.config.js,tsconfig.json,package.json,package-lock.json}',
  '.env*',
];

/** Changes whenever the web build would: with its files, or the settings that Expo inlines. */
export function sourceHash(): string {
  const hash = createHash('sha256');
  const files = globSync(SOURCES, { cwd: ROOT }).filter((file) => !/\.test\.tsx?$/.test(file));
  for (const file of files.sort()) hash.update(file).update(readFileSync(join(ROOT, file)));
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}
