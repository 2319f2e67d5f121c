import { cropSize, listingCrop } from '@/domain/crop';
import { distinctParts, imageName } from '@/domain/file-names';
import { planPicture, type JpegPlan } from '@/domain/render-plan';
import { outputSize, type MaxEdge } from '@/domain/sizing';
import { framed, listedSlots, type Candidate, type Product, type Slot } from '../model';
import type { Picture } from '../pictures';

export const JPEG_QUALITY = 85;

export interface PlannedImage {
  name: string;
  slotId: string;
  picture: Picture;
  plan: JpegPlan;
  limitedBySource: boolean;
}

export interface PlannedProduct {
  product: Product;
  /** The product's name as its files start. */
  stem: string;
  images: PlannedImage[];
}

/** A selected photo as the listing shows it. Previews and exports share it. */
export function listingPicture(product: Product, slot: Slot & { selected: Candidate }): Picture {
  const { photo, edit } = slot.selected;
  return { photo, edit, crop: listingCrop(framed(slot, slot.selected), product.format) };
}

/** Fixes every name, crop and size. One product is a batch of one. */
export function planExport(products: readonly Product[], maxEdge: MaxEdge): PlannedProduct[] {
  const stems = distinctParts(products.map(({ name }) => name));
  return products.map((product, index) => {
    const stem = stems[index] ?? '';
    const images = listedSlots(product).map((slot, position) => {
      const picture = listingPicture(product, slot);
      const { photo, edit, crop } = picture;
      const { limitedBySource } = outputSize(cropSize({ source: photo, edit }, crop), {
        edge: 'long',
        pixels: maxEdge,
      });
      const plan = { ...planPicture(photo, edit, crop, maxEdge), quality: JPEG_QUALITY };
      return {
        name: imageName(stem, position, slot.name),
        slotId: slot.id,
        picture,
        plan,
        limitedBySource,
      };
    });
    return { product, stem, images };
  });
}

export function notesFor(
  { product, images }: PlannedProduct,
  recipe: { name: string; lightingNotes: string },
): string {
  const section = (title: string, lines: string[]): string[] =>
    lines.length > 0 ? ['', title, ...lines] : [];
  return [
    product.name,
    `Recipe: ${recipe.name}`,
    ...section('Lighting', recipe.lightingNotes.trim() ? [recipe.lightingNotes] : []),
    ...section(
      'Photos',
      images.map(
        ({ name, plan: { size }, limitedBySource }) =>
          `${name}: ${size.width} × ${size.height}${limitedBySource ? ', limited by source' : ''}`,
      ),
    ),
    ...section(
      'Skipped views',
      product.slots.flatMap(({ name, skipReason }) =>
        skipReason === null ? [] : [`${name}: ${skipReason}`],
      ),
    ),
    '',
  ].join('\n');
}
