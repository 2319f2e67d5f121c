import type { Size } from './geometry';

export const MAX_EDGES = [1200, 2000] as const;
export type MaxEdge = (typeof MAX_EDGES)[number];

/** The pixels wanted along one edge of a picture. */
export interface EdgeTarget {
  edge: 'long' | 'short';
  pixels: number;
}

export interface OutputSize extends Size {
  /** The cropped source is smaller than the target, and nothing is upscaled. */
  limitedBySource: boolean;
}

export function outputSize(cropped: Size, target: EdgeTarget): OutputSize {
  const pick = target.edge === 'long' ? Math.max : Math.min;
  const available = pick(cropped.width, cropped.height);
  const scale = Math.min(1, target.pixels / available);
  return {
    width: Math.max(1, Math.round(cropped.width * scale)),
    height: Math.max(1, Math.round(cropped.height * scale)),
    limitedBySource: Math.round(available) < target.pixels,
  };
}
