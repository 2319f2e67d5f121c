import type { Rect } from '@/domain/geometry';
import type { Blob } from './blobs';
import { CELL, type Cells } from './cells';

/** How far into a blob's outermost cells its true edge is looked for, in pixels. */
const DEPTH = 2 * CELL;

/** Where an edge starts in a run of pixels that goes inwards from `start`, or null. */
function firstEdge(luma: Uint8Array, start: number, stride: number, floor: number): number | null {
  const steps: number[] = [];
  for (let depth = 0, i = start; depth < DEPTH; depth++, i += stride) {
    steps.push(Math.abs(luma[i]! - luma[i - stride]!));
  }
  const steepest = Math.max(...steps);
  return steepest < floor ? null : steps.findIndex((step) => step >= 0.6 * steepest);
}

/** A blob's box to the pixel, in fractions. Cells alone overstate it by a cell or so. */
export function boxOf(blob: Blob, grid: Cells, contrast: Uint8Array): Rect {
  const { columns, rows, luma, width, height } = grid;
  const inset = (outer: number, limit: number, sideways: boolean, inwards: 1 | -1): number => {
    const size = sideways ? blob.right - blob.left : blob.bottom - blob.top;
    if (outer === limit || size < 4) return 0;
    const stride = sideways ? 1 : width;
    const along = sideways ? width : 1;
    let least = CELL + 1;
    for (const cell of blob.cells) {
      const column = cell % columns;
      const row = (cell - column) / columns;
      if ((sideways ? column : row) !== outer) continue;
      const corner = (row * width + column) * CELL + (inwards < 0 ? (CELL - 1) * stride : 0);
      for (let line = 0; line < CELL; line++) {
        const depth = firstEdge(luma, corner + line * along, inwards * stride, contrast[cell]! / 3);
        if (depth !== null && depth < least) least = depth;
      }
    }
    return least;
  };
  const left = blob.left * CELL + inset(blob.left, 0, true, 1);
  const top = blob.top * CELL + inset(blob.top, 0, false, 1);
  const right = (blob.right + 1) * CELL - inset(blob.right, columns - 1, true, -1);
  const bottom = (blob.bottom + 1) * CELL - inset(blob.bottom, rows - 1, false, -1);
  return {
    x: left / width,
    y: top / height,
    w: (right - left) / width,
    h: (bottom - top) / height,
  };
}
