import type { Pixels } from '@/domain/pixels';
import type { Bitmap } from './types';

function flattenOnWhite(data: Uint8Array): void {
  for (let at = 0; at < data.length; at += 4) {
    const clear = 1 - data[at + 3]! / 255;
    if (clear === 0) continue;
    for (let index = at; index < at + 4; index++) {
      data[index] = Math.round(data[index]! + (255 - data[index]!) * clear);
    }
  }
}

/** RGBA rows in memory, `stride` bytes apart, with straight alpha. */
export function pixelBitmap(pixels: Pixels, stride = pixels.width * 4): Bitmap {
  return {
    width: pixels.width,
    height: pixels.height,
    scale: 1,
    async read({ x, y, width, height }) {
      const data = new Uint8Array(width * height * 4);
      for (let row = 0; row < height; row++) {
        const start = (y + row) * stride + x * 4;
        data.set(pixels.data.subarray(start, start + width * 4), row * width * 4);
      }
      flattenOnWhite(data);
      return { width, height, data };
    },
    close: () => undefined,
  };
}
