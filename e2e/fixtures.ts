import type { Page } from '@playwright/test';
import { makePhoto, type PhotoOptions } from '../test/photos';
import { CollectionsPage, type ViewSetup } from './pages/collections';
import { ProductPage } from './pages/product';
import type { Upload } from './pages/ui';

export async function photo(name: string, options: PhotoOptions = {}): Promise<Upload> {
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(await makePhoto(options)) };
}

interface Setup {
  views?: ViewSetup[];
  products?: string[];
  lightingNotes?: string;
}

/** Opens a fresh app, sets up the collection "Spring", and ends on its first product's screen. */
export async function startBatch(page: Page, setup: Setup = {}): Promise<ProductPage> {
  const { views = [{ name: 'Front' }], products = ['Moon hoops'], lightingNotes } = setup;
  const collections = new CollectionsPage(page);
  await page.goto('/');
  await collections.create('Spring');
  await collections.draftRecipe(views, lightingNotes);
  await collections.saveRecipe();
  await collections.createBatch(products);
  return new ProductPage(page);
}
