import { toLinear } from '@/domain/srgb';
import { textAt, viewOf } from './bytes';

/** How to bring a photo's own colours into sRGB. */
export interface ColourSpace {
  /** The linear light of each of the 256 levels. */
  linear: number[];
  /** From the photo's linear red, green and blue to sRGB's, row by row. */
  matrix: number[];
}

/** From the XYZ of ICC profiles, whose white is D50, to linear sRGB. */
const XYZ_TO_SRGB = [
  [3.1338561, -1.6168667, -0.4906146],
  [-0.9787684, 1.9161415, 0.033454],
  [0.0719453, -0.2289914, 1.4052427],
];
const LEVELS = Array.from({ length: 256 }, (_, level) => level / 255);
/** The makers of sRGB profiles round differently. */
const SAME = 0.004;

function tagsOf(profile: Uint8Array): Map<string, Uint8Array> {
  const view = viewOf(profile);
  const tags = new Map<string, Uint8Array>();
  const end = Math.min(132 + 12 * view.getUint32(128), profile.length - 11);
  for (let at = 132; at < end; at += 12) {
    const start = view.getUint32(at + 4);
    tags.set(textAt(profile, at, 4), profile.subarray(start, start + view.getUint32(at + 8)));
  }
  return tags;
}

function fixedNumbers(tag: Uint8Array, from: number): number[] {
  const length = Math.floor((tag.length - from) / 4);
  return Array.from({ length }, (_, index) => viewOf(tag).getInt32(from + index * 4) / 65536);
}

function curveOf(tag: Uint8Array): (level: number) => number {
  const view = viewOf(tag);
  if (textAt(tag, 0, 4) === 'para') {
    const [g = 1, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0] = fixedNumbers(tag, 12);
    if (view.getUint16(8) < 3) return (x) => Math.max(0, a * x + b) ** g + c;
    return (x) => (x >= d ? (a * x + b) ** g + e : c * x + f);
  }
  const count = view.getUint32(8);
  if (count < 2) return (x) => x ** (count === 0 ? 1 : view.getUint16(12) / 256);
  const entry = (index: number): number => view.getUint16(12 + 2 * index) / 65535;
  return (x) => {
    const at = x * (count - 1);
    const below = Math.floor(at);
    return entry(below) + (entry(Math.ceil(at)) - entry(below)) * (at - below);
  };
}

/**
 * Reads an RGB profile of three primaries and a curve, which is what cameras and phones write. Any
 * other, such as CMYK, grey or a broken one, gives null and is left to the decoder.
 */
export function readColourSpace(profile: Uint8Array): ColourSpace | null {
  try {
    const tags = tagsOf(profile);
    const [curve, ...primaries] = ['gTRC', 'rXYZ', 'gXYZ', 'bXYZ'].map((name) => tags.get(name));
    if (textAt(profile, 16, 4) !== 'RGB ' || !curve || primaries.includes(undefined)) return null;
    const columns = primaries.map((tag) => fixedNumbers(tag!, 8));
    const matrix = XYZ_TO_SRGB.flatMap((row) =>
      columns.map((xyz) => row.reduce((sum, weight, axis) => sum + weight * xyz[axis]!, 0)),
    );
    const linear = LEVELS.map(curveOf(curve));
    return [...matrix, ...linear].every(Number.isFinite) ? { linear, matrix } : null;
  } catch {
    return null;
  }
}

export function isSrgb({ linear, matrix }: ColourSpace): boolean {
  return (
    matrix.every((value, index) => Math.abs(value - (index % 4 === 0 ? 1 : 0)) < SAME) &&
    linear.every((value, level) => Math.abs(value - toLinear(level / 255)) < SAME)
  );
}
