import { clamp, WHOLE, type Size } from '@/domain/geometry';
import type { Sample } from '../types';
import type { Survey } from './survey';

const TILES = 24;
const TILE = 56;
/** The product's box is cut into this many zones each way, and each offers its best spot. */
const ZONES = 8;

/** Small squares at full resolution, spread over the product's strongest edges. */
export function chooseTiles({ subject, cells, evidence }: Survey, source: Size): Sample[] {
  const box = subject ?? WHOLE;
  const { columns, rows } = cells;
  const [stepX, stepY] = [cells.across.step, cells.down.step];
  const best = Array.from({ length: ZONES * ZONES }, () => ({ cell: 0, score: 0 }));
  const [left, top] = [Math.floor(box.x * columns), Math.floor(box.y * rows)];
  const [right, bottom] = [Math.ceil((box.x + box.w) * columns), Math.ceil((box.y + box.h) * rows)];
  for (let row = top; row < bottom; row++) {
    const zoneRow = ZONES * Math.floor(((row - top) * ZONES) / (bottom - top));
    for (let column = left; column < right; column++) {
      const cell = row * columns + column;
      const score = stepX[cell]! + stepY[cell]!;
      const zone = best[zoneRow + ((((column - left) * ZONES) / (right - left)) | 0)]!;
      if (score > zone.score) {
        zone.cell = cell;
        zone.score = score;
      }
    }
  }

  const size = { width: Math.min(TILE, source.width), height: Math.min(TILE, source.height) };
  // Whole source pixels, since resampling would blur what is being measured.
  const start = (index: number, count: number, length: number, side: number): number =>
    clamp(Math.round(((index + 0.5) / count) * length - side / 2), 0, length - side) / length;
  return best
    .filter(({ cell, score }) => score > 0 && (subject !== null || evidence.strength[cell]! > 1))
    .sort((a, b) => b.score - a.score)
    .slice(0, TILES)
    .map(({ cell }) => ({
      size,
      region: {
        x: start(cell % columns, columns, source.width, size.width),
        y: start(Math.floor(cell / columns), rows, source.height, size.height),
        w: size.width / source.width,
        h: size.height / source.height,
      },
    }));
}
