import { slideInside } from '@/domain/crop';
import { rectAround, WHOLE, type Point, type Size } from '@/domain/geometry';
import { MEASURES_VERSION, type Measures } from '@/domain/measures';
import type { Rgb } from '@/domain/pixels';
import { median } from '@/domain/statistics';
import type { LocalFile } from '@/platform/files/types';
import type { Renderer, RenderOptions } from '../types';
import { edgeWidth } from './blur';
import { blownShare } from './highlights';
import { overviewSize, survey } from './survey';
import { chooseTiles } from './tiles';

type Sampler = Pick<Renderer, 'sample'>;

/** Reads a photo twice: small, to find the product, then its edges at full resolution. */
export async function measurePhoto(
  renderer: Sampler,
  file: LocalFile,
  source: Size,
  options?: RenderOptions,
): Promise<Measures> {
  const whole = { region: WHOLE, size: overviewSize(source) };
  const [overview] = await renderer.sample(file, [whole], options);
  const found = survey(overview!);
  const tiles = chooseTiles(found, source);
  return {
    version: MEASURES_VERSION,
    subject: found.subject,
    reach: found.reach,
    parts: found.parts.map(({ box, weight, atEdge }) => ({ box, weight, atEdge })),
    backdrop: found.backdrop,
    blown: blownShare(found),
    blur: tiles.length > 0 ? edgeWidth(await renderer.sample(file, tiles, options)) : null,
  };
}

/** The side of the square that a tap reads, as a share of the long edge. */
const FINGERTIP = 0.02;

/** The usual colour around a point of the original. Specks and glints have no say. */
export async function colourAround(
  renderer: Sampler,
  file: LocalFile,
  { width, height }: Size,
  point: Point,
): Promise<Rgb> {
  const side = Math.min(FINGERTIP * Math.max(width, height), width, height);
  const region = slideInside(rectAround(point, side / width, side / height));
  const [pixels] = await renderer.sample(file, [{ region, size: { width: 8, height: 8 } }]);
  return [0, 1, 2].map((channel) =>
    median(pixels!.data.filter((_, i) => i % 4 === channel)),
  ) as Rgb;
}
