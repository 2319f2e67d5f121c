import type { Adjust } from './adjust';
import type { Size } from './geometry';
import { newPixels, type Pixels } from './pixels';

/*
 * Vignette and grain are small pictures that a painter lays over the crop, so that they look the
 * same at every size. A painter needs to know no more of them than `effectsOf` says.
 */

const VIGNETTE_CELLS = 64;
/** The middle stays clear up to this share of the way to a corner. */
const VIGNETTE_CLEAR = 0.35;
/** How much of its level a corner loses at the slider's end. */
const VIGNETTE_DEPTH = 0.6;

const GRAIN_CELLS = 128;
const GRAINS_ALONG_LONG_EDGE = 1000;
/** The most levels that grain adds to or takes from a mid-tone. */
const GRAIN_LEVELS = 48;

function greyTile(cells: number, levelAt: (x: number, y: number) => number): Pixels {
  const tile = newPixels({ width: cells, height: cells });
  for (let at = 0; at < cells * cells; at++) {
    tile.data.fill(levelAt(at % cells, Math.floor(at / cells)), at * 4, at * 4 + 3);
  }
  return tile;
}

function once(make: () => Pixels): () => Pixels {
  let made: Pixels | undefined;
  return () => (made ??= make());
}

export function smoothstep(share: number): number {
  const held = Math.min(1, Math.max(0, share));
  return held * held * (3 - 2 * held);
}

/** Numbers from 0 up to 1, the same ones on every run. */
export function seededRandom(): () => number {
  let state = 0x2545f491;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

/** Stretched over the picture: 0 where it is left alone, 255 in the corners. */
export const vignetteMask = once(() =>
  greyTile(VIGNETTE_CELLS, (x, y) => {
    const half = VIGNETTE_CELLS / 2;
    const out = Math.hypot(x + 0.5 - half, y + 0.5 - half) / (half * Math.SQRT2);
    return 255 * smoothstep((out - VIGNETTE_CLEAR) / (1 - VIGNETTE_CLEAR));
  }),
);

/** Repeated across the picture: noise about the middle level. */
export const grainTile = once(() => {
  const random = seededRandom();
  return greyTile(GRAIN_CELLS, () => 85 * (random() + random() + random()));
});

/**
 * With levels from 0 to 1, a pixel is multiplied by `1 - vignette × mask`. Then each channel gains
 * `grain × (tile - ½) × 4 × level × (1 - level)`, which leaves black and white pure.
 */
export interface Effects {
  vignette: number;
  grain: number;
  /** The size of a cell of the grain tile, in pixels of the picture. */
  grainSize: number;
}

export function effectsOf(adjust: Adjust, size: Size): Effects {
  'worklet';
  const grainSize = Math.max(size.width, size.height) / GRAINS_ALONG_LONG_EDGE;
  return {
    vignette: (adjust.vignette / 100) * VIGNETTE_DEPTH,
    // Grain finer than a pixel averages out.
    grain: (adjust.grain / 100) * ((2 * GRAIN_LEVELS) / 255) * Math.min(1, grainSize),
    grainSize,
  };
}
