export interface Random {
  /** Uniform from `min` up to `max`. */
  between(min: number, max: number): number;
  pick<T>(items: readonly T[]): T;
  /** Roughly normal, with a mean of 0 and a deviation of 1. */
  normal(): number;
}

/** A well-mixed number from 0 up to 1 for each integer. */
function hash(value: number): number {
  let h = Math.imul(value ^ (value >>> 16), 0x45d9f3b);
  h = Math.imul(h ^ (h >>> 16), 0x45d9f3b);
  return ((h ^ (h >>> 16)) >>> 0) / 2 ** 32;
}

export function seeded(seed: number): Random {
  let state = Math.floor(hash(seed + 1) * 2 ** 31);
  const next = (): number => hash(state++);
  return {
    between: (min, max) => min + next() * (max - min),
    pick: (items) => items[Math.floor(next() * items.length)]!,
    normal: () => (next() + next() + next() - 1.5) * 2,
  };
}

const TILE = 256;

/** Smooth noise from -1 to 1, with features about one unit wide. */
export function smoothNoise(random: Random): (x: number, y: number) => number {
  const lattice = Float32Array.from({ length: TILE * TILE }, () => random.between(-1, 1));
  const at = (x: number, y: number): number => lattice[(y & (TILE - 1)) * TILE + (x & (TILE - 1))]!;
  const { floor } = Math;
  return (x, y) => {
    const left = floor(x);
    const top = floor(y);
    const u = (x - left) ** 2 * (3 - 2 * (x - left));
    const v = (y - top) ** 2 * (3 - 2 * (y - top));
    const upper = at(left, top) * (1 - u) + at(left + 1, top) * u;
    const lower = at(left, top + 1) * (1 - u) + at(left + 1, top + 1) * u;
    return upper * (1 - v) + lower * v;
  };
}
