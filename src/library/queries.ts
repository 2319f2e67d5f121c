import type { Adjust } from '@/domain/adjust';
import type { Edit } from '@/domain/edit';
import { GoneError } from '@/domain/errors';
import type { Point } from '@/domain/geometry';
import type { Guide } from '@/domain/recipe';
import type { SizePhoto } from '@/domain/size-photo';
import { productStatus, progressOf, slotState } from '@/domain/status';
import type { Db, Tables } from './db';
import type { Library } from './library';
import type { Batch, Candidate, Photo, Product, Slot } from './model';
import { fromJson } from './schema/json';

/** Turns a missing row into the message that a screen shows. */
export function found<T>(row: T | undefined, what: string): T {
  if (row === undefined) throw new GoneError(what);
  return row;
}

export function groupBy<T>(items: readonly T[], keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/** Loads products whole, in four statements however many there are. */
export async function loadProducts(db: Db, by: 'id' | 'batchId', id: string): Promise<Product[]> {
  const products = db.selectFrom('product').where(`product.${by}`, '=', id);
  const slots = db.selectFrom('slot').where('productId', 'in', products.select('product.id'));
  const candidates = db.selectFrom('candidate').where('slotId', 'in', slots.select('slot.id'));
  const photoIds = candidates
    .select('photoId')
    .union(slots.select('referencePhotoId as photoId').$narrowType<{ photoId: string }>());

  const photoRows = await db.selectFrom('photo').selectAll().where('id', 'in', photoIds).execute();
  const photos = new Map(photoRows.map((photo) => [photo.id, photo]));
  const candidatesBySlot = groupBy(
    (await candidates.selectAll().orderBy('capturedAt').execute()).map((row) => ({
      ...row,
      photo: found(photos.get(row.photoId), 'photo'),
      edit: fromJson<Edit>(row.edit),
      hint: fromJson<Point>(row.hint),
    })),
    (candidate) => candidate.slotId,
  );
  const slotsByProduct = groupBy(
    (await slots.selectAll().orderBy('position').execute()).map((row) =>
      toSlot(row, candidatesBySlot.get(row.id) ?? [], photos),
    ),
    (slot) => slot.productId,
  );
  const rows = await products.selectAll().orderBy('position').execute();
  return rows.map((row) => toProduct(row, slotsByProduct.get(row.id) ?? []));
}

function toSlot(row: Tables['slot'], candidates: Candidate[], photos: Map<string, Photo>): Slot {
  const state = slotState({ ...row, candidates });
  const selected = candidates.find((candidate) => candidate.id === row.selectedId);
  return {
    ...row,
    guide: fromJson<Guide>(row.guide),
    reference: photos.get(row.referencePhotoId ?? '') ?? null,
    candidates,
    selected: state === 'selected' ? (selected ?? null) : null,
    state,
  };
}

function toProduct(row: Tables['product'], slots: Slot[]): Product {
  return {
    ...row,
    slots,
    listingOrder: fromJson<string[]>(row.listingOrder),
    sizePhoto: fromJson<SizePhoto>(row.sizePhoto),
    status: productStatus(row, slots),
    progress: progressOf(slots),
  };
}

export async function getProduct(library: Library, id: string): Promise<Product> {
  const [product] = await library.read((db) => loadProducts(db, 'id', id));
  return found(product, 'product');
}

export function getBatch(library: Library, id: string): Promise<Batch> {
  return library.read(async (db) => {
    const row = await db.selectFrom('batch').selectAll().where('id', '=', id).executeTakeFirst();
    const batch = found(row, 'batch');
    const products = await loadProducts(db, 'batchId', id);
    const views = products[0]?.slots.map(({ viewId, name, ratio }) => ({ viewId, name, ratio }));
    return { ...batch, look: fromJson<Adjust>(batch.look), views: views ?? [], products };
  });
}

export interface SlotInProduct {
  product: Product;
  slot: Slot;
}

export async function getSlot(library: Library, id: string): Promise<SlotInProduct> {
  const row = await library.db
    .selectFrom('slot')
    .select('productId')
    .where('id', '=', id)
    .executeTakeFirst();
  const product = await getProduct(library, found(row, 'product').productId);
  const slot = product.slots.find((each) => each.id === id);
  return { product, slot: found(slot, 'product') };
}

export interface CandidateInSlot extends SlotInProduct {
  candidate: Candidate;
}

export async function getCandidate(library: Library, id: string): Promise<CandidateInSlot> {
  const row = await library.db
    .selectFrom('candidate')
    .select('slotId')
    .where('id', '=', id)
    .executeTakeFirst();
  const { product, slot } = await getSlot(library, found(row, 'photo').slotId);
  const candidate = slot.candidates.find((each) => each.id === id);
  return { product, slot, candidate: found(candidate, 'photo') };
}
