import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { StorageFullError } from '@/domain/errors';
import type { Database, SqlValue } from './types';

const NAME = 'library.db';
/** SQLite's words for a full disk, then a browser's for a spent quota. Only words get through. */
const DISK_FULL = /database or disk is full|no space available|quota/i;

function explain(error: unknown): never {
  throw DISK_FULL.test(String(error)) ? new StorageFullError({ cause: error }) : error;
}

/**
 * `getAllAsync`, but with the cause of a failure. Finalizing a failed statement fails too, and in
 * browsers that error, which says nothing, would take the place of the first.
 */
async function rowsOf<Row>(
  db: SQLiteDatabase,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  const statement = await db.prepareAsync(sql);
  let rows: Row[];
  try {
    rows = await (await statement.executeAsync<Row>([...parameters])).getAllAsync();
  } catch (error) {
    await statement.finalizeAsync().catch(() => undefined);
    throw error;
  }
  await statement.finalizeAsync();
  return rows;
}

/** expo-sqlite serves both hosts: in browsers it runs in a worker, on the private file system. */
export const database: Database = {
  async open() {
    const db = await openDatabaseAsync(NAME);
    return {
      exec: (sql) => db.execAsync(sql).catch(explain),
      query: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
        rowsOf<Row>(db, sql, parameters).catch(explain),
      close: () => db.closeAsync(),
    };
  },
  destroy: () => deleteDatabaseAsync(NAME),
};
