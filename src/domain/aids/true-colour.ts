import { gainBetween } from '../look';
import type { Measures } from '../measures';
import { perChannel, type Rgb } from '../pixels';
import { toLinear } from '../srgb';
import { median } from '../statistics';
import type { Unsure } from './shot';

type Backdrop = Measures['backdrop'];

/** A patch of backdrop in a photo, and the same place in its reference. Both are sRGB. */
export interface PatchPair {
  index: number;
  own: Rgb;
  wanted: Rgb;
}

/** Gains in stops: `warmth` is red over blue, and `green` is green over both. */
export interface Cast {
  exposure: number;
  warmth: number;
  green: number;
}

export interface Balance {
  balance: Rgb;
}

const LEAST_PATCHES = 4;
/** Levels outside these say nothing of the light. */
const USABLE = { from: 6, to: 253 };
/** No change of lamp or exposure goes further than this, in stops. */
const LIGHT = { exposure: 3, warmth: 2.3, green: 0.3, greenPerWarmth: 0.12 };
/** How far the product may be pushed past its true level to lift a bright backdrop to the mark. */
const OVERSHOOT = 1.03;

const linear = (level: number): number => toLinear(Math.max(1, level) / 255);
const luminance = ([r, g, b]: Rgb): number => 0.2126 * r + 0.7152 * g + 0.0722 * b;

export function castOf(gains: Rgb): Cast {
  const [r, g, b] = gains.map(Math.log2) as Rgb;
  return { exposure: Math.log2(luminance(gains)), warmth: r - b, green: g - (r + b) / 2 };
}

function couldBeLight({ exposure, warmth, green }: Cast): boolean {
  return (
    Math.abs(exposure) <= LIGHT.exposure &&
    Math.abs(warmth) <= LIGHT.warmth &&
    Math.abs(green) <= LIGHT.green + LIGHT.greenPerWarmth * Math.abs(warmth)
  );
}

/** Like is compared with like: a close-up shows only corners, which a lens darkens. */
export function pairPatches(own: Backdrop, wanted: Backdrop): PatchPair[] {
  return own.patches.flatMap((patch, index) => {
    const other = wanted.patches[index];
    return patch && other ? [{ index, own: patch, wanted: other }] : [];
  });
}

/** The pairs that did not clip in this channel, or all of them when too few are left. */
function unclipped(pairs: PatchPair[], channel: 0 | 1 | 2): PatchPair[] {
  const kept = pairs.filter(
    ({ own, wanted }) => Math.max(own[channel], wanted[channel]) < USABLE.to,
  );
  return kept.length >= LEAST_PATCHES ? kept : pairs;
}

/** How much more light the reference's backdrop has. The median ignores shadows and strays. */
export function lightGains(pairs: PatchPair[]): Rgb {
  return perChannel((c) =>
    median(unclipped(pairs, c).map(({ own, wanted }) => linear(wanted[c]) / linear(own[c]))),
  );
}

export const OTHER_BACKDROP = 'The backdrop is not the reference’s';

function sameTexture(own: Backdrop, wanted: Backdrop): boolean {
  const [finer, coarser] = [own, wanted].sort((a, b) => a.texture - b.texture) as [
    Backdrop,
    Backdrop,
  ];
  return !finer.plain || coarser.plain || coarser.texture < 5 * finer.texture + 0.06;
}

/** The gains that bring a photo's backdrop to the reference's. The product has no say. */
export function matchBackdrop(own: Backdrop, wanted: Backdrop): Balance | Unsure {
  const pairs = pairPatches(own, wanted);
  if (pairs.length < LEAST_PATCHES) return { unsure: 'Too little backdrop shows' };
  const from = perChannel((c) => median(pairs.map((pair) => pair.own[c])));
  const to = perChannel((c) => median(pairs.map((pair) => pair.wanted[c])));
  if (Math.min(Math.max(...from), Math.max(...to)) < 2 * USABLE.from) {
    return { unsure: 'The backdrop is too dark to measure' };
  }
  const burnt = pairs.filter((pair) => Math.min(...pair.own) >= USABLE.to).length;
  if (pairs.length - burnt < LEAST_PATCHES && Math.min(...to) < USABLE.to) {
    return { unsure: 'The backdrop is burnt out to white' };
  }

  const gains = lightGains(pairs);
  const cast = castOf(gains);
  // Grain alone proves little, since focus and noise change it.
  const recoloured = Math.abs(cast.warmth) > 0.5 || Math.abs(cast.exposure) > 0.5;
  if (!couldBeLight(cast) || (recoloured && !sameTexture(own, wanted))) {
    return { unsure: OTHER_BACKDROP };
  }
  const balance = perChannel((c) => {
    const level = linear(from[c]);
    const through = gainBetween(level, Math.min(0.99, level * gains[c]));
    return gains[c] > 1 ? Math.max(gains[c], Math.min(through, gains[c] * OVERSHOOT)) : gains[c];
  });
  return { balance };
}

/** Gives `gains` the brightness that `like` has, as seen on `colour`. */
export function keepBrightness(gains: Rgb, like: Rgb | null, colour: Rgb): Rgb {
  const lit = (by: Rgb | null): number =>
    luminance(perChannel((c) => linear(colour[c]) * (by?.[c] ?? 1)));
  return perChannel((c) => (gains[c] * lit(like)) / lit(gains));
}

/** The balance that turns a colour of the original grey, at the brightness that it has now. */
export function neutralise(colour: Rgb, current: Rgb | null): Balance | Unsure {
  if (Math.max(...colour) >= USABLE.to)
    return { unsure: 'That spot is too bright. Tap a duller one' };
  if (Math.max(...colour) < 30) return { unsure: 'That spot is too dark. Tap a lighter one' };
  const gains = keepBrightness(
    perChannel((c) => 1 / linear(colour[c])),
    null,
    colour,
  );
  if (!couldBeLight({ ...castOf(gains), exposure: 0 })) {
    return { unsure: 'That spot has a colour of its own. Tap something white or grey' };
  }
  return { balance: keepBrightness(gains, current, colour) };
}

/** The backdrop's usual colour, or null when none shows. */
export function backdropColour({ patches }: Backdrop): Rgb | null {
  const seen = patches.filter((patch) => patch !== null);
  return seen.length > 0 ? perChannel((c) => median(seen.map((patch) => patch[c]))) : null;
}

/** The balance that gives a photo's backdrop the hue that `picked` gave another's. */
export function followNeutral(
  own: Backdrop,
  current: Rgb | null,
  picked: { backdrop: Backdrop; balance: Rgb },
): Balance | Unsure {
  const match = matchBackdrop(own, picked.backdrop);
  const colour = backdropColour(own);
  if ('unsure' in match || !colour) return { unsure: 'Its backdrop is not like this photo’s' };
  const gains = perChannel((c) => match.balance[c] * picked.balance[c]);
  return { balance: keepBrightness(gains, current, colour) };
}
