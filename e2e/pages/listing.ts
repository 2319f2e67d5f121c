import { expect, type Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { ADJUSTMENTS, type AdjustKey } from '@/domain/adjust';
import type { ProductPage } from './product';
import { button } from './ui';

/** From the Product screen and back to it: selects the view's first photo. */
export async function selectFirst(page: Page, product: ProductPage, view: string): Promise<void> {
  await product.tap(view, 'Compare');
  await button(page, 'Select for view').click();
  await expect(product.slot(view)).toContainText('Selected');
}

/** Sets an untouched adjustment in Listing Prep by keys: arrows move it by 5, and with Shift by 1. */
export async function setAdjustment(page: Page, key: AdjustKey, value: number): Promise<void> {
  const name = ADJUSTMENTS[key].label;
  await page.getByRole('radio', { name }).click();
  const slider = page.getByRole('slider', { name });
  const arrow = value < 0 ? 'ArrowLeft' : 'ArrowRight';
  for (let at = 0; at !== value;) {
    const step = Math.abs(value - at) >= 5 ? 5 : 1;
    await slider.press(step === 5 ? arrow : `Shift+${arrow}`);
    at += step * Math.sign(value);
    await expect(slider).toHaveAttribute('aria-valuenow', String(at));
  }
}

/** From Export Options to Delivery Detail. */
export async function runExport(page: Page): Promise<void> {
  await button(page, /^Export \d+ photo/).click();
  await button(page, 'Share as ZIP').waitFor({ timeout: 600_000 });
}

export async function downloadZip(page: Page): Promise<Record<string, Uint8Array>> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share as ZIP').click(),
  ]);
  return unzipSync(await readFile(await download.path()));
}

/** From the board and back to it: one shutter tap for each slot. */
export async function shootBatch(page: Page, products: string[], views: string[]): Promise<void> {
  await button(page, 'Shoot').click();
  for (let view = 0; view < views.length; view++) {
    for (const name of products) {
      await page.getByText(`${name}: `).waitFor();
      await button(page, 'Shutter').click();
    }
  }
  await button(page, 'See the board').click();
  await page
    .getByText(`${products.length} of ${products.length} product`)
    .waitFor({ timeout: 600_000 });
}
