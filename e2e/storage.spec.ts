import { expect, test, type Page } from '@playwright/test';
import { filesContract } from '../test/contracts/files';
import { expectContract, openHarness } from './harness';

async function setQuota(page: Page, quotaSize?: number) {
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
}

test('files in a browser meet the contract, and report a spent quota', async ({ page }) => {
  const harness = await openHarness(
    page,
    `export { files as subject } from './src/platform/files';
     export { filesContract as contract } from './test/contracts/files';`,
  );
  await setQuota(page, 1_000_000);
  await expectContract(harness, filesContract);

  const outcome = await harness.evaluate(async ({ subject: files }) => [
    await files.write('full/a', new Uint8Array(20_000_000)).catch((error) => error.message),
    await files.list('full'),
  ]);
  expect(outcome).toEqual(['Not enough storage', []]);
});
