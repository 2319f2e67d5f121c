import type { Size } from './geometry';

export type Rgb = [red: number, green: number, blue: number];

/** Opaque 8-bit sRGB pixels as RGBA, row by row. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}
