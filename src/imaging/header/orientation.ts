import { chain, mapRect, type Affine, type Size } from '@/domain/geometry';
import type { Box } from '@/domain/pixels';
import type { Sample } from '../types';
import type { FullHeader } from './read-header';

/** Maps fractions of the upright picture to fractions of the stored one, by EXIF orientation. */
const UPRIGHT_TO_STORED: Affine[] = [
  [1, 0, 0, 1, 0, 0],
  [-1, 0, 0, 1, 1, 0],
  [-1, 0, 0, -1, 1, 1],
  [1, 0, 0, -1, 0, 1],
  [0, 1, 1, 0, 0, 0],
  [0, -1, 1, 0, 0, 1],
  [0, -1, -1, 0, 1, 1],
  [0, 1, -1, 0, 1, 0],
];

/** A sample as it lies in decoded pixels that have not been turned upright. */
export interface StoredSample {
  /** What to resize. */
  box: Box;
  size: Size;
  /** Maps pixels of the upright sample to pixels of the resized box. */
  upright: Affine;
}

/** Pixels that keep their size are copied whole, since a shift by part of one would blur them. */
function snapped(start: number, span: number, count: number): [number, number] {
  return Math.abs(span - count) < 1
    ? [Math.round(start + (span - count) / 2), count]
    : [start, span];
}

/** `scale` is the decoded pixels for each of the file's. */
export function storedSample(
  { stored, orientation }: Pick<FullHeader, 'stored' | 'orientation'>,
  { region, size }: Sample,
  scale: number,
): StoredSample {
  const toStored = UPRIGHT_TO_STORED[orientation - 1]!;
  const turned = orientation > 4 ? { width: size.height, height: size.width } : size;
  const rect = mapRect(
    chain(toStored, [stored.width * scale, 0, 0, stored.height * scale, 0, 0]),
    region,
  );
  const [x, width] = snapped(rect.x, rect.w, turned.width);
  const [y, height] = snapped(rect.y, rect.h, turned.height);
  return {
    box: { x, y, width, height },
    size: { width: turned.width, height: turned.height },
    upright: chain([1 / size.width, 0, 0, 1 / size.height, 0, 0], toStored, [
      turned.width,
      0,
      0,
      turned.height,
      0,
      0,
    ]),
  };
}
