import { median } from '@/domain/statistics';
import type { Cells } from './cells';

/** How each cell's colour departs from the bare backdrop's at that place. */
export interface Surface {
  /** The logarithm of its brightness over the backdrop's. A shadow is negative. */
  lift: Float32Array;
  /** Above 1 where neither shadow nor the backdrop's own variation explains its colour. */
  novelty: Float32Array;
  /** The usual size of `lift` on the backdrop. */
  mottle: number;
  /** Cells along the picture's border, where the backdrop is most likely to show. */
  rim: number[];
}

const RIM = 0.14;
const PROBES = 320;
const TERMS = 5;
/** The offset keeps the noise of dark cells from looking like colour. */
const LOG = Float32Array.from({ length: 256 }, (_, level) => Math.log(level + 24));

interface Probe {
  cell: number;
  terms: number[];
  /** Brightness, warmth and greenness. */
  values: number[];
}

function solve(matrix: number[][]): number[][] {
  matrix.forEach((pivot, i) => {
    for (const row of matrix) {
      if (row === pivot) continue;
      const factor = row[i]! / pivot[i]!;
      for (let k = i; k < row.length; k++) row[k]! -= factor * pivot[k]!;
    }
  });
  return [0, 1, 2].map((value) => matrix.map((row, i) => row[TERMS + value]! / row[i]!));
}

/** Least squares for a tilted bowl, which covers side light and dark corners, for each value. */
function fitBowl(probes: Probe[]): number[][] {
  const matrix = Array.from({ length: TERMS }, () => new Array<number>(TERMS + 3).fill(0));
  for (const { terms, values } of probes) {
    for (let i = 0; i < TERMS; i++) {
      const row = matrix[i]!;
      const term = terms[i]!;
      for (let k = 0; k < TERMS; k++) row[k]! += term * terms[k]!;
      for (let k = 0; k < 3; k++) row[TERMS + k]! += term * values[k]!;
    }
  }
  // Leans towards flat, so that a few probes cannot swing the bowl.
  matrix.forEach((row, i) => (row[i]! += i === 0 ? 1e-6 : 0.5));
  return solve(matrix);
}

function residuals(probes: Probe[], bowl: number[][]): number[][] {
  return bowl.map(([a, b, c, d, e], value) =>
    probes.map(({ terms: t, values }) =>
      Math.abs(values[value]! - a! - b! * t[1]! - c! * t[2]! - d! * t[3]! - e! * t[4]!),
    ),
  );
}

export function fitSurface({ columns, rows, red, green, blue }: Cells): Surface {
  const spacing = Math.max(1, Math.round(Math.sqrt((columns * rows) / PROBES)));
  const probes: Probe[] = [];
  const rimProbes: Probe[] = [];
  for (let row = spacing >> 1; row < rows; row += spacing) {
    for (let column = spacing >> 1; column < columns; column += spacing) {
      const cell = row * columns + column;
      const x = (2 * column + 1) / columns - 1;
      const y = (2 * row + 1) / rows - 1;
      const r = LOG[red[cell]!]!;
      const g = LOG[green[cell]!]!;
      const b = LOG[blue[cell]!]!;
      const values = [(r + g + b) / 3, r - b, g - (r + b) / 2];
      const probe = { cell, terms: [1, x, y, x * x, y * y], values };
      probes.push(probe);
      if (Math.max(Math.abs(x), Math.abs(y)) > 1 - 2 * RIM) rimProbes.push(probe);
    }
  }

  let bowl = [0, 1, 2].map((i) => [median(rimProbes.map(({ values }) => values[i]!)), 0, 0, 0, 0]);
  let spread = residuals(rimProbes, bowl).map(median);
  for (let round = 0; round < 2; round++) {
    const [lift, warm, tint] = residuals(probes, bowl) as [number[], number[], number[]];
    const [maxLift, maxWarm, maxTint] = spread.map((usual) => 4 * usual + 0.02);
    const bare = probes.filter(
      (_, i) => lift[i]! < maxLift! && warm[i]! < maxWarm! && tint[i]! < maxTint!,
    );
    bowl = fitBowl(bare);
    spread = residuals(rimProbes, bowl).map(median);
  }

  const [mottle, warmSpread, tintSpread] = spread as [number, number, number];
  const alongX = bowl.map(([, b, , d]) =>
    Float32Array.from({ length: columns }, (_, column) => {
      const x = (2 * column + 1) / columns - 1;
      return b! * x + d! * x * x;
    }),
  );
  const [liftX, warmX, tintX] = alongX as [Float32Array, Float32Array, Float32Array];
  const warmLimit = 0.05 + 5 * warmSpread;
  const tintLimit = 0.03 + 5 * tintSpread;
  const liftLimit = 0.12 + 5 * mottle;
  const lift = new Float32Array(columns * rows);
  const novelty = new Float32Array(columns * rows);
  for (let row = 0, cell = 0; row < rows; row++) {
    const y = (2 * row + 1) / rows - 1;
    const alongY = bowl.map(([a, , c, , e]) => a! + c! * y + e! * y * y);
    const [liftY, warmY, tintY] = alongY as [number, number, number];
    for (let column = 0; column < columns; column++, cell++) {
      const r = LOG[red[cell]!]!;
      const g = LOG[green[cell]!]!;
      const b = LOG[blue[cell]!]!;
      const light = (r + g + b) / 3 - liftY - liftX[column]!;
      // A shadow is lit by the sky or the room, so it may be bluer or warmer.
      const shade = light < 0 ? -light : 0;
      const warm = (r - b - warmY - warmX[column]!) / (warmLimit + 0.4 * shade);
      const tint = (g - (r + b) / 2 - tintY - tintX[column]!) / (tintLimit + 0.08 * shade);
      const tone = light / (light < 0 ? liftLimit + 0.6 : liftLimit);
      lift[cell] = light;
      novelty[cell] = warm * warm + tint * tint + tone * tone;
    }
  }
  return { lift, novelty, mottle, rim: rimProbes.map(({ cell }) => cell) };
}
