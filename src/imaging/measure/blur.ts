import type { Pixels } from '@/domain/pixels';
import { mean } from '@/domain/statistics';

/** The long span, in steps of the short one. */
const SPAN = 4;

/** Green, summed over 3×3 with weights 1-2-1, which takes out most noise and little of an edge. */
function smoothGreen({ data, width, height }: Pixels): Int16Array {
  const count = width * height;
  const across = new Int16Array(count);
  const smooth = new Int16Array(count);
  for (let i = 1, before = data[1]!, here = data[5]!; i < count - 1; i++) {
    const after = data[4 * i + 5]!;
    across[i] = before + here + here + after;
    before = here;
    here = after;
  }
  for (let i = width; i < count - width; i++) {
    smooth[i] = across[i - width]! + 2 * across[i]! + across[i + width]!;
  }
  return smooth;
}

/**
 * Sums the fourth power of the change over a short and a long span in one direction. So high a
 * power listens to edges alone: noise is everywhere, but small.
 */
function changes(smooth: Int16Array, { width, height }: Pixels, step: number): [number, number] {
  const far = step * SPAN;
  let short = 0;
  let long = 0;
  for (let y = SPAN + 1; y < height - SPAN - 1; y += 2) {
    // Alternate lines start a pixel later, so that no straight edge is always stepped over.
    const first = y * width + SPAN + 1 + ((y >> 1) & 1);
    for (let i = first, end = (y + 1) * width - SPAN - 1; i < end; i += 2) {
      const near = smooth[i + step]! - smooth[i - step]!;
      const wide = smooth[i + far]! - smooth[i - far]!;
      short += near * near * near * near;
      long += wide * wide * wide * wide;
    }
  }
  return [short, long];
}

export function rawBlur(tiles: Pixels[]): number[][][] {
  return tiles.map((tile) => {
    const smooth = smoothGreen(tile);
    return [1, tile.width, tile.width + 1, tile.width - 1].map((s) => changes(smooth, tile, s));
  });
}
