import { expect, test, type Locator } from '@playwright/test';
import sharp from 'sharp';
import { meanDeltaE } from '../test/colour';
import { photo, startBatch } from './fixtures';
import { inspect } from './look';
import { downloadZip, runExport, selectFirst, setAdjustment } from './pages/listing';
import { button } from './pages/ui';

async function drag(target: Locator, x: number, y: number, from = 0.5) {
  const box = (await target.boundingBox())!;
  const { mouse } = target.page();
  const start = { x: box.x + box.width * from, y: box.y + box.height * from };
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x + x, start.y + y, { steps: 6 });
  await mouse.up();
}

test('acceptance check 5: drag the divider and select the second candidate', async ({ page }) => {
  const product = await startBatch(page, {
    views: [{ name: 'Front', reference: await photo('ref.jpg', { colour: 'teal' }) }],
  });
  const square = { width: 1000, height: 1000 };
  await product.importPhotos('Front', [
    await photo('first.jpg', square),
    await photo('second.jpg', square),
  ]);
  await product.tap('Front', 'Compare');
  await page.getByRole('switch', { name: 'Slider' }).click();
  const divider = page.getByRole('slider', { name: 'Divider' });
  await drag(divider, -100, 0);
  await expect(divider).toHaveAttribute('aria-valuenow', /^[23]\d$/);
  await drag(page.getByRole('img', { name: 'Candidate' }), -120, 0, 0.9);
  await expect(page.getByText('photo 2 of 2')).toBeVisible();
  await inspect(page, 'compare');
  await page.getByRole('switch', { name: 'Inspect' }).click();
  await expect(page.getByRole('img', { name: 'Close-up' })).toHaveCSS('width', '1000px');

  await button(page, 'Crop').click();
  await drag(page.getByRole('img', { name: 'Crop area' }), 80, 80, 0.02);
  await expect(page.getByText(/1:1 · ([78]\d\d) × \1/)).toBeVisible();
  await inspect(page, 'crop');
  await button(page, 'Done').click();
  await button(page, 'Select for view').click();
  await expect(product.slot('Front')).toContainText('Selected');
  await expect(product.slot('Front').getByRole('img', { name: 'second.jpg' })).toBeVisible();
});

test('acceptance check 7: Uniform 4:5 shapes every preview, and the export matches', async ({
  page,
}) => {
  const product = await startBatch(page, {
    views: [{ name: 'Front' }, { name: 'Side', ratio: '16:9' }],
  });
  for (const view of ['Front', 'Side']) {
    await product.importPhotos(view, [await photo('one.jpg')]);
    await selectFirst(page, product, view);
  }
  await product.prepareListing();
  await button(page, 'Format').click();
  await button(page, 'Uniform 4:5').click();
  const aspects = () =>
    page
      .getByTestId('listing-preview')
      .evaluateAll((all) =>
        all.map((each) =>
          (each.getBoundingClientRect().width / each.getBoundingClientRect().height).toFixed(2),
        ),
      );
  await expect.poll(aspects).toEqual(['0.80', '0.80']);
  await setAdjustment(page, 'exposure', -21);
  await setAdjustment(page, 'vignette', 20);
  await page.getByRole('radio', { name: 'Warmth' }).click();
  const warmth = page.getByRole('slider', { name: 'Warmth' });
  await drag(warmth, 50, 0);
  await expect(warmth).toHaveAttribute('aria-valuenow', /^[3-7]\d$/);
  const canvas = page.getByRole('img', { name: 'Preview' }).locator('canvas');
  await canvas.waitFor();
  await inspect(page, 'listing');
  await page.addStyleTag({ content: '[aria-label=Preview] img { visibility: hidden }' });

  await button(page, 'Export').click();
  await runExport(page);
  const exported = (await downloadZip(page))['Moon hoops/Moon hoops-01-Front.jpg'];
  await button(page, 'Back').click();
  const small = async (bytes: Uint8Array) => ({
    width: 160,
    height: 200,
    data: await sharp(bytes)
      .resize(164, 204, { fit: 'fill' })
      .extract({ left: 2, top: 2, width: 160, height: 200 })
      .ensureAlpha()
      .raw()
      .toBuffer(),
  });
  await expect
    .poll(async () => meanDeltaE(await small(await canvas.screenshot()), await small(exported)))
    .toBeLessThan(1);
});

test('acceptance checks 8, 9 without audio, and 10: size, extras, sharing and history', async ({
  page,
}) => {
  const product = await startBatch(page, {
    views: [{ name: 'Front', ratio: 'Free' }, { name: 'Worn' }],
    lightingNotes: 'Window on the left',
  });
  await product.importPhotos('Front', [
    await photo('one.jpg', { width: 1500, height: 1000, orientation: 6, located: true }),
  ]);
  await selectFirst(page, product, 'Front');
  await product.skip('Worn', 'Damaged');
  await product.prepareListing();
  await button(page, 'Export').click();
  await page.getByRole('switch', { name: 'Contact sheet' }).click();
  await page.getByRole('switch', { name: 'Setup notes' }).click();
  await inspect(page, 'export');
  await runExport(page);
  await expect(button(page, /01-Front.jpg 1500 × 1000 .* limited by source/)).toBeVisible();
  await inspect(page, 'delivery');
  const files = Object.values(await downloadZip(page));
  expect(files).toHaveLength(3);
  const { width, exif, icc } = await sharp(files[0]).metadata();
  expect({ width, exif, tagged: Boolean(icc) }).toEqual({
    width: 1500,
    exif: undefined,
    tagged: true,
  });

  await button(page, 'Back').click();
  await button(page, 'Export').click();
  await runExport(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('main')).toContainText('Exported');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Exports' }).click();
  await expect(button(page, /3 files/)).toHaveCount(2);
  await inspect(page, 'history');
  await button(page, /3 files/)
    .last()
    .click();
  await button(page, /notes.txt/).click();
  await expect(page.getByRole('dialog')).toContainText(/Window on the left[^]*Worn: Damaged/);
  await button(page, 'Close').click();
  await button(page, /contact-sheet.jpg/).click();
  await expect(page.getByRole('dialog').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await inspect(page, 'sheet');
});
