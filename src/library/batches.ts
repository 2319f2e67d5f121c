import { UserError } from '@/domain/errors';
import { formatDay } from '@/domain/format';
import { MAX_BATCH, type ProductRow } from '@/domain/product-list';
import { accept, materialsSchema, nameSchema, skuSchema } from '@/domain/text';
import { inChunks } from './file-keeper';
import { newId, now } from './ids';
import type { Library } from './library';
import { found, groupBy } from './queries';
import { toJson } from './schema/json';
import { deleteFromCollection, touchCollection } from './touch';

export interface BatchSummary {
  id: string;
  name: string;
  productIds: string[];
}

/** Creates one product per row. Each slot is a snapshot of a recipe view, reference included. */
export async function createBatch(
  library: Library,
  recipeId: string,
  rows: readonly (Pick<ProductRow, 'name'> & Partial<ProductRow>)[],
): Promise<BatchSummary> {
  if (rows.length < 1 || rows.length > MAX_BATCH) {
    throw new UserError(`A batch holds 1 to ${MAX_BATCH} products.`);
  }
  return library.write(async (tx) => {
    const { collectionId, look } = found(
      await tx.selectFrom('recipe').selectAll().where('id', '=', recipeId).executeTakeFirst(),
      'recipe',
    );
    const views = await tx
      .selectFrom('recipeView')
      .leftJoin('reference', 'reference.id', 'referenceId')
      .select(['recipeView.id as viewId', 'photoId as referencePhotoId'])
      .select(['position', 'name', 'ratio', 'guide'])
      .where('recipeId', '=', recipeId)
      .orderBy('position')
      .execute();

    const createdAt = now();
    const stamps = { createdAt, updatedAt: createdAt };
    const batch = { id: newId(), name: `Batch of ${formatDay(createdAt)}` };
    const products = rows.map((row, position) => {
      const id = newId();
      const slots = views.map((view) => ({
        ...view,
        id: newId(),
        productId: id,
        updatedAt: createdAt,
      }));
      const product = {
        id,
        collectionId,
        batchId: batch.id,
        position,
        name: accept(nameSchema, row.name),
        sku: accept(skuSchema, row.sku ?? ''),
        materials: accept(materialsSchema, row.materials ?? ''),
        size: '',
        format: 'keep' as const,
        listingOrder: toJson(slots.map((slot) => slot.id)),
        revision: 0,
        ...stamps,
      };
      return { product, slots };
    });

    await tx
      .insertInto('batch')
      .values({ ...batch, collectionId, recipeId, look, ...stamps })
      .execute();
    await tx
      .insertInto('product')
      .values(products.map(({ product }) => product))
      .execute();
    for (const chunk of inChunks(products.flatMap(({ slots }) => slots))) {
      await tx.insertInto('slot').values(chunk).execute();
    }
    await touchCollection(tx, collectionId);
    return { ...batch, productIds: products.map(({ product }) => product.id) };
  });
}

export async function renameBatch(library: Library, id: string, name: string): Promise<void> {
  const change = { name: accept(nameSchema, name), updatedAt: now() };
  await library.write((tx) => tx.updateTable('batch').set(change).where('id', '=', id).execute());
}

export async function deleteBatch(library: Library, id: string): Promise<void> {
  await library.write((tx) => deleteFromCollection(tx, 'batch', id));
}

/** In the batch's order. */
export async function listProductIds({ db }: Library, batchId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('product')
    .select('id')
    .where('batchId', '=', batchId)
    .orderBy('position')
    .execute();
  return rows.map(({ id }) => id);
}

/** Newest first, with ids only: a list loads each product as it scrolls into view. */
export function listBatches(library: Library, collectionId: string): Promise<BatchSummary[]> {
  return library.read(async (db) => {
    const batches = db.selectFrom('batch').where('batch.collectionId', '=', collectionId);
    const products = await db
      .selectFrom('product')
      .select(['id', 'batchId'])
      .where('batchId', 'in', batches.select('batch.id'))
      .orderBy('batchId')
      .orderBy('position')
      .execute();
    const byBatch = groupBy(products, (product) => product.batchId);
    const rows = await batches.select(['id', 'name']).orderBy('createdAt', 'desc').execute();
    return rows.map((row) => ({
      ...row,
      productIds: (byBatch.get(row.id) ?? []).map(({ id }) => id),
    }));
  });
}
