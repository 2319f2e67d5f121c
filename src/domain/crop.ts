import type { Edit, Fit } from './edit';
import {
  aspectOf,
  centreOf,
  clamp,
  mapRect,
  rectAround,
  WHOLE,
  type Rect,
  type Size,
} from './geometry';
import { ASPECTS, type FixedRatio, type ListingFormat, type ViewRatio } from './ratio';
import { frameSize, sourceToFrame } from './turn';

const EPSILON = 1e-6;

/** Moves a rectangle inside the picture. Along an axis where it is larger, it covers the picture. */
export function slideInside(rect: Rect): Rect {
  'worklet';
  return {
    ...rect,
    x: clamp(rect.x, Math.min(0, 1 - rect.w), Math.max(0, 1 - rect.w)),
    y: clamp(rect.y, Math.min(0, 1 - rect.h), Math.max(0, 1 - rect.h)),
  };
}

/** The `w / h` that a rectangle of fractions needs to have this ratio in pixels. */
export function shapeOf(frame: Size, ratio: FixedRatio): number {
  return ASPECTS[ratio] / aspectOf(frame);
}

/** Clamps a crop inside the frame and shrinks it about its centre to the ratio. */
export function holdCrop(frame: Size, ratio: ViewRatio, crop: Rect | null): Rect {
  const wanted = crop ?? WHOLE;
  let w = Math.min(1, wanted.w);
  let h = Math.min(1, wanted.h);
  if (ratio !== 'free') {
    const shape = shapeOf(frame, ratio);
    w = Math.min(w, h * shape);
    h = Math.min(h, w / shape);
  }
  return slideInside(rectAround(centreOf(wanted), w, h));
}

/** A photo with its edit, in the view that it was shot for. */
export interface Framed {
  source: Size;
  edit: Edit;
  viewRatio: ViewRatio;
}

/** The maker's crop, held to the view's ratio. */
export function ownCrop({ source, edit, viewRatio }: Framed): Rect {
  return holdCrop(frameSize(source, edit.turn), viewRatio, edit.crop);
}

export interface DerivedCrop {
  /** Reaches past the frame when the backdrop is extended. */
  rect: Rect;
  /** Null when the photo holds the whole crop, so that nothing had to give way. */
  fit: Fit | null;
}

export interface DeriveOptions {
  /** What gives way, unless the maker chose for this ratio. */
  fit: Fit;
  /** The product's box in fractions of the source. A trim moves to keep it. */
  subject?: Rect | null;
}

/** The crop for another ratio: the maker's, widened so that nothing they framed is lost. */
export function deriveCrop(photo: Framed, ratio: FixedRatio, options: DeriveOptions): DerivedCrop {
  const { source, edit } = photo;
  const own = ownCrop(photo);
  if (ratio === photo.viewRatio) return { rect: own, fit: null };

  const frame = frameSize(source, edit.turn);
  const shape = shapeOf(frame, ratio);
  const adjusted = edit.ratioCrops[ratio];
  const base = adjusted ?? own;
  const w = Math.max(base.w, base.h * shape);
  const widened = rectAround(centreOf(base), w, w / shape);
  if (widened.w <= 1 + EPSILON && widened.h <= 1 + EPSILON) {
    return { rect: holdCrop(frame, ratio, widened), fit: null };
  }

  const fit = edit.fits[ratio] ?? options.fit;
  if (fit === 'extend') return { rect: slideInside(widened), fit };

  const trimmed = holdCrop(frame, ratio, widened);
  if (adjusted || !options.subject) return { rect: trimmed, fit };
  const subject = mapRect(sourceToFrame(source, edit.turn), options.subject);
  return { rect: slideInside(slideOver(trimmed, subject)), fit };
}

/** The least move that covers `subject`; where it cannot be covered, centres on it. */
function slideOver(rect: Rect, subject: Rect): Rect {
  const along = (start: number, length: number, from: number, span: number): number =>
    span > length ? from + (span - length) / 2 : clamp(start, from + span - length, from);
  return {
    ...rect,
    x: along(rect.x, rect.w, subject.x, subject.w),
    y: along(rect.y, rect.h, subject.y, subject.h),
  };
}

/** The crop of the standard export. A uniform format trims, unless the maker chose to extend. */
export function listingCrop(photo: Framed, format: ListingFormat, subject?: Rect | null): Rect {
  if (format === 'keep') return ownCrop(photo);
  return deriveCrop(photo, format, { fit: 'trim', subject }).rect;
}

/** A crop's size in source pixels. */
export function cropSize({ source, edit }: Pick<Framed, 'source' | 'edit'>, crop: Rect): Size {
  const frame = frameSize(source, edit.turn);
  return { width: frame.width * crop.w, height: frame.height * crop.h };
}
