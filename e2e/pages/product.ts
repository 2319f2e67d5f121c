import { expect, type Locator, type Page } from '@playwright/test';
import { button, chooseFiles, type Upload } from './ui';

type SlotAction = 'Shoot' | 'Import' | 'Compare' | 'Skip' | 'Undo skip';

export class ProductPage {
  constructor(private readonly page: Page) {}

  slot(view: string): Locator {
    return this.page.getByRole('group', { name: view, exact: true });
  }

  tap(view: string, action: SlotAction): Promise<void> {
    return button(this.slot(view), action).click();
  }

  /** Imports readable photos into an empty view. */
  async importPhotos(view: string, files: Upload[]): Promise<void> {
    await chooseFiles(button(this.slot(view), 'Import'), files);
    await expect(this.slot(view)).toContainText(`${files.length} photo`);
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async skip(view: string, reason: string): Promise<void> {
    await this.tap(view, 'Skip');
    await this.page.getByRole('textbox', { name: 'Reason' }).fill(reason);
    await button(this.page, 'Save').click();
    await expect(this.slot(view)).toContainText('Skipped');
  }

  prepareListing(): Promise<void> {
    return button(this.page, 'Prepare listing').click();
  }

  async openBoard(): Promise<void> {
    await button(this.page, /^Whole batch/).click();
    await expect(this.page.getByRole('textbox', { name: 'Search' })).toBeVisible();
  }
}
