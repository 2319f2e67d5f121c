import { clamp } from '@/domain/geometry';
import { wordsOf, type Pixels } from '@/domain/pixels';
import { toEncoded } from '@/domain/srgb';
import type { ColourSpace } from '../header/colour-space';

/** Linear light in whole steps, fine enough to tell sRGB's darkest levels apart. */
const STEPS = 8192;

/** Has room on both sides for colours that sRGB cannot show, which it clips. */
const ENCODED = Uint8Array.from({ length: 4 * STEPS }, (_, index) =>
  Math.round(255 * toEncoded(clamp(index / STEPS - 1.5, 0, 1))),
);

/** Converts to sRGB in place. */
export function convertColours(pixels: Pixels, { linear, matrix }: ColourSpace): void {
  const [rr, rg, rb, gr, gg, gb, br, bg, bb] = matrix.map((weight) =>
    Math.round(weight * 4096),
  ) as Nine;
  const light = Int32Array.from(linear, (value) => Math.round(value * STEPS));
  const lift = (1.5 * STEPS + 0.5) * 4096;
  const words = wordsOf(pixels);
  for (let at = 0; at < words.length; at++) {
    const word = words[at]!;
    const r = light[word & 255]!;
    const g = light[(word >> 8) & 255]!;
    const b = light[(word >> 16) & 255]!;
    words[at] =
      ENCODED[(rr * r + rg * g + rb * b + lift) >> 12]! |
      (ENCODED[(gr * r + gg * g + gb * b + lift) >> 12]! << 8) |
      (ENCODED[(br * r + bg * g + bb * b + lift) >> 12]! << 16) |
      (255 << 24);
  }
}

type Nine = [number, number, number, number, number, number, number, number, number];
