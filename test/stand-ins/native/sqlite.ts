// The `ExpoSQLite` native module, on Node's SQLite.
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { DatabaseSync, type SQLInputValue, type StatementSync } from 'node:sqlite';
import { disk } from './disk';

/** Opening a path again shares its connection, until the last user closes it. */
const connections = new Map<string, { db: DatabaseSync; users: number }>();

/** Only an error's words reach JavaScript. */
function worded<T>(work: () => T): T {
  try {
    return work();
  } catch (error) {
    const { errcode = 1, message } = error as { errcode?: number; message: string };
    throw new Error(`Error code ${errcode & 0xff}: ${message}`);
  }
}

class NativeStatement {
  statement!: StatementSync;
  private rows: unknown[] = [];
  private failure: unknown;

  async runAsync(_database: NativeDatabase, parameters: Record<number, SQLInputValue>) {
    try {
      this.rows = worded(() => this.statement.all(...Object.values(parameters)));
    } catch (error) {
      this.failure = error;
      throw error;
    }
    return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows.shift() ?? [] };
  }

  async getAllAsync() {
    return this.rows.splice(0);
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }

  /** sqlite3_finalize repeats the error of the last run. */
  async finalizeAsync() {
    if (this.failure) throw this.failure;
  }
}

class NativeDatabase {
  private readonly connection;

  constructor(private readonly path: string) {
    this.connection = connections.get(path) ?? {
      db: new DatabaseSync(path, { enableForeignKeyConstraints: false }),
      users: 0,
    };
    this.connection.users += 1;
    connections.set(path, this.connection);
  }

  async initAsync() {}

  async execAsync(sql: string) {
    worded(() => this.connection.db.exec(sql));
  }

  async prepareAsync(native: NativeStatement, sql: string) {
    native.statement = worded(() => this.connection.db.prepare(sql));
    native.statement.setReturnArrays(true);
  }

  async closeAsync() {
    this.connection.users -= 1;
    if (this.connection.users > 0) return;
    this.connection.db.close();
    connections.delete(this.path);
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: join(disk.documents, 'SQLite'),
  async ensureDatabasePathExistsAsync(path: string) {
    mkdirSync(dirname(path), { recursive: true });
  },
  async deleteDatabaseAsync(path: string) {
    if (connections.has(path)) throw new Error(`Unable to delete ${path}, which is open`);
    if (!existsSync(path)) throw new Error(`Database ${path} not found`);
    for (const suffix of ['', '-wal', '-shm', '-journal']) rmSync(path + suffix, { force: true });
  },
};
