import { clamp } from '@/domain/geometry';
import type { Pixels } from '@/domain/pixels';
import { mean, sum } from '@/domain/statistics';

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

/** The deviation of the Gaussian edge whose short and long changes have this ratio. */
function widthFor(ratio: number): number {
  const spread = clamp(SPAN * ratio, 1.02, 2.7) ** (8 / 3);
  return Math.sqrt((SPAN * SPAN - spread) / (3 * (spread - 1)));
}

/**
 * How wide the edges in the tiles are, in pixels. It compares the change over a short span with
 * that over a long one, so contrast and exposure cancel. Shake blurs one direction only, so the
 * worst of four counts as much as their mean.
 */
export function edgeWidth(tiles: Pixels[]): number | null {
  const byTile = tiles.map((tile) => {
    const smooth = smoothGreen(tile);
    return [1, tile.width, tile.width + 1, tile.width - 1].map((step) =>
      changes(smooth, tile, step),
    );
  });
  const ratios = [0, 1, 2, 3].map((direction) => {
    const sums = byTile.map((directions) => directions[direction]!);
    // Each tile's ratio, weighted by its contrast squared.
    const weighted = sum(sums.map(([short, long]) => (short * long) ** 0.25));
    return weighted / sum(sums.map(([, long]) => Math.sqrt(long)));
  });
  const ratio = (mean(ratios) + Math.min(...ratios)) / 2;
  return Number.isFinite(ratio) ? widthFor(ratio) : null;
}
