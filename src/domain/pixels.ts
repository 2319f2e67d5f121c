import type { Point, Size } from './geometry';

export type Rgb = [red: number, green: number, blue: number];

export function perChannel(valueOf: (channel: 0 | 1 | 2) => number): Rgb {
  return [valueOf(0), valueOf(1), valueOf(2)];
}

/** Opaque 8-bit sRGB pixels as RGBA, row by row. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

/** A rectangle in pixels. */
export interface Box extends Point, Size {}

/** Black pixels. Writes to them are rounded and clamped. */
export function newPixels({ width, height }: Size): Pixels {
  const pixels = { width, height, data: new Uint8ClampedArray(width * height * 4) };
  wordsOf(pixels).fill(0xff000000);
  return pixels;
}

/** The same memory with one word a pixel, red in the lowest byte. */
export function wordsOf({ data, width, height }: Pixels): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, width * height);
}
