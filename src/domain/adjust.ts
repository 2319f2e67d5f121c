import * as v from 'valibot';

export const ADJUSTMENTS = {
  exposure: { label: 'Exposure', min: -100, max: 100 },
  warmth: { label: 'Warmth', min: -100, max: 100 },
  tint: { label: 'Tint', min: -100, max: 100 },
  contrast: { label: 'Contrast', min: -100, max: 100 },
  grain: { label: 'Grain', min: 0, max: 100 },
  vignette: { label: 'Vignette', min: 0, max: 100 },
} as const;

export type AdjustKey = keyof typeof ADJUSTMENTS;
export type Adjust = Record<AdjustKey, number>;

export const ADJUST_KEYS = Object.keys(ADJUSTMENTS) as AdjustKey[];

function forEveryKey<T>(make: (key: AdjustKey) => T): Record<AdjustKey, T> {
  return Object.fromEntries(ADJUST_KEYS.map((key) => [key, make(key)])) as Record<AdjustKey, T>;
}

export const adjustSchema = v.object(
  forEveryKey((key) =>
    v.pipe(
      v.number(),
      v.integer(),
      v.minValue<number, number>(ADJUSTMENTS[key].min),
      v.maxValue<number, number>(ADJUSTMENTS[key].max),
    ),
  ),
);

export const NO_ADJUST: Adjust = forEveryKey(() => 0);

export function isAdjusted(adjust: Adjust): boolean {
  return ADJUST_KEYS.some((key) => adjust[key] !== 0);
}
