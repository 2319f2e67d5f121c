import assert from 'node:assert/strict';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, runTool } from '../project';
import { oneCheck, type Step } from './step';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

async function inTempFolder(work: (folder: string) => Promise<void>): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'studio-phone-'));
  await work(folder).finally(() => rmSync(folder, { recursive: true, force: true }));
}

async function compileBundles(folder: string): Promise<void> {
  await runTool('expo', ['export', '-p', 'ios', '-p', 'android', '--output-dir', folder], { env });
  assert.equal(globSync('**/*.hbc', { cwd: folder }).length, 2);
}

async function checkPermissions(folder: string): Promise<void> {
  for (const file of ['app.json', 'package.json']) cpSync(join(ROOT, file), join(folder, file));
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  await runTool('expo', ['prebuild', '--no-install'], { env, cwd: folder });
  const read = (pattern: string): string =>
    readFileSync(join(folder, globSync(pattern, { cwd: folder })[0] ?? pattern), 'utf8');

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const granted = [...manifest.matchAll(/<uses-permission[^>]*permission\.(\w+)[^>]*>/g)]
    .filter(([tag]) => !tag.includes('"remove"'))
    .map(([, name]) => name);
  assert.deepEqual(granted.sort(), ['CAMERA', 'INTERNET']);
  assert.match(manifest, /android:allowBackup="false"/);
  // The development client asks for the local network, and removes that from release builds.
  assert.deepEqual(
    read('ios/*/Info.plist')
      .match(/NS\w+UsageDescription/g)
      ?.sort(),
    ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'],
  );
}

export const phoneChecks: Step[] = [
  oneCheck('Hermes bundles', () => inTempFolder(compileBundles)),
  oneCheck('Permissions', () => inTempFolder(checkPermissions)),
];
