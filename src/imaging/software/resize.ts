import { clamp, type Size } from '@/domain/geometry';
import { wordsOf, type Box, type Pixels } from '@/domain/pixels';
import type { Bitmap } from '@/platform/codec/types';
import { lanczosKernel, WEIGHT_SUM, type Kernel } from './lanczos';

/*
 * Lanczos resampling on all three channels at once. A double holds 53 exact bits, so a pixel is kept
 * as red + green·2¹⁷ + blue·2³⁴, and one multiplication by a whole weight serves all three. Each
 * 17-bit lane has 8 bits for the weight and 9 for the level with its overshoot.
 */
const GREEN = 2 ** 17;
const BLUE = 2 ** 34;
/** Keeps every lane positive under the kernel's negative lobes. */
const LIFT = 128;
/** What a sum starts from: the lift, and half a level so that the result is rounded. */
const START = (LIFT + 0.5) * WEIGHT_SUM * (1 + GREEN + BLUE);
/** Cuts a sum, just under green's level, into two parts that each fit an integer. */
const CUT = GREEN * WEIGHT_SUM;

const LEVEL = Int32Array.from({ length: 512 }, (_, lifted) => clamp(lifted - LIFT, 0, 255));
const AS_RED = Float64Array.from(LEVEL);
const AS_GREEN = AS_RED.map((level) => level * GREEN);
const AS_BLUE = AS_RED.map((level) => level * BLUE);
const BLUES = AS_BLUE.slice(LIFT, LIFT + 256);

/** Source rows are fetched this many at a time, so that a large photo is never copied whole. */
const BAND = 128;

function pack(words: Int32Array, from: number, count: number, row: Float64Array, to: number): void {
  for (let x = 0; x < count; x++) {
    const word = words[(from + x) | 0]!;
    row[(to + x) | 0] = ((word & 255) | ((word & 0xff00) << 9)) + BLUES[(word >> 16) & 255]!;
  }
}

/** Adds eight rows, weighted, to `sums`. */
function addRows(rows: Float64Array[], weights: Float64Array, sums: Float64Array): void {
  const [a, b, c, d, e, f, g, h] = rows as Eight<Float64Array>;
  const [wa, wb, wc, wd, we, wf, wg, wh] = weights as unknown as Eight<number>;
  for (let x = 0; x < sums.length; x++) {
    const first = a[x]! * wa + b[x]! * wb + (c[x]! * wc + d[x]! * wd);
    sums[x]! += first + (e[x]! * we + f[x]! * wf + (g[x]! * wg + h[x]! * wh));
  }
}

type Eight<T> = [T, T, T, T, T, T, T, T];

/** Rounds sums to packed pixels, and leaves them ready for the next row. */
function settle(sums: Float64Array, row: Float64Array): void {
  for (let x = 0; x < sums.length; x++) {
    const sum = sums[x]!;
    const high = (sum / CUT) | 0;
    row[x] = AS_RED[(sum >> 8) & 511]! + AS_GREEN[high & 511]! + AS_BLUE[high >> 17]!;
    sums[x] = START;
  }
}

function resizeRow(row: Float64Array, kernel: Kernel, out: Int32Array): void {
  const { taps, starts, weights: w } = kernel;
  const first = starts[0]!;
  for (let x = 0, k = 0; x < out.length; x++) {
    let sum = START;
    for (let at = starts[x]! - first, end = k + taps; k < end; k += 8, at += 8) {
      sum +=
        row[at]! * w[k]! +
        row[at + 1]! * w[k + 1]! +
        (row[at + 2]! * w[k + 2]! + row[at + 3]! * w[k + 3]!) +
        (row[at + 4]! * w[k + 4]! +
          row[at + 5]! * w[k + 5]! +
          (row[at + 6]! * w[k + 6]! + row[at + 7]! * w[k + 7]!));
    }
    const high = (sum / CUT) | 0;
    out[x] =
      LEVEL[(sum >> 8) & 511]! |
      (LEVEL[high & 511]! << 8) |
      (LEVEL[high >> 17]! << 16) |
      (255 << 24);
  }
}

/** The pixels that a kernel reads, and those of them that exist. */
function reachOf(
  { starts, taps }: Kernel,
  limit: number,
): { count: number; from: number; to: number } {
  const [first, end] = [starts[0]!, starts.at(-1)! + taps];
  return { count: end - first, from: clamp(first, 0, limit - 1), to: clamp(end, 1, limit) };
}

/** Resamples a box of the bitmap, which need not lie on whole pixels. Past its edges they repeat. */
export async function resize(bitmap: Bitmap, box: Box, size: Size): Promise<Pixels> {
  const across = lanczosKernel(box.x, box.width, size.width);
  const down = lanczosKernel(box.y, box.height, size.height);
  const columns = reachOf(across, bitmap.width);
  const lastRow = reachOf(down, bitmap.height).to;
  const width = columns.to - columns.from;
  const margin = clamp(columns.from - across.starts[0]!, 0, columns.count - width);

  const pixels = { ...size, data: new Uint8ClampedArray(size.width * size.height * 4) };
  const out = wordsOf(pixels);
  const rows = Array.from({ length: down.taps }, () => new Float64Array(width));
  const sums = new Float64Array(width).fill(START);
  const settled = new Float64Array(columns.count);
  let band: { y: number; end: number; words: Int32Array } = { y: 0, end: 0, words: out };

  for (let y = 0, next = down.starts[0]!; y < size.height; y++) {
    for (; next < down.starts[y]! + down.taps; next++) {
      const at = clamp(next, 0, bitmap.height - 1);
      if (at >= band.end) {
        const height = Math.min(BAND, lastRow - at);
        const words = wordsOf(await bitmap.read({ x: columns.from, y: at, width, height }));
        band = { y: at, end: at + height, words };
      }
      const oldest = rows.shift()!;
      pack(band.words, (at - band.y) * width, width, oldest, 0);
      rows.push(oldest);
    }
    for (let tap = 0; tap < down.taps; tap += 8) {
      addRows(rows.slice(tap, tap + 8), down.weights.subarray(y * down.taps + tap), sums);
    }
    settle(sums, settled.subarray(margin));
    settled.fill(settled[margin]!, 0, margin).fill(settled[margin + width - 1]!, margin + width);
    resizeRow(settled, across, out.subarray(y * size.width, (y + 1) * size.width));
  }
  return pixels;
}
