import { clamp, mapPoint, type Affine, type Size } from '@/domain/geometry';
import { newPixels, wordsOf, type Box, type Pixels } from '@/domain/pixels';

/** A quarter turn reads down columns. Blocks of this size keep them in the processor's cache. */
const BLOCK = 64;

function isWhole(value: number): boolean {
  return Math.abs(value - Math.round(value)) < 1e-4;
}

/** Copies pixels that the mapping only moves, turns by quarters or mirrors. */
function shuffle(from: Pixels, matrix: Affine, to: Pixels, box: Box): void {
  const [a, b, c, d] = matrix.map(Math.round) as [number, number, number, number];
  const corner = mapPoint(matrix, { x: box.x + 0.5, y: box.y + 0.5 });
  const origin = Math.floor(corner.y) * from.width + Math.floor(corner.x);
  const [stepX, stepY] = [a + b * from.width, c + d * from.width];
  const [source, target] = [wordsOf(from), wordsOf(to)];
  for (let left = 0; left < box.width; left += BLOCK) {
    const count = Math.min(BLOCK, box.width - left);
    for (let y = 0; y < box.height; y++) {
      let read = origin + y * stepY + left * stepX;
      const start = (box.y + y) * to.width + box.x + left;
      for (let at = start; at < start + count; at++, read += stepX) target[at] = source[read]!;
    }
  }
}

/** Catmull-Rom's weights for the four pixels around a point `t` past the second. */
function cubicWeights(t: number, weights: Float64Array): void {
  weights[0] = ((2 - t) * t - 1) * t * 0.5;
  weights[1] = ((3 * t - 5) * t * t + 2) * 0.5;
  weights[2] = ((4 - 3 * t) * t + 1) * t * 0.5;
  weights[3] = (t - 1) * t * t * 0.5;
}

function warp(from: Pixels, [a, b, c, d, e, f]: Affine, to: Pixels, box: Box): void {
  const source = wordsOf(from);
  const { width, height } = from;
  const [across, down] = [new Float64Array(4), new Float64Array(4)];
  for (let y = box.y; y < box.y + box.height; y++) {
    for (let x = box.x; x < box.x + box.width; x++) {
      const u = a * (x + 0.5) + c * (y + 0.5) + e - 0.5;
      const v = b * (x + 0.5) + d * (y + 0.5) + f - 0.5;
      const left = Math.floor(u);
      const top = Math.floor(v);
      cubicWeights(u - left, across);
      cubicWeights(v - top, down);
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let row = 0; row < 4; row++) {
        const start = clamp(top + row - 1, 0, height - 1) * width;
        for (let column = 0; column < 4; column++) {
          const word = source[start + clamp(left + column - 1, 0, width - 1)]!;
          const weight = down[row]! * across[column]!;
          red += (word & 255) * weight;
          green += ((word >> 8) & 255) * weight;
          blue += ((word >> 16) & 255) * weight;
        }
      }
      const at = (y * to.width + x) * 4;
      to.data[at] = red;
      to.data[at + 1] = green;
      to.data[at + 2] = blue;
    }
  }
}

/**
 * Fills `box` of a new picture, reading `from` where `matrix` maps each pixel. When that would
 * change nothing, the result is `from` itself.
 */
export function place(
  from: Pixels,
  matrix: Affine,
  size: Size,
  box: Box = { x: 0, y: 0, ...size },
): Pixels {
  const whole = matrix.every(isWhole);
  const unmoved = matrix.every((value, index) => Math.round(value) === (index % 3 === 0 ? 1 : 0));
  if (whole && unmoved && from.width === size.width && from.height === size.height) return from;
  const to = newPixels(size);
  (whole ? shuffle : warp)(from, matrix, to, box);
  return to;
}
