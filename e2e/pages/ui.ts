import type { Locator, Page } from '@playwright/test';

/** A photo to hand to the file chooser: a path, or bytes with a name. */
export type Upload = string | { name: string; mimeType: string; buffer: Buffer };

export function button(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function heading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true, level: 1 });
}

/** Taps a button that opens the file chooser, and picks the files. */
export async function chooseFiles(opener: Locator, files: Upload[]): Promise<void> {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files as string[]);
}
