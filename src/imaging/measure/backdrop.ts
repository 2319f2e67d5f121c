import { PATCHES, type Measures } from '@/domain/measures';
import type { Rgb } from '@/domain/pixels';
import { mean, median, quantile } from '@/domain/statistics';
import type { Cells } from './cells';
import type { Evidence } from './evidence';
import type { Surface } from './surface';

/** A patch with less bare backdrop than this share is left out. */
const LEAST_BARE = 0.3;
/** A plain backdrop's limits: its grain in levels, and how far its rim departs from a smooth fit. */
const PLAIN = { grain: 9, blotch: 0.075 };

function readPatches(cells: Cells, surface: Surface, marks: Uint8Array): (Rgb | null)[] {
  const { columns, rows, red, green, blue } = cells;
  const { lift, novelty } = surface;
  const limit = 0.04 + 4 * surface.mottle;
  return Array.from({ length: PATCHES * PATCHES }, (_, patch) => {
    const edge = (index: number, count: number): number => Math.round((index * count) / PATCHES);
    const [x, y] = [patch % PATCHES, Math.floor(patch / PATCHES)];
    const [left, right] = [edge(x, columns), edge(x + 1, columns)];
    const [top, bottom] = [edge(y, rows), edge(y + 1, rows)];
    let [r, g, b, count] = [0, 0, 0, 0];
    for (let row = top; row < bottom; row++) {
      for (let cell = row * columns + left, end = cell + right - left; cell < end; cell++) {
        if (marks[cell] === 1 || novelty[cell]! > 1) continue;
        const light = lift[cell]!;
        if (light > limit || light < -limit) continue;
        r += red[cell]!;
        g += green[cell]!;
        b += blue[cell]!;
        count++;
      }
    }
    if (count <= LEAST_BARE * (right - left) * (bottom - top)) return null;
    return [r, g, b].map((total) => Math.round((10 * total) / count) / 10) as Rgb;
  });
}

export function readBackdrop(
  cells: Cells,
  surface: Surface,
  { grain }: Evidence,
  marks: Uint8Array,
): Measures['backdrop'] {
  const { rim, lift } = surface;
  const blotch = quantile(
    rim.map((cell) => Math.abs(lift[cell]!)),
    0.85,
  );
  const clutter = mean(rim.map((cell) => marks[cell]!));
  return {
    plain: grain <= PLAIN.grain && blotch <= PLAIN.blotch && clutter < 0.2,
    texture: grain / (24 + median(rim.map((cell) => cells.green[cell]!))),
    patches: readPatches(cells, surface, marks),
  };
}
