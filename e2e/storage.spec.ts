import { expect, test, type Page } from '@playwright/test';
import { databaseContract } from '../test/contracts/database';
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

test('the database in a browser meets the contract, and survives a spent quota', async ({
  page,
}) => {
  const harness = await openHarness(
    page,
    `export { database as subject } from './src/platform/database';
     export { databaseContract as contract } from './test/contracts/database';`,
    { worker: './node_modules/expo-sqlite/web/worker' },
  );
  await setQuota(page, 10_000_000);
  await expectContract(harness, databaseContract);

  const outcome = await harness.evaluate(async ({ subject: database }) => {
    const db = await database.open();
    await db.exec("CREATE TABLE t (v); INSERT INTO t VALUES ('before'); BEGIN IMMEDIATE");
    const message = await db
      .query('INSERT INTO t VALUES (zeroblob(30000000))')
      .then(() => db.query('COMMIT'))
      .catch((error) => error.message);
    await db.exec('ROLLBACK').catch(() => undefined);
    await db.query("INSERT INTO t VALUES ('after')");
    return [
      message,
      await db.query('SELECT substr(v, 1, 9) v FROM t'),
      await db.query('PRAGMA integrity_check'),
    ];
  });
  expect(outcome).toEqual([
    'Not enough storage',
    [{ v: 'before' }, { v: 'after' }],
    [{ integrity_check: 'ok' }],
  ]);
});
