import { differenceCiede2000 } from 'culori';
import sharp from 'sharp';
import type { Size } from '@/domain/geometry';
import type { Pixels, Rgb } from '@/domain/pixels';

const ciede2000 = differenceCiede2000();
/** Enough for a mean to settle, and quick. */
const MOST_SAMPLES = 20_000;

/** Decodes a picture with sharp: upright, in sRGB, on white, and resized if a size is given. */
export async function pixelsOf(bytes: Uint8Array, size?: Size): Promise<Pixels> {
  const upright = sharp(bytes).autoOrient().flatten({ background: 'white' }).toColourspace('srgb');
  const sized = size ? upright.resize(size.width, size.height, { fit: 'fill' }) : upright;
  const { data, info } = await sized.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

function colourOf({ data }: Pixels, index: number): Rgb {
  return [data[index * 4]!, data[index * 4 + 1]!, data[index * 4 + 2]!];
}

/** The colour at a point given in fractions of the picture. */
export function colourAt(pixels: Pixels, x: number, y: number): Rgb {
  const { width, height } = pixels;
  return colourOf(pixels, Math.floor(y * height) * width + Math.floor(x * width));
}

/** CIEDE2000 between two 8-bit sRGB colours. */
export function deltaE(first: Rgb, second: Rgb): number {
  const colour = ([r, g, b]: Rgb) => ({ mode: 'rgb' as const, r: r / 255, g: g / 255, b: b / 255 });
  return ciede2000(colour(first), colour(second));
}

/** Mean CIEDE2000 between two pictures of one size, over pixels spread evenly across them. */
export function meanDeltaE(first: Pixels, second: Pixels): number {
  if (first.width !== second.width || first.height !== second.height) {
    throw new Error(`${first.width}×${first.height} is not ${second.width}×${second.height}`);
  }
  const total = first.width * first.height;
  const count = Math.min(total, MOST_SAMPLES);
  let sum = 0;
  for (let sample = 0; sample < count; sample++) {
    // Steps of the golden ratio never fall into one column, as a whole stride can.
    const index = count === total ? sample : Math.floor(((sample * 0.6180339887) % 1) * total);
    sum += deltaE(colourOf(first, index), colourOf(second, index));
  }
  return sum / count;
}
