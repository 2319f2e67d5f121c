import { NO_ADJUST } from '../adjust';
import { applyTone, type Tone } from '../look';
import { PATCHES } from '../measures';
import type { Rgb } from '../pixels';
import { median } from '../statistics';
import type { Finding } from './finding';
import { isUnsure, type Shot } from './shot';
import {
  castOf,
  lightGains,
  matchBackdrop,
  OTHER_BACKDROP,
  pairPatches,
  type PatchPair,
} from './true-colour';

/** The least difference worth a word, in stops. */
const NOTICED = { exposure: 0.24, warmth: 0.17, green: 0.09, uneven: 0.45 };

const AMOUNTS: [upTo: number, words: string][] = [
  [0.42, 'A third of a stop'],
  [0.58, 'Half a stop'],
  [0.83, 'Two thirds of a stop'],
  [1.2, 'One stop'],
  [1.75, 'A stop and a half'],
];

function stopsInWords(stops: number): string {
  return AMOUNTS.find(([upTo]) => stops < upTo)?.[1] ?? `${Math.round(stops)} stops`;
}

function toned(pairs: PatchPair[], tone: Tone): PatchPair[] {
  return pairs.map((pair) => ({ ...pair, own: applyTone(tone, pair.own) }));
}

function castFindings(pairs: PatchPair[], than: string): Finding[] {
  // These gains would mend the photo, so it errs the other way.
  const { exposure, warmth, green } = castOf(lightGains(pairs));
  const findings: Finding[] = [];
  const add = (kind: Finding['kind'], short: string, words: string): void => {
    findings.push({ kind, area: 'lighting', short, text: `${words} than ${than}`, fix: 'colour' });
  };
  if (Math.abs(exposure) >= NOTICED.exposure) {
    const amount = stopsInWords(Math.abs(exposure));
    if (exposure > 0) add('exposure', 'Dark', `${amount} darker`);
    else add('exposure', 'Bright', `${amount} brighter`);
  }
  if (Math.abs(warmth) >= NOTICED.warmth) {
    if (warmth > 0) add('warmth', 'Cool', 'Cooler and bluer');
    else add('warmth', 'Warm', 'Warmer and yellower');
  }
  if (Math.abs(green) >= NOTICED.green + 0.12 * Math.abs(warmth)) {
    if (green > 0) add('tint', 'Pink', 'Pinker');
    else add('tint', 'Green', 'Greener');
  }
  return findings;
}

const SIDES = ['top', 'right', 'bottom', 'left'] as const;

function unevenFindings(pairs: PatchPair[], { edit: { turn } }: Shot): Finding[] {
  const depths = (index: number): number[] => {
    const [x, y] = [index % PATCHES, Math.floor(index / PATCHES)];
    return [y, PATCHES - 1 - x, PATCHES - 1 - y, x];
  };
  const lack = SIDES.map((_, side) => {
    const along = pairs.filter(({ index }) => depths(index)[side]! < 2);
    return along.length < 4
      ? NaN
      : median(along.map((pair) => castOf(lightGains([pair])).exposure));
  });
  const darkSide = lack.findIndex((stops, side) => stops - lack[(side + 2) % 4]! >= NOTICED.uneven);
  if (darkSide < 0) return [];
  const turned = (darkSide + turn.quarters) % 4;
  const side = SIDES[turn.flip ? (4 - turned) % 4 : turned];
  const text = `The backdrop is darker at the ${side}: add light there`;
  return [{ kind: 'uneven', area: 'background', short: 'Uneven', text, fix: null }];
}

/** How a shot's light and backdrop differ from another's. `than` names the other. */
export function checkLight(shot: Shot, other: Shot, than: string): Finding[] {
  const { look } = shot.edit;
  // A whitened backdrop is meant to differ.
  if (look.whiten) return [];
  const [own, wanted] = [shot.measures.backdrop, other.measures.backdrop];
  const match = matchBackdrop(own, wanted);
  if (isUnsure(match) && match.unsure === OTHER_BACKDROP) {
    const text = `The backdrop is a different colour or texture from ${than}`;
    return [{ kind: 'backdrop', area: 'background', short: 'Backdrop', text, fix: null }];
  }
  const raw = pairPatches(own, wanted);
  const brightest = (pick: (pair: PatchPair) => Rgb): number =>
    median(raw.map((pair) => Math.max(...pick(pair))));
  // On black, one level is a large share of the light.
  if (
    raw.length < 4 ||
    Math.max(
      brightest((p) => p.own),
      brightest((p) => p.wanted),
    ) < 24
  )
    return [];

  const pairs = raw.map((pair) => ({ ...pair, wanted: applyTone(other.edit.look, pair.wanted) }));
  // Sliders on a photo that matches without them are the maker's style, not a fault.
  const unstyled = castFindings(toned(pairs, { ...look, adjust: NO_ADJUST }), than);
  const casts = unstyled.length > 0 ? castFindings(toned(pairs, look), than) : [];
  const mendable = !isUnsure(match) && String(match.balance) !== String(look.balance);
  return [
    ...casts.map((finding) => (mendable ? finding : { ...finding, fix: null })),
    ...unevenFindings(raw, shot),
  ];
}
