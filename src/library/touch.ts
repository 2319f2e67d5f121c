import type { Db } from './db';
import { inChunks } from './file-keeper';
import { now } from './ids';

export async function touchCollection(tx: Db, id: string): Promise<void> {
  await tx.updateTable('collection').set({ updatedAt: now() }).where('id', '=', id).execute();
}

/** Deletes a row, and records that its collection changed. */
export async function deleteFromCollection(
  tx: Db,
  table: 'audioNote' | 'batch' | 'product' | 'recipe' | 'reference',
  id: string,
): Promise<void> {
  const deleted = await tx
    .deleteFrom(table)
    .where('id', '=', id)
    .returning('collectionId')
    .execute();
  for (const { collectionId } of deleted) await touchCollection(tx, collectionId);
}

/** Records that listings changed, which returns an exported product to ready. */
export async function touchProducts(tx: Db, ids: readonly string[]): Promise<void> {
  const collectionIds = new Set<string>();
  for (const chunk of inChunks([...new Set(ids)])) {
    const rows = await tx
      .updateTable('product')
      .set((eb) => ({ revision: eb('revision', '+', 1), updatedAt: now() }))
      .where('id', 'in', chunk)
      .returning('collectionId')
      .execute();
    for (const { collectionId } of rows) collectionIds.add(collectionId);
  }
  for (const id of collectionIds) await touchCollection(tx, id);
}

/** Records that slots changed, and with them their products. */
export async function touchSlots(tx: Db, ids: readonly string[]): Promise<void> {
  for (const chunk of inChunks([...new Set(ids)])) {
    const rows = await tx
      .updateTable('slot')
      .set({ updatedAt: now() })
      .where('id', 'in', chunk)
      .returning('productId')
      .execute();
    await touchProducts(
      tx,
      rows.map((row) => row.productId),
    );
  }
}
