import type { Cells } from './cells';
import type { Evidence } from './evidence';
import type { Surface } from './surface';

const WINDOW = 4;
/** Strengths in this band are common in texture, and rare along anything else. */
const FAINT = { from: 0.6, to: 2 };

/**
 * Marks the cells that stand out. Texture is coarser where it is in focus, so the bar rises where
 * faint cells crowd: a wire is a line of them, never a field.
 */
export function markStandingOut(
  { columns, rows }: Cells,
  { novelty }: Surface,
  { strength }: Evidence,
): Uint8Array {
  const stride = columns + 1;
  const faintBefore = new Int32Array(stride * (rows + 1));
  const { from, to } = FAINT;
  for (let row = 0, cell = 0; row < rows; row++) {
    for (let column = 0, inRow = 0, i = (row + 1) * stride + 1; column < columns; column++) {
      const value = strength[cell++]!;
      if (value > from && value < to) inRow++;
      faintBefore[i] = faintBefore[i++ - stride]! + inRow;
    }
  }

  const { min, max } = Math;
  const marks = new Uint8Array(columns * rows);
  for (let row = 0, cell = 0; row < rows; row++) {
    const top = max(0, row - WINDOW);
    const bottom = min(rows, row + WINDOW + 1);
    for (let column = 0; column < columns; column++, cell++) {
      const value = strength[cell]!;
      if (value >= to || novelty[cell]! > 4) marks[cell] = 1;
      else if (value > 1) {
        const left = max(0, column - WINDOW);
        const right = min(columns, column + WINDOW + 1);
        const faint =
          faintBefore[bottom * stride + right]! -
          faintBefore[bottom * stride + left]! -
          faintBefore[top * stride + right]! +
          faintBefore[top * stride + left]!;
        const crowd = faint / ((bottom - top) * (right - left));
        if (value > 0.55 + 1.6 * crowd) marks[cell] = 1;
      }
    }
  }
  return marks;
}
