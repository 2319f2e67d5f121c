import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { Connection, SqlValue } from '@/platform/database/types';
import type { CoreTables } from './schema/core';
import type { DeliveryTables } from './schema/deliveries';
import type { NoteTables } from './schema/notes';

export type Tables = CoreTables & NoteTables & DeliveryTables;

/** The database, or a transaction on it. Use `returning` to learn what a write changed. */
export type Db = Kysely<Tables>;

function driverFor(connection: Connection): Driver {
  const only: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> => ({
      rows: await connection.query<Row>(sql, parameters as SqlValue[]),
    }),
    streamQuery() {
      throw new Error('expo-sqlite results are read whole.');
    },
  };
  const nothing = (): Promise<void> => Promise.resolve();
  return {
    init: nothing,
    acquireConnection: () => Promise.resolve(only),
    releaseConnection: nothing,
    beginTransaction: () => connection.exec('BEGIN IMMEDIATE'),
    commitTransaction: () => connection.exec('COMMIT'),
    // After a full disk or an I/O error SQLite has already rolled back, and refuses to again.
    rollbackTransaction: () => connection.exec('ROLLBACK').catch(nothing),
    destroy: () => connection.close(),
  };
}

/** Kysely's SQLite adapter makes queries and transactions take turns on the one connection. */
export function createDb(connection: Connection): Db {
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => driverFor(connection),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}
