import { expect, type JSHandle, type Page } from '@playwright/test';
import { build } from 'esbuild';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../scripts/project';
import { serve } from '../scripts/web/server';
import type { Contract } from '../test/contracts/contract';

/** Metro's choices for the web, so that a harness gets the same files as the app. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'];

/**
 * Loads browser adapters into an empty page, outside the app, and returns the exports of `source`:
 * a module whose imports start from the project's root.
 */
export async function openHarness<Exports>(page: Page, source: string): Promise<JSHandle<Exports>> {
  const folder = mkdtempSync(join(tmpdir(), 'studio-harness-'));
  const bundle = (contents: string, name: string): Promise<unknown> =>
    build({
      stdin: { contents, resolveDir: ROOT },
      outfile: join(folder, `${name}.js`),
      bundle: true,
      globalName: 'harness',
      resolveExtensions: EXTENSIONS,
      alias: { 'react-native': 'react-native-web' },
      external: ['node:*', 'fs', 'path', 'crypto'],
      loader: { '.js': 'jsx', '.wasm': 'file', '.ttf': 'file', '.png': 'file' },
      publicPath: '/',
      define: { __DEV__: 'false', global: 'globalThis' },
      banner: { js: 'var process = { env: { EXPO_OS: "web" } };' },
      logLevel: 'error',
    });
  await bundle(source, 'harness');
  writeFileSync(join(folder, 'index.html'), '<!doctype html><script src="/harness.js"></script>');

  const site = await serve(folder);
  page.once('close', () => void site.close().then(() => rmSync(folder, { recursive: true })));
  await page.goto(site.url);
  return page.evaluateHandle<Exports>('harness');
}

/** Holds a harness's `subject` to each clause of its `contract`. */
export async function expectContract<Subject>(
  harness: JSHandle<{ contract: Contract<Subject>; subject: Subject }>,
  clauses: Contract<Subject>,
): Promise<void> {
  for (const [name, { expected }] of Object.entries(clauses)) {
    const seen = await harness.evaluate(
      ({ contract, subject }, clause) => contract[clause]?.observe(subject),
      name,
    );
    expect.soft(seen, name).toEqual(expected);
  }
}
