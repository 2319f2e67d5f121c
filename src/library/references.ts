import { accept, labelSchema } from '@/domain/text';
import type { IncomingFile } from '@/platform/files/types';
import type { Db } from './db';
import { newId, now } from './ids';
import { ingestPhotos, type Ingested, type IngestOptions } from './ingest';
import type { Library } from './library';
import type { Photo } from './model';
import { pictureOf } from './pictures';
import { found } from './queries';
import { deleteFromCollection, touchCollection } from './touch';

export interface Reference {
  id: string;
  label: string;
  photo: Photo;
}

/** Newest first. */
export async function listReferences({ db }: Library, collectionId: string): Promise<Reference[]> {
  const rows = await db
    .selectFrom('reference')
    .innerJoin('photo', 'photo.id', 'photoId')
    .selectAll('photo')
    .select(['reference.id as referenceId', 'label'])
    .where('reference.collectionId', '=', collectionId)
    .orderBy('reference.createdAt', 'desc')
    .execute();
  return rows.map(({ referenceId, label, ...photo }) => ({ id: referenceId, label, photo }));
}

/** A photo is listed once, so listing it again returns the reference that it already has. */
async function listAsReference(tx: Db, photo: Photo, label: string): Promise<string> {
  const { collectionId } = photo;
  const createdAt = now();
  const { id } = await tx
    .insertInto('reference')
    .values({
      id: newId(),
      collectionId,
      photoId: photo.id,
      label,
      createdAt,
      updatedAt: createdAt,
    })
    .onConflict((conflict) => conflict.column('photoId').doUpdateSet({ updatedAt: createdAt }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await touchCollection(tx, collectionId);
  return id;
}

export function addReferences(
  library: Library,
  collectionId: string,
  files: readonly IncomingFile[],
  options?: IngestOptions,
): Promise<Ingested> {
  const arrivals = files.map((file) => ({
    file,
    proof: (photo: Photo) => pictureOf(photo, 'free'),
    attach: (tx: Db, photo: Photo) => listAsReference(tx, photo, ''),
  }));
  return ingestPhotos(library, collectionId, arrivals, options);
}

export async function labelReference(library: Library, id: string, label: string): Promise<void> {
  const change = { label: accept(labelSchema, label), updatedAt: now() };
  await library.write((tx) =>
    tx.updateTable('reference').set(change).where('id', '=', id).execute(),
  );
}

/** Recipes lose it. Existing products keep the photo for as long as they use it. */
export async function deleteReference(library: Library, id: string): Promise<void> {
  await library.write((tx) => deleteFromCollection(tx, 'reference', id));
}

export type ReferenceScope = 'product' | 'batch';

/**
 * Makes a stored photo the reference of a slot, or of that view across its batch, and lists it under
 * References. Across a batch, a recipe view that has no reference takes it too, for the next batch.
 */
export async function setSlotReference(
  library: Library,
  slotId: string,
  photo: Photo | null,
  scope: ReferenceScope,
): Promise<void> {
  await library.write(async (tx) => {
    const { viewId, name, batchId } = found(
      await tx
        .selectFrom('slot')
        .innerJoin('product', 'product.id', 'productId')
        .select(['viewId', 'slot.name', 'batchId'])
        .where('slot.id', '=', slotId)
        .executeTakeFirst(),
      'product',
    );
    const referenceId = photo && (await listAsReference(tx, photo, name));
    const slots = tx
      .updateTable('slot')
      .set({ referencePhotoId: photo?.id ?? null, updatedAt: now() });
    if (scope === 'product') return void (await slots.where('id', '=', slotId).execute());

    const products = tx.selectFrom('product').select('id').where('batchId', '=', batchId);
    await slots.where('viewId', '=', viewId).where('productId', 'in', products).execute();
    await tx
      .updateTable('recipeView')
      .set({ referenceId })
      .where('id', '=', viewId)
      .where('referenceId', 'is', null)
      .execute();
  });
}
