import { UserError } from '@/domain/errors';
import type { Connection } from '@/platform/database/types';
import { CORE_SQL } from './core';
import { DELIVERIES_SQL } from './deliveries';
import { NOTES_SQL } from './notes';

/** Step N takes a database from version N to N + 1. A released step never changes. */
const MIGRATIONS = [CORE_SQL + NOTES_SQL + DELIVERIES_SQL];

export class NewerLibraryError extends UserError {
  constructor() {
    super('This library was saved by a newer version of the app. Update the app to open it.');
  }
}

/** Brings the database up to date, one whole step at a time. A newer one is left as it is. */
export async function migrate(connection: Connection, steps = MIGRATIONS): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > steps.length) throw new NewerLibraryError();

  await connection.exec(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
  );
  for (const [index, step] of steps.entries()) {
    if (index < version) continue;
    await connection.exec(`BEGIN IMMEDIATE; ${step}; PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
}
