import { expect, test } from '@playwright/test';
import { photo, startBatch } from './fixtures';
import { inspect } from './look';
import { downloadZip, runExport, shootBatch } from './pages/listing';
import { button, chooseFiles } from './pages/ui';

test('acceptance check 3: the overlay shows and hides, and a tap shows the focus marker', async ({
  page,
}) => {
  const product = await startBatch(page, {
    views: [{ name: 'Front', ratio: '4:5', guide: 'Thirds', reference: await photo('ref.jpg') }],
  });
  await product.tap('Front', 'Shoot');
  await button(page, 'Shutter').click();
  await expect(button(page, 'Photo 1')).toBeVisible();
  const overlay = page.getByTestId('overlay');
  await expect(overlay).toHaveCSS('opacity', '0.4');
  await page.getByRole('radio', { name: 'Edges' }).click();
  await expect(overlay.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await inspect(page, 'capture');
  await page.getByRole('slider', { name: 'Overlay opacity' }).press('Home');
  await expect(overlay).toHaveCSS('opacity', '0');

  const view = (await page.getByRole('img', { name: 'Viewfinder' }).boundingBox())!;
  await page.mouse.click(view.x + 100, view.y + 120);
  const marker = (await page.getByTestId('focus-marker').boundingBox())!;
  expect(marker.x + marker.width / 2 - view.x).toBeCloseTo(100, -1);
  expect(marker.y + marker.height / 2 - view.y).toBeCloseTo(120, -1);
});

test('a batch is shot with one tap a view, and exported as one ZIP', async ({ page }) => {
  const products = ['A/B', 'A:B'];
  const product = await startBatch(page, {
    products,
    views: [{ name: 'Front' }, { name: 'Side' }],
  });
  await product.openBoard();
  await shootBatch(page, products, ['Front', 'Side']);
  await inspect(page, 'board');
  await button(page, 'Export').click();
  await runExport(page);
  expect(Object.keys(await downloadZip(page))).toEqual([
    'A_B/A_B-01-Front.jpg',
    'A_B/A_B-02-Side.jpg',
    'A_B (2)/A_B (2)-01-Front.jpg',
    'A_B (2)/A_B (2)-02-Side.jpg',
  ]);
});

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('acceptance check 4: Capture explains, and Import still works', async ({ page }) => {
    const product = await startBatch(page);
    await product.tap('Front', 'Shoot');
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await expect(button(page, 'Open settings')).toBeVisible();
    await inspect(page, 'denied');
    await chooseFiles(button(page, 'Import'), [await photo('one.jpg')]);
    await expect(product.slot('Front')).toContainText('1 photo');
  });
});
