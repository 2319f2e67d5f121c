import type { Adjust } from '@/domain/adjust';
import { NO_EDIT, NO_LOOK, type Edit } from '@/domain/edit';
import type { IncomingFile } from '@/platform/files/types';
import { newId, now } from './ids';
import { ingestPhotos, type Arrival, type Ingested, type IngestOptions } from './ingest';
import type { Library } from './library';
import type { Candidate } from './model';
import { pictureOf } from './pictures';
import { found } from './queries';
import { fromJson, toJson } from './schema/json';
import { updateSlots } from './slots';
import { touchSlots } from './touch';

export interface Shot {
  slotId: string;
  file: IncomingFile;
  /** Makes it the slot's selected photo, unless a later shot already is. */
  select?: boolean;
}

/** Adds photos to slots of one batch. They start with the batch's look. */
export async function addCandidates(
  library: Library,
  source: Candidate['source'],
  shots: readonly Shot[],
  options?: IngestOptions,
): Promise<Ingested> {
  if (shots.length === 0) return { ids: [], refused: [] };
  // Stamped at once, so that the order given holds however the writes overtake each other.
  const stamped = shots.map((shot) => ({ ...shot, capturedAt: now() }));
  const slots = await library.db
    .selectFrom('slot')
    .innerJoin('product', 'product.id', 'productId')
    .innerJoin('batch', 'batch.id', 'batchId')
    .select(['slot.id', 'ratio', 'batch.collectionId', 'look'])
    .where('slot.id', 'in', [...new Set(shots.map((shot) => shot.slotId))])
    .execute();
  const ratios = new Map(slots.map((slot) => [slot.id, slot.ratio]));
  const { collectionId, look } = found(slots[0], 'product');
  const adjust = fromJson<Adjust>(look);
  const edit: Edit = adjust ? { ...NO_EDIT, look: { ...NO_LOOK, adjust } } : NO_EDIT;

  const arrivals = stamped.map(({ slotId, file, select, capturedAt }): Arrival => ({
    file,
    proof:
      source === 'camera' ? null : (photo) => pictureOf(photo, ratios.get(slotId) ?? 'free', edit),
    async attach(tx, photo) {
      const slot = await tx
        .selectFrom('slot')
        .leftJoin('candidate', 'candidate.id', 'selectedId')
        .select('capturedAt as selectedAt')
        .where('slot.id', '=', slotId)
        .executeTakeFirst();
      const { selectedAt } = found(slot, 'product');
      const id = newId();
      await tx
        .insertInto('candidate')
        .values({
          id,
          slotId,
          photoId: photo.id,
          source,
          edit: toJson(edit),
          capturedAt,
          updatedAt: capturedAt,
        })
        .execute();
      const overtaken = selectedAt !== null && selectedAt > capturedAt && selectedAt <= now();
      if (select && !overtaken)
        await updateSlots(tx, [slotId], { selectedId: id, skipReason: null });
      else await touchSlots(tx, [slotId]);
      return id;
    },
  }));
  return ingestPhotos(library, collectionId, arrivals, options);
}
