import { expect, test } from '@playwright/test';
import { photo, startBatch } from './fixtures';
import { inspect } from './look';
import { CollectionsPage } from './pages/collections';
import { selectFirst } from './pages/listing';
import { button, chooseFiles } from './pages/ui';

test('acceptance check 1: a fresh install is empty and asks for no sign-in', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(page.getByText('Create your first collection')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await inspect(page, 'empty');

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
});

test('acceptance check 2: two names make two products at 0/3', async ({ page }) => {
  const collections = new CollectionsPage(page);
  await page.goto('/');
  await collections.create('Spring');
  await inspect(page, 'no-recipe');
  await collections.draftRecipe([
    { name: 'Front', reference: await photo('ref.jpg'), guide: 'Rectangle' },
    { name: 'Side' },
    { name: 'Worn' },
  ]);
  await inspect(page, 'recipe');
  await collections.saveRecipe();
  await collections.createBatch(['Moon hoops', '', ' Clay arches ']);
  await button(page, 'Back').click();
  await expect(button(page, /^Moon hoops Draft 0\/3/)).toBeVisible();
  await expect(button(page, /^Clay arches Draft 0\/3/)).toBeVisible();
  await inspect(page, 'products');

  await collections.tab('Recipes').click();
  await expect(button(page, /Front · Side · Worn/)).toBeVisible();
  await inspect(page, 'recipes');
  await collections.tab('References').click();
  await expect(button(page, 'ref.jpg')).toBeVisible();
  await inspect(page, 'references');
});

test('acceptance check 6: a skip needs a reason, and counts towards ready', async ({ page }) => {
  const product = await startBatch(page, { views: [{ name: 'Front' }, { name: 'Side' }] });
  await product.tap('Side', 'Skip');
  await expect(button(page, 'Save')).toBeDisabled();
  await inspect(page, 'skip');
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await button(page, 'Save').click();
  await expect(product.slot('Side')).toContainText('Skipped: Damaged');

  const broken = {
    name: 'page.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('<!doctype html><html></html>'),
  };
  await chooseFiles(button(product.slot('Front'), 'Import'), [broken, await photo('good.jpg')]);
  await expect(page.getByRole('dialog', { name: '1 file not imported' })).toContainText('page.jpg');
  await button(page, 'OK').click();
  await selectFirst(page, product, 'Front');
  await expect(page.getByRole('main')).toContainText('Ready');

  await page.reload();
  await expect(product.slot('Front').getByRole('img', { name: 'good.jpg' })).toBeVisible();
  await expect(product.slot('Side')).toContainText('Skipped: Damaged');
  await inspect(page, 'product');
});

test('acceptance check 12: typing DELETE empties the app and its storage', async ({ page }) => {
  const product = await startBatch(page);
  await product.importPhotos('Front', [await photo('one.jpg')]);
  await selectFirst(page, product, 'Front');
  await page.goto('/');
  await expect(button(page, /^Spring 1 product/)).toBeVisible();
  await inspect(page, 'collections');
  await button(page, 'Settings').click();
  await inspect(page, 'settings');
  await button(page, 'Delete all local data').click();
  await page.getByRole('textbox').fill('DELETE');
  await button(page, 'Delete everything').click();
  await expect(page.getByText('Create your first collection')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(page.getByRole('main')).toContainText('All collections0 MB');
});
