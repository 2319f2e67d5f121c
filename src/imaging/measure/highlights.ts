import { CELL } from './cells';
import type { Survey } from './survey';

const WHITE = 250;

/** The share of the product that is burnt out. On a burnt-out backdrop it cannot be told: 0. */
export function blownShare({ parts, cells, backdrop }: Survey): number {
  const { luma, width, columns } = cells;
  if (backdrop.patches.some((patch) => patch && Math.min(...patch) >= WHITE - 3)) return 0;
  let seen = 0;
  let blown = 0;
  for (const { blob } of parts.slice(0, 2)) {
    for (let i = 0; i < blob.cells.length; i++, seen += 2) {
      const cell = blob.cells[i]!;
      const column = cell % columns;
      const corner = (((cell - column) / columns) * width + column) * CELL;
      if (luma[corner]! >= WHITE) blown++;
      if (luma[corner + 2 * width + 2]! >= WHITE) blown++;
    }
  }
  return seen > 0 ? blown / seen : 0;
}
