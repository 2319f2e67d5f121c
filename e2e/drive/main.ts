import type { Page } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { ratioLabel } from '@/domain/ratio';
import { main } from '../../scripts/main';
import { openProfile, serveApp } from '../browser';
import { CollectionsPage } from '../pages/collections';
import { downloadZip, runExport, selectFirst, setAdjustment, shootBatch } from '../pages/listing';
import { ProductPage } from '../pages/product';
import { button, chooseFiles, heading } from '../pages/ui';
import { readOptions, type DriveOptions } from './options';

interface Report {
  refused: { file: string; message: string }[];
  taps: number;
  importMs: number;
  exportMs: number;
}

/** Imports a product's files, and says whether any was taken. */
async function importAll(page: Page, files: string[], report: Report): Promise<boolean> {
  if (files.length === 0) return false;
  const slot = new ProductPage(page).slot('Front');
  const refusals = page.getByRole('dialog', { name: /not imported$/ });
  await chooseFiles(button(slot, 'Import'), files);
  const start = performance.now();
  await slot
    .getByText(new RegExp(`^${files.length} photo`))
    .or(refusals)
    .waitFor({ timeout: 600_000 });
  report.importMs += Math.round(performance.now() - start);
  if (!(await refusals.isVisible())) return true;

  const lines = (await refusals.innerText()).split('\n');
  const refused = files.map((path) => basename(path)).filter((file) => lines.includes(file));
  report.refused.push(
    ...refused.map((file) => ({ file, message: lines[lines.indexOf(file) + 1] ?? '' })),
  );
  await button(refusals, 'OK').click();
  return refused.length < files.length;
}

async function drive(
  page: Page,
  options: DriveOptions,
  report: Report,
): Promise<Record<string, Uint8Array>> {
  const { products, views, reference, adjust } = options;
  const names = products.map(({ name }) => name);
  const collections = new CollectionsPage(page);
  const product = new ProductPage(page);
  await page.goto('/');
  await collections.create('Drop');
  await collections.draftRecipe(
    views.map((name) => ({ name, ratio: ratioLabel(options.ratio), reference })),
  );
  await collections.saveRecipe();

  await page.exposeFunction('countTap', () => report.taps++);
  await page.evaluate(`addEventListener('pointerdown', () => countTap(), true);
    addEventListener('keydown', ({ key }) => key.startsWith('Arrow') && countTap(), true);`);
  await collections.createBatch(names);
  for (const [index, { name, files }] of options.shoot ? [] : products.entries()) {
    if (index > 0) await button(page, 'Next product').click();
    await heading(page, name).waitFor();
    if (!(await importAll(page, files, report))) continue;
    await selectFirst(page, product, 'Front');
    if (adjust.length === 0) continue;
    await product.prepareListing();
    for (const [key, value] of adjust) await setAdjustment(page, key, value);
    await button(page, 'Back').click();
  }
  await product.openBoard();
  if (options.shoot) await shootBatch(page, names, views);
  if (await button(page, 'Export').isDisabled()) return {};

  await button(page, 'Export').click();
  await page.getByRole('radio', { name: options.edge }).click();
  const start = performance.now();
  await runExport(page);
  report.exportMs = Math.round(performance.now() - start);
  return downloadZip(page);
}

main(async () => {
  const options = readOptions();
  const report: Report = { refused: [], taps: 0, importMs: 0, exportMs: 0 };
  const app = await serveApp();
  const profile = await openProfile(app.url);
  try {
    const files = await drive(await profile.newPage(), options, report);
    for (const [name, content] of Object.entries({
      ...files,
      'report.json': `${JSON.stringify(report, null, 2)}\n`,
    })) {
      mkdirSync(dirname(join(options.out, name)), { recursive: true });
      writeFileSync(join(options.out, name), content);
    }
  } finally {
    await profile.close();
    await app.close();
  }
});
