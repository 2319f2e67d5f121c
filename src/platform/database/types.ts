export type SqlValue = string | number | null;

export interface Connection {
  /** Runs statements that take no parameters and return nothing. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and returns its rows. A full disk is a `StorageFullError`. */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The place where the library's one SQLite database lives. */
export interface Database {
  open(): Promise<Connection>;
  /** Deletes the database. Close the connection first. */
  destroy(): Promise<void>;
}
