import { chain, clamp, invert, mapRect, outOf, type Affine, type Rect } from '@/domain/geometry';
import type { Box, Pixels } from '@/domain/pixels';
import { pictureToSource, type RenderPlan } from '@/domain/render-plan';
import { frameSize } from '@/domain/turn';
import type { Sample } from '../types';

/** The part of the source that a picture shows, unedited and unturned, at the picture's scale. */
export interface Plate {
  pixels: Pixels;
  /** In fractions of the source. */
  region: Rect;
}

/** Straightening resamples a second time, and stays sharp if it starts from a few more pixels. */
const STRAIGHTEN_EXCESS = 1.25;
/** The source pixels that resampling needs around a straightened crop. */
const STRAIGHTEN_MARGIN = 8;

/** The whole pixels of the picture that the photo covers. The rest is extended backdrop. */
export function photoBox({ crop, size }: RenderPlan): Box {
  const along = (start: number, span: number, pixels: number): [number, number] => {
    const from = clamp(Math.round((-start / span) * pixels), 0, pixels - 1);
    return [from, clamp(Math.round(((1 - start) / span) * pixels), from + 1, pixels) - from];
  };
  const [x, width] = along(crop.x, crop.w, size.width);
  const [y, height] = along(crop.y, crop.h, size.height);
  return { x, y, width, height };
}

/** A region of the source with enough pixels for the plan at any angle. */
export function sampleForTurning(plan: RenderPlan, { x, y, w, h }: Rect): Sample {
  const { source, turn, crop, size } = plan;
  const shown = size.width / (crop.w * frameSize(source, turn).width);
  const scale = Math.min(1, shown * STRAIGHTEN_EXCESS);
  const along = (start: number, span: number, pixels: number): [number, number] => {
    const from = Math.max(0, Math.floor(start * pixels) - STRAIGHTEN_MARGIN);
    return [from, Math.min(pixels, Math.ceil((start + span) * pixels) + STRAIGHTEN_MARGIN) - from];
  };
  const [left, width] = along(x, w, source.width);
  const [top, height] = along(y, h, source.height);
  return {
    region: {
      x: left / source.width,
      y: top / source.height,
      w: width / source.width,
      h: height / source.height,
    },
    size: { width: Math.ceil(width * scale), height: Math.ceil(height * scale) },
  };
}

/** What to read for a plan's plate. Unless it is straightened, its pixels are the picture's own. */
export function plateSample(plan: RenderPlan): Sample {
  const { x, y, width, height } = photoBox(plan);
  const region = mapRect(pictureToSource(plan), { x, y, w: width, h: height });
  if (plan.turn.straighten !== 0) return sampleForTurning(plan, region);
  const sideways = plan.turn.quarters % 2 === 1;
  return { region, size: sideways ? { width: height, height: width } : { width, height } };
}

/** Maps fractions of the source to pixels of the plate. */
export function sourceToPlate({ pixels, region }: Plate): Affine {
  return chain(invert(outOf(region)), [pixels.width, 0, 0, pixels.height, 0, 0]);
}
