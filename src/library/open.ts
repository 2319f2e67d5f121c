import type { Renderer } from '@/imaging/types';
import type { Database } from '@/platform/database/types';
import type { Files } from '@/platform/files/types';
import { createDb, type Db } from './db';
import { newId } from './ids';
import { Library } from './library';
import { migrate } from './schema/migrate';

export interface Host {
  database: Database;
  files: Files;
  renderer: Renderer;
}

export async function openLibrary({ database, files, renderer }: Host): Promise<Library> {
  const connection = await database.open();
  try {
    await migrate(connection);
    const db = createDb(connection);
    const library = new Library(await identityOf(db), db, files, renderer);
    await library.write(failInterruptedWork);
    return library;
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }
}

async function identityOf(db: Db): Promise<string> {
  const identity =
    (await db.selectFrom('identity').select('id').executeTakeFirst()) ??
    (await db
      .insertInto('identity')
      .values({ id: newId() })
      .returning('id')
      .executeTakeFirstOrThrow());
  return identity.id;
}

/** Work that was running when the app died will never finish. */
async function failInterruptedWork(tx: Db): Promise<void> {
  await tx
    .updateTable('delivery')
    .set({ status: 'failed' })
    .where('status', '=', 'running')
    .execute();
  await tx
    .updateTable('suggestion')
    .set({ status: 'failed', errorMessage: 'The app closed before the answer came' })
    .where('status', '=', 'pending')
    .execute();
}
