import { cropSize, ownCrop, slideInside } from '../crop';
import { aspectOf, centreOf, clamp, WHOLE, type Point, type Rect } from '../geometry';
import { ASPECTS } from '../ratio';
import { frameSize } from '../turn';
import { inFrame, subjectInPicture, type Shot, type Standard, type Unsure } from './shot';

export const DEFAULT_FILL = 0.75;

/** Where a product sits in a picture. `fill` is the larger of its shares of the width and height. */
export interface Placement {
  centre: Point;
  fill: number;
}

export interface Framing {
  crop: Rect;
  /** False when the photo lacks the room around the product to reach the wanted placement. */
  exact: boolean;
}

function withinPicture({ x, y, w, h }: Rect): Rect {
  const [left, top] = [clamp(x, 0, 1), clamp(y, 0, 1)];
  return { x: left, y: top, w: clamp(x + w, 0, 1) - left, h: clamp(y + h, 0, 1) - top };
}

export function placementOf(box: Rect): Placement {
  return { centre: centreOf(box), fill: Math.max(box.w, box.h) };
}

/** The reference's placement, or else the guide's. Null when the reference's cannot be told. */
export function wantedPlacement({ reference, guide }: Standard): Placement | null {
  const seen = reference && subjectInPicture(reference);
  const shown = seen && withinPicture(seen);
  if (shown && shown.w > 0 && shown.h > 0) return placementOf(shown);
  if (guide) return placementOf(guide);
  return reference ? null : { centre: centreOf(WHOLE), fill: DEFAULT_FILL };
}

/** The least move that brings `box` inside, or as much of it as fits. */
function cover(crop: Rect, box: Rect): Rect {
  const along = (start: number, length: number, from: number, span: number): number => {
    const other = from + span - length;
    return clamp(start, Math.min(from, other), Math.max(from, other));
  };
  return {
    ...crop,
    x: along(crop.x, crop.w, box.x, box.w),
    y: along(crop.y, crop.h, box.y, box.h),
  };
}

/** The aspects that the crop may take, best first. A free view follows its reference. */
function aspectsFor(shot: Shot, { reference }: Standard): number[] {
  if (shot.viewRatio !== 'free') return [ASPECTS[shot.viewRatio]];
  const whole = aspectOf(frameSize(shot.source, shot.edit.turn));
  return reference ? [aspectOf(cropSize(reference, ownCrop(reference))), whole] : [whole];
}

/** The crop that places the product as the standard does. It always holds the whole product. */
export function autoFrame(shot: Shot, standard: Standard): Framing | Unsure {
  const { measures } = shot;
  if (!measures.subject || !measures.reach) return { unsure: 'Couldn’t find the product' };
  const wanted = wantedPlacement(standard);
  if (!wanted) return { unsure: 'Couldn’t find the product in the reference' };

  const subject = withinPicture(inFrame(shot, measures.subject));
  const reach = withinPicture(inFrame(shot, measures.reach));
  if (subject.w === 0 || subject.h === 0) return { unsure: 'Straightening hides the product' };
  const frameAspect = aspectOf(frameSize(shot.source, shot.edit.turn));
  const widthFor = (box: Rect, shape: number): number => Math.max(box.w, box.h * shape);
  const shape = aspectsFor(shot, standard)
    .map((aspect) => aspect / frameAspect)
    .find((each) => widthFor(subject, each) <= Math.min(1, each) + 1e-9);
  if (!shape) return { unsure: `The product doesn’t fit a ${shot.viewRatio} crop` };

  const ideal = widthFor(subject, shape) / wanted.fill;
  const w = Math.min(1, shape, Math.max(ideal, widthFor(reach, shape)));
  const h = w / shape;
  const centre = centreOf(subject);
  const placed = { x: centre.x - wanted.centre.x * w, y: centre.y - wanted.centre.y * h, w, h };
  const crop = slideInside(cover(cover(placed, reach), subject));
  const miss = Math.max(
    Math.abs(w / ideal - 1),
    Math.abs(crop.x - placed.x) / w,
    Math.abs(crop.y - placed.y) / h,
  );
  return { crop, exact: miss < 0.03 };
}
