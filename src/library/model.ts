import type { Adjust } from '@/domain/adjust';
import type { Framed } from '@/domain/crop';
import type { Edit } from '@/domain/edit';
import type { Point } from '@/domain/geometry';
import type { ViewRatio } from '@/domain/ratio';
import type { Guide } from '@/domain/recipe';
import type { SizePhoto } from '@/domain/size-photo';
import type { ProductStatus, Progress, SlotState } from '@/domain/status';
import type { Tables } from './db';

/** A table's row, with its JSON columns parsed and more fields added. */
type Loaded<Table extends keyof Tables, Fields> = Omit<Tables[Table], keyof Fields> & Fields;

export type Photo = Tables['photo'];

export type Candidate = Loaded<'candidate', { photo: Photo; edit: Edit; hint: Point | null }>;

export type Slot = Loaded<
  'slot',
  {
    guide: Guide;
    reference: Photo | null;
    /** Oldest first. */
    candidates: Candidate[];
    /** Null while the slot is skipped. */
    selected: Candidate | null;
    state: SlotState;
  }
>;

export type Product = Loaded<
  'product',
  {
    /** In the recipe's order. */
    slots: Slot[];
    /** Every slot's id, and the size photo's key if it has a place. */
    listingOrder: string[];
    sizePhoto: SizePhoto | null;
    status: ProductStatus;
    progress: Progress;
  }
>;

/** Every product of a batch has the same views: `product.slots[i]` is `batch.views[i]`. */
export type Batch = Loaded<
  'batch',
  {
    look: Adjust | null;
    views: { viewId: string; name: string; ratio: ViewRatio }[];
    products: Product[];
  }
>;

export function framed(slot: Pick<Slot, 'ratio'>, candidate: Candidate): Framed {
  return { source: candidate.photo, edit: candidate.edit, viewRatio: slot.ratio };
}

/** The slots that have a selected photo, in listing order. */
export function listedSlots(product: Product): (Slot & { selected: Candidate })[] {
  return product.listingOrder.flatMap((id) => {
    const slot = product.slots.find((each) => each.id === id);
    return slot?.selected ? [{ ...slot, selected: slot.selected }] : [];
  });
}
