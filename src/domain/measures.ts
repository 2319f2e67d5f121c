import type { Rect } from './geometry';
import type { Rgb } from './pixels';

/** Goes up when measuring changes, so that cached measures are taken again. */
export const MEASURES_VERSION = 1;

/** The backdrop's colour is kept for a grid of this many patches each way. */
export const PATCHES = 8;

/** One connected thing that stands out from the backdrop. */
export interface Part {
  /** In fractions of the source. */
  box: Rect;
  /** How much it looks like a product, against the photo's other parts. */
  weight: number;
  /** It runs out of the photo, as a hand, a chain or a table's edge does. */
  atEdge: boolean;
}

/** What was measured on an original. It is a cache: it can always be measured again. */
export interface Measures {
  version: number;
  /** The product's box in fractions of the source, or null when unsure. */
  subject: Rect | null;
  /** The box with all near it that may be product too. No aid crops into it. */
  reach: Rect | null;
  /** What `subject` was chosen from, so that a hint can choose again without the pixels. */
  parts: Part[];
  backdrop: {
    /** Even enough to be extended without a seam. */
    plain: boolean;
    /** Fine contrast as a share of brightness: about 0.01 for a sweep, and 0.1 for wood. */
    texture: number;
    /** Row by row in sRGB, and null where the product hides the patch. */
    patches: (Rgb | null)[];
  };
  /** The width of the product's edges in source pixels, or null when it has no clear edge. */
  blur: number | null;
  /** The share of the product that is burnt out to white. */
  blown: number;
}
