import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { StorageFullError } from '@/domain/errors';
import type { Database } from './types';

const NAME = 'library.db';

function explain(error: unknown): never {
  throw /database or disk is full/i.test(String(error))
    ? new StorageFullError({ cause: error })
    : error;
}

/** expo-sqlite serves both hosts: in browsers it runs in a worker, on the private file system. */
export const database: Database = {
  async open() {
    const db = await openDatabaseAsync(NAME);
    return {
      exec: (sql) => db.execAsync(sql).catch(explain),
      query: <Row>(sql: string, parameters: readonly (string | number | null)[] = []) =>
        db.getAllAsync<Row>(sql, [...parameters]).catch(explain),
      close: () => db.closeAsync(),
    };
  },
  destroy: () => deleteDatabaseAsync(NAME),
};
