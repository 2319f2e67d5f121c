import type { Part } from '@/domain/measures';
import { findBlobs, type Blob } from './blobs';
import type { Cells } from './cells';
import type { Evidence } from './evidence';
import { boxOf } from './outline';
import type { Surface } from './surface';

const MOST_PARTS = 32;
/** Past this strength a cell is no more likely to be product, only more contrasty. */
const CERTAIN = 7;
const LEAST = { cells: 4, weight: 3 };

export interface FoundPart extends Part {
  blob: Blob;
}

function weigh(blob: Blob, cells: Cells, { novelty }: Surface, { strength }: Evidence): number {
  const { columns, rows } = cells;
  let weight = 0;
  for (let i = 0; i < blob.cells.length; i++) {
    const cell = blob.cells[i]!;
    const column = cell % columns;
    const x = (2 * column + 1) / columns - 1;
    const y = ((2 * (cell - column)) / columns + 1) / rows - 1;
    const out = x * x > y * y ? x * x : y * y;
    const value = strength[cell]!;
    const detail = value > CERTAIN ? CERTAIN - 1 : value > 1 ? value - 1 : 0;
    weight += (novelty[cell]! > 1 ? detail + 1 : detail) * (1 - out * out * out);
  }
  return weight;
}

/** The things that stand out from the backdrop, heaviest first. */
export function findParts(
  marks: Uint8Array,
  cells: Cells,
  surface: Surface,
  evidence: Evidence,
): FoundPart[] {
  return findBlobs(marks, cells)
    .filter((blob) => blob.cells.length >= LEAST.cells)
    .map((blob) => ({ blob, weight: weigh(blob, cells, surface, evidence) }))
    .filter(({ weight }) => weight >= LEAST.weight)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_PARTS)
    .map(({ blob, weight }) => ({
      blob,
      weight: Math.round(weight),
      box: boxOf(blob, cells, evidence.contrast),
      atEdge:
        blob.left === 0 ||
        blob.top === 0 ||
        blob.right === cells.columns - 1 ||
        blob.bottom === cells.rows - 1,
    }));
}
