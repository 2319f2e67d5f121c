import { quantile } from '@/domain/statistics';
import type { Cells } from './cells';
import type { Surface } from './surface';

/** How much each cell looks like part of a product. */
export interface Evidence {
  /** Contrast over the most that the backdrop's texture gives. Above 1 is worth following. */
  strength: Float32Array;
  /** The sharpest step in each cell, in 8-bit levels. */
  contrast: Uint8Array;
  /** The backdrop's usual step, in 8-bit levels. */
  grain: number;
}

/** The least contrast that counts on a perfectly smooth backdrop, in 8-bit levels. */
const FAINTEST = { light: 4, dark: 5, step: 11 };
/** How far above the backdrop's upper quartile a cell must stand. */
const MARGIN = 2.1;

export function weighEvidence(cells: Cells, { novelty, rim }: Surface): Evidence {
  const { across, down } = cells;
  const usual = (plane: Uint8Array, share: number): number =>
    quantile(
      rim.map((cell) => plane[cell]!),
      share,
    );
  // Each axis and polarity has its own limit: wood grain is dark lines that run one way.
  const scale = (plane: Uint8Array, faintest: number): number => {
    const quartile = Math.min(usual(plane, 0.75), 2 * usual(plane, 0.45) + 1);
    return 1 / Math.hypot(faintest, MARGIN * quartile);
  };
  const { light: lightX, dark: darkX, step: stepX } = across;
  const { light: lightY, dark: darkY, step: stepY } = down;
  const perLightX = scale(lightX, FAINTEST.light);
  const perLightY = scale(lightY, FAINTEST.light);
  const perDarkX = scale(darkX, FAINTEST.dark);
  const perDarkY = scale(darkY, FAINTEST.dark);
  const perStepX = scale(stepX, FAINTEST.step);
  const perStepY = scale(stepY, FAINTEST.step);

  const { max } = Math;
  const strength = new Float32Array(novelty.length);
  const contrast = new Uint8Array(novelty.length);
  for (let cell = 0; cell < novelty.length; cell++) {
    const x = stepX[cell]!;
    const y = stepY[cell]!;
    const best = max(
      lightX[cell]! * perLightX,
      lightY[cell]! * perLightY,
      darkX[cell]! * perDarkX,
      darkY[cell]! * perDarkY,
      x * perStepX,
      y * perStepY,
    );
    strength[cell] = novelty[cell]! > 1 ? best * 1.5 : best;
    contrast[cell] = x > y ? x : y;
  }
  return { strength, contrast, grain: usual(contrast, 0.5) };
}
