import { StorageFullError } from '@/domain/errors';
import type { Connection, Database } from '@/platform/database/types';
import { failureOf, type Contract } from './contract';

const VALUES = ['\'); DROP TABLE t; -- größer 💎\n"', '', 1_800_000_000_123, -0.25, null];

function onNewTable(work: (db: Connection) => Promise<unknown>) {
  return async (database: Database) => {
    const db = await database.open();
    try {
      await db.exec('CREATE TABLE t (v UNIQUE)');
      return await work(db);
    } finally {
      await db.close();
      await database.destroy();
    }
  };
}

export const databaseContract: Contract<Database> = {
  'returns values as they were bound': {
    observe: onNewTable(async (db) => {
      for (const value of VALUES) await db.query('INSERT INTO t VALUES (?)', [value]);
      return db.query('SELECT v FROM t ORDER BY rowid');
    }),
    expected: VALUES.map((v) => ({ v })),
  },
  'runs a statement that returns rows once': {
    observe: onNewTable(async (db) => [
      await db.query('INSERT INTO t VALUES (?), (?) RETURNING v', [1, 2]),
      await db.query('SELECT count(*) AS n FROM t'),
    ]),
    expected: [[{ v: 1 }, { v: 2 }], [{ n: 2 }]],
  },
  'names the cause of a failure, and rolls back': {
    observe: onNewTable(async (db) => {
      await db.exec('BEGIN IMMEDIATE; INSERT INTO t VALUES (1)');
      const error = await failureOf(db.query('INSERT INTO t VALUES (?)', [1]));
      await db.exec('ROLLBACK');
      return [/UNIQUE constraint.*/.exec(String(error))?.[0], await db.query('SELECT v FROM t')];
    }),
    expected: ['UNIQUE constraint failed: t.v', []],
  },
  'reports a full disk, and works on': {
    observe: onNewTable(async (db) => {
      await db.exec('PRAGMA max_page_count = 8');
      const error = await failureOf(db.query('INSERT INTO t VALUES (?)', ['x'.repeat(200_000)]));
      await db.query('INSERT INTO t VALUES (1)');
      return [error instanceof StorageFullError, await db.query('SELECT v FROM t')];
    }),
    expected: [true, [{ v: 1 }]],
  },
  'keeps its rows until it is destroyed': {
    async observe(database) {
      const visit = async (sql: string) => {
        const db = await database.open();
        return db.query(sql).finally(() => db.close());
      };
      await visit('CREATE TABLE kept (v)');
      const before = await visit('SELECT name FROM sqlite_master');
      await database.destroy();
      const after = await visit('SELECT name FROM sqlite_master');
      await database.destroy();
      return [before, after];
    },
    expected: [[{ name: 'kept' }], []],
  },
};
