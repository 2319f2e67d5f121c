import type { Page } from '@playwright/test';
import { expectAccessible } from './axe';
import { PHONE, WIDE } from './browser';

/** Checks the screen with axe. With `SCREENSHOTS` set to a folder, also saves pictures of it there. */
export async function inspect(page: Page, name: string): Promise<void> {
  await expectAccessible(page);
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  for (const [viewport, colorScheme] of [
    [WIDE, 'dark'],
    [PHONE, 'light'],
  ] as const) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(400);
    await page.screenshot({ path: `${folder}/${colorScheme}-${name}.png` });
  }
}
