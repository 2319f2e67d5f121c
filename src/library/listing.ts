import type { Library } from './library';
import type { Product } from './model';
import { updateProduct } from './products';
import { toJson } from './schema/json';

/** Puts the listed photos in a new order. Views without a photo keep their places. */
export function reorderListing(
  library: Library,
  product: Product,
  slotIds: string[],
): Promise<void> {
  const next = [...slotIds];
  const order = product.listingOrder.map((id) =>
    slotIds.includes(id) ? (next.shift() ?? id) : id,
  );
  return updateProduct(library, product.id, { listingOrder: toJson(order) });
}
