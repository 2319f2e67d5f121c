import type { Size } from '../geometry';
import type { Measures } from '../measures';

/** The long edge at which blur is judged: that of a large listing photo. */
const LISTING_EDGE = 2000;

interface Frame {
  source: Size;
  measures: Pick<Measures, 'blur'>;
}

/** The width of the product's edges in a listing photo's pixels. Nothing is ever enlarged. */
export function visibleBlur({ source, measures: { blur } }: Frame): number | null {
  return blur && blur * Math.min(1, LISTING_EDGE / Math.max(source.width, source.height));
}

/** The frame with the sharpest product, or null when none shows a clear edge. */
export function sharpest<T extends Frame>(frames: T[]): T | null {
  const spread = ({ source, measures }: T): number =>
    (measures.blur ?? Infinity) / Math.max(source.width, source.height);
  const [best] = frames
    .filter(({ measures }) => measures.blur !== null)
    .sort((a, b) => spread(a) - spread(b));
  return best ?? null;
}
