import type { Rect } from './geometry';

/** What was measured on an original. It is a cache: it can always be measured again. */
export interface Measures {
  /** The product's box in fractions of the source, or null when unsure. */
  subject: Rect | null;
  backdrop: {
    /** Even enough to be extended without a seam. */
    plain: boolean;
  };
}
