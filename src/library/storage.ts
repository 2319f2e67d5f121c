import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from './db';
import { inChunks } from './file-keeper';
import type { Library } from './library';

export const LOW_SPACE_BYTES = 200_000_000;

export interface Usage {
  photos: number;
  audio: number;
  exports: number;
}

export interface CollectionUsage extends Usage {
  id: string;
  name: string;
}

export function totalOf({ photos, audio, exports }: Usage): number {
  return photos + audio + exports;
}

/** Bytes by collection, largest first. They are summed from rows, so no folder is read. */
export async function storageUse({ db }: Library): Promise<CollectionUsage[]> {
  const rows = await db
    .selectFrom('collection')
    .select(['id', 'name'])
    .select((eb) => [
      eb
        .selectFrom('photo')
        .select(({ fn }) => fn.sum<number>('bytes').as('sum'))
        .whereRef('collectionId', '=', 'collection.id')
        .as('photos'),
      eb
        .selectFrom('audioNote')
        .select(({ fn }) => fn.sum<number>('bytes').as('sum'))
        .whereRef('collectionId', '=', 'collection.id')
        .as('audio'),
      eb
        .selectFrom('delivery')
        .select(({ fn }) => fn.sum<number>('totalBytes').as('sum'))
        .whereRef('collectionId', '=', 'collection.id')
        .where('status', '=', 'done')
        .as('exports'),
    ])
    .execute();
  return rows
    .map(({ photos, audio, exports, ...collection }) => ({
      ...collection,
      photos: photos ?? 0,
      audio: audio ?? 0,
      exports: exports ?? 0,
    }))
    .sort((a, b) => totalOf(b) - totalOf(a));
}

/** The free bytes if they are running low, or else null. */
export async function lowSpace({ files }: Library): Promise<number | null> {
  const free = await files.freeBytes();
  return free !== null && free < LOW_SPACE_BYTES ? free : null;
}

/** Candidates that lost to another in a view that is not skipped, and are no reference or size photo. */
function unused(db: Db): SelectQueryBuilder<Tables, 'candidate' | 'slot' | 'product', object> {
  return db
    .selectFrom('candidate')
    .innerJoin('slot', 'slot.id', 'candidate.slotId')
    .innerJoin('product', 'product.id', 'slot.productId')
    .where(sql<boolean>`json_extract(product.sizePhoto, '$.candidateId') IS NOT candidate.id`)
    .whereRef('slot.selectedId', '!=', 'candidate.id')
    .where('slot.skipReason', 'is', null)
    .where((eb) =>
      eb.not(
        eb.or([
          eb.exists(
            eb
              .selectFrom('reference')
              .select('reference.id')
              .whereRef('reference.photoId', '=', 'candidate.photoId'),
          ),
          eb.exists(
            eb
              .selectFrom('slot as user')
              .select('user.id')
              .whereRef('user.referencePhotoId', '=', 'candidate.photoId'),
          ),
        ]),
      ),
    );
}

export interface UnusedPhoto {
  candidateId: string;
  bytes: number;
}

/** Oldest first, with ids only: the grid loads each photo as it scrolls into view. */
export function listUnusedPhotos({ db }: Library): Promise<UnusedPhoto[]> {
  return unused(db)
    .innerJoin('photo', 'photo.id', 'candidate.photoId')
    .select(['candidate.id as candidateId', 'photo.bytes'])
    .orderBy('candidate.capturedAt')
    .execute();
}

/** Spares any that have come into use since they were listed. */
export async function deleteUnusedPhotos(library: Library, ids: readonly string[]): Promise<void> {
  await library.write(async (tx) => {
    for (const chunk of inChunks(ids)) {
      const still = unused(tx).select('candidate.id').where('candidate.id', 'in', chunk);
      await tx.deleteFrom('candidate').where('id', 'in', still).execute();
    }
  });
}
