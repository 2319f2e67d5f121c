import { cropSize } from './crop';
import type { Edit, Look } from './edit';
import { chain, outOf, type Affine, type Rect, type Size } from './geometry';
import type { Dimension } from './size-photo';
import { outputSize } from './sizing';
import { frameToSource, type Turn } from './turn';

/** All that fixes a picture's pixels, given its original. Equal plans give equal pictures. */
export interface RenderPlan {
  /** The upright original's size. */
  source: Size;
  turn: Turn;
  /** In fractions of the frame. Beyond 0 to 1 the backdrop is extended. */
  crop: Rect;
  look: Look;
  /** Dimension lines to draw on top. */
  dimensions: Dimension[];
  size: Size;
}

export interface JpegPlan extends RenderPlan {
  /** 1 to 100. */
  quality: number;
  /** Lowers the quality, no further than `minQuality`, until the file fits. */
  budget?: { maxBytes: number; minQuality: number };
}

/** Plans a crop of an edited photo with at most `longEdge` pixels along its long edge. */
export function planPicture(source: Size, edit: Edit, crop: Rect, longEdge: number): RenderPlan {
  const cropped = cropSize({ source, edit }, crop);
  const { width, height } = outputSize(cropped, { edge: 'long', pixels: longEdge });
  return {
    source: { width: source.width, height: source.height },
    turn: edit.turn,
    crop,
    look: edit.look,
    dimensions: [],
    size: { width, height },
  };
}

/** Maps pixels of the picture to fractions of the source. */
export function pictureToSource({ source, turn, crop, size }: RenderPlan): Affine {
  'worklet';
  return chain(
    [1 / size.width, 0, 0, 1 / size.height, 0, 0],
    outOf(crop),
    frameToSource(source, turn),
  );
}
