import { expect, type Locator, type Page } from '@playwright/test';
import { button, chooseFiles, heading, type Upload } from './ui';

export interface ViewSetup {
  name: string;
  ratio?: string;
  reference?: Upload;
  guide?: 'None' | 'Centre' | 'Thirds' | 'Rectangle';
}

/** Collections, Collection Detail, the Recipe Editor and Batch Create. */
export class CollectionsPage {
  constructor(private readonly page: Page) {}

  tab(name: 'Products' | 'Recipes' | 'References' | 'Exports'): Locator {
    return this.page.getByRole('tab', { name });
  }

  async create(name: string): Promise<void> {
    await button(this.page, 'New collection').click();
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await button(this.page, 'Create').click();
    await expect(heading(this.page, name)).toBeVisible();
  }

  /** Fills in the first recipe of an empty collection, and leaves it unsaved. */
  async draftRecipe(views: ViewSetup[], lightingNotes = ''): Promise<void> {
    const { page } = this;
    await button(page, 'Write my own').click();
    await page.getByRole('textbox', { name: 'Recipe name' }).fill('Earrings');
    await page.getByRole('textbox', { name: 'Lighting notes' }).fill(lightingNotes);
    for (const [index, { name, ratio, reference, guide }] of views.entries()) {
      if (index > 0) await button(page, 'Add view').click();
      const card = page.getByRole('group', { name: `View ${index + 1}`, exact: true });
      await card.getByRole('textbox').fill(name);
      if (ratio) await card.getByRole('radio', { name: ratio }).click();
      if (guide) await card.getByRole('radio', { name: guide }).click();
      if (reference) {
        await button(card, 'Reference').click();
        await chooseFiles(button(page.getByRole('dialog'), 'Import'), [reference]);
        await expect(card.getByRole('img', { name: 'Chosen' })).toBeVisible();
      }
    }
  }

  async saveRecipe(): Promise<void> {
    await button(this.page, 'Save recipe').click();
    await expect(this.tab('Products')).toBeVisible();
  }

  /** Ends on the first product's screen. */
  async createBatch(names: string[]): Promise<void> {
    await button(this.page, 'New batch').click();
    await this.page.getByRole('textbox', { name: 'Product names' }).fill(names.join('\n'));
    await button(this.page, /^Create \d+ product/).click();
    await expect(button(this.page, 'Prepare listing')).toBeVisible();
  }
}
