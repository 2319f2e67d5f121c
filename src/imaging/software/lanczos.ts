/** How far the kernel reaches each way, in output pixels. */
export const LOBES = 3;

/** The weights of one output pixel add up to this. */
export const WEIGHT_SUM = 256;

/** For each output pixel along one axis: its first source pixel, and `taps` whole weights. */
export interface Kernel {
  taps: number;
  starts: Int32Array;
  weights: Float64Array;
}

/** The last sliver of the outer lobe rounds to no weight at all. */
const REACH = LOBES - 0.2;

function lanczos(distance: number): number {
  if (Math.abs(distance) >= LOBES) return 0;
  const angle = Math.PI * distance;
  return angle === 0 ? 1 : (LOBES * Math.sin(angle) * Math.sin(angle / LOBES)) / (angle * angle);
}

/** Resamples `span` source pixels, starting at `from`, to `count`. `taps` is a multiple of 8. */
export function lanczosKernel(from: number, span: number, count: number): Kernel {
  const step = span / count;
  const width = Math.max(1, step);
  const taps = Math.ceil((2 * REACH * width) / 8) * 8;
  const starts = new Int32Array(count);
  const weights = new Float64Array(count * taps);
  for (let index = 0; index < count; index++) {
    const centre = from + (index + 0.5) * step - 0.5;
    const start = Math.floor(centre) + 1 - taps / 2;
    const row = weights.subarray(index * taps, (index + 1) * taps);
    let total = 0;
    for (let tap = 0; tap < taps; tap++)
      total += row[tap] = lanczos((start + tap - centre) / width);
    // Rounding the running sum, not each weight, keeps the total exact.
    for (let tap = 0, sum = 0, given = 0; tap < taps; tap++) {
      sum += (row[tap]! / total) * WEIGHT_SUM;
      given += row[tap] = Math.round(sum) - given;
    }
    starts[index] = start;
  }
  return { taps, starts, weights };
}
