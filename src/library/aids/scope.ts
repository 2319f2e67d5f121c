import type { Library } from '../library';
import type { Candidate, Product, Slot } from '../model';
import { getBatch, getCandidate } from '../queries';

/** One photo, that photo's view across its batch, or the whole drop. */
export type AidExtent = 'photo' | 'view' | 'drop';
export type AidScope = { candidateId: string; extent: AidExtent } | { batchId: string };

export interface Target {
  product: Product;
  slot: Slot;
  /** The photo that the maker is looking at, if it is one of this slot's. */
  shown: Candidate | null;
}

/** The slots in scope that have photos. Skipped ones count only when the maker is looking at one. */
export async function targetsOf(
  library: Library,
  scope: AidScope,
): Promise<{ batchId: string; targets: Target[] }> {
  const origin = 'candidateId' in scope ? await getCandidate(library, scope.candidateId) : null;
  const extent = 'extent' in scope ? scope.extent : 'drop';
  const batchId = 'batchId' in scope ? scope.batchId : origin!.product.batchId;
  const products =
    origin && extent === 'photo' ? [origin.product] : (await getBatch(library, batchId)).products;
  const targets = products.flatMap((product) =>
    product.slots.flatMap((slot): Target[] => {
      if (slot.id === origin?.slot.id) return [{ product, slot, shown: origin.candidate }];
      const inScope =
        extent === 'drop' || (extent === 'view' && slot.viewId === origin?.slot.viewId);
      const hasPhotos = slot.state !== 'skipped' && slot.candidates.length > 0;
      return inScope && hasPhotos ? [{ product, slot, shown: null }] : [];
    }),
  );
  return { batchId, targets };
}

/** The photos that an aid edits. Before one is selected, any may become the listing's. */
export function photosOf({ slot, shown }: Target): Candidate[] {
  const one = shown ?? slot.selected;
  return one ? [one] : slot.candidates;
}
