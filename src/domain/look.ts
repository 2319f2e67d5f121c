import type { Adjust } from './adjust';
import type { Look } from './edit';
import type { Rgb } from './pixels';
import { toEncoded, toLinear } from './srgb';

/** Stops of gain at the end of each slider. Warmth moves red and blue apart by twice its own. */
export const EXPOSURE_STOPS = 2;
const WARMTH_STOPS = 0.4;
const TINT_STOPS = 0.3;
/** The slope through middle grey doubles or halves this many times at the slider's end. */
const CONTRAST_STOPS = 0.7;
const MIDDLE_GREY = 0.18;
/** Light below this level is scaled exactly. Above it a gain eases off towards white. */
export const SHOULDER = 0.7;
/** A channel above this level may have clipped in the camera, and then says nothing of colour. */
const BLOWN = 0.92;
const LUMA: Rgb = [0.2126, 0.7152, 0.0722];

/** The part of a look that the three curves hold. */
export type Tone = Pick<Look, 'balance' | 'adjust'>;

/** The gains of balance, warmth, tint and exposure together, in linear light. */
export function toneGains({ balance, adjust }: Tone): Rgb {
  'worklet';
  const warm = 2 ** ((adjust.warmth / 100) * WARMTH_STOPS);
  const green = 2 ** ((-adjust.tint / 100) * TINT_STOPS);
  const brightness = LUMA[0] * warm + LUMA[1] * green + LUMA[2] / warm;
  const gain = 2 ** ((adjust.exposure / 100) * EXPOSURE_STOPS) / brightness;
  const [r, g, b] = balance ?? [1, 1, 1];
  return [r * warm * gain, g * green * gain, (b / warm) * gain];
}

/**
 * Scales linear light. A gain above 1 bends at the shoulder, with no kink, to reach white only at
 * white, so highlights keep their detail. A gain below 1 rises at the very top to `white`, which
 * all channels share, so blown highlights stay neutral.
 */
function applyGain(light: number, gain: number, white: number): number {
  'worklet';
  const scaled = light * gain;
  if (gain < 1) {
    const blown = Math.max(0, light - BLOWN) / (1 - BLOWN);
    return scaled + (white - gain) * blown * blown;
  }
  if (scaled <= SHOULDER) return scaled;
  const over = (scaled - SHOULDER) / (1 - SHOULDER);
  const bend = 1 - (1 - SHOULDER) / (gain - SHOULDER);
  return SHOULDER + ((1 - SHOULDER) * over) / (1 + bend * over);
}

/** The gain that takes `from` to `to` through the curve, both in linear light and below white. */
export function gainBetween(from: number, to: number): number {
  if (to <= SHOULDER && from <= BLOWN) return to / from;
  let [low, high] = [1 / 64, 64];
  for (let step = 0; step < 32; step++) {
    const gain = Math.sqrt(low * high);
    if (applyGain(from, gain, Math.min(1, gain)) < to) low = gain;
    else high = gain;
  }
  return low;
}

/** An S-curve that leaves black, middle grey and white where they are. */
function applyContrast(encoded: number, contrast: number): number {
  'worklet';
  const slope = 2 ** ((contrast / 100) * CONTRAST_STOPS);
  const pivot = toEncoded(MIDDLE_GREY);
  return encoded < pivot
    ? pivot * (encoded / pivot) ** slope
    : 1 - (1 - pivot) * (Math.max(0, 1 - encoded) / (1 - pivot)) ** slope;
}

function throughCurve(encoded: number, gain: number, white: number, contrast: number): number {
  'worklet';
  return applyContrast(toEncoded(applyGain(toLinear(encoded), gain, white)), contrast);
}

/** What the curves make of one colour. Both are sRGB from 0 to 255, not rounded. */
export function applyTone(tone: Tone, colour: Rgb): Rgb {
  const gains = toneGains(tone);
  const white = Math.min(1, Math.max(...gains));
  return gains.map(
    (gain, channel) =>
      255 * throughCurve(colour[channel]! / 255, gain, white, tone.adjust.contrast),
  ) as Rgb;
}

/** The three curves as 256 opaque RGBA pixels: entry `n` holds what level `n` becomes. */
export function toneCurves(tone: Tone): Uint8Array {
  'worklet';
  const gains = toneGains(tone);
  const white = Math.min(1, Math.max(...gains));
  const table = new Uint8Array(256 * 4).fill(255);
  for (let level = 0; level < 256; level++) {
    for (let channel = 0; channel < 3; channel++) {
      const value = throughCurve(level / 255, gains[channel]!, white, tone.adjust.contrast);
      table[level * 4 + channel] = Math.round(255 * value);
    }
  }
  return table;
}

export function hasTone({ balance, adjust }: Tone): boolean {
  const { exposure, warmth, tint, contrast }: Adjust = adjust;
  return balance !== null || [exposure, warmth, tint, contrast].some((value) => value !== 0);
}
