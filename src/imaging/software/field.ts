import { clamp, type Size } from '@/domain/geometry';
import type { Pixels } from '@/domain/pixels';

/** Gives one row of a picture as numbers. The result is good until the next call. */
export type RowReader = (y: number) => Float32Array;

/** Reads the first `channels` of a small picture enlarged bilinearly, as a GPU would. */
function enlarged(
  field: Pixels,
  channels: number,
  width: number,
  cell: Size,
  repeat: boolean,
): RowReader {
  const held = (index: number, count: number): number =>
    repeat ? (index + count) % count : clamp(index, 0, count - 1);
  const widen = (row: number): Float32Array => {
    const values = new Float32Array(width * channels);
    const start = held(row, field.height) * field.width;
    for (let x = 0; x < width; x++) {
      const u = (x + 0.5) / cell.width - 0.5;
      const left = Math.floor(u);
      const first = (start + held(left, field.width)) * 4;
      const second = (start + held(left + 1, field.width)) * 4;
      for (let channel = 0; channel < channels; channel++) {
        const from = field.data[first + channel]!;
        values[x * channels + channel] = from + (field.data[second + channel]! - from) * (u - left);
      }
    }
    return values;
  };

  const widened: Float32Array[] = [];
  const rowAt = (row: number): Float32Array => (widened[held(row, field.height)] ??= widen(row));
  const result = new Float32Array(width * channels);
  return (y) => {
    const v = (y + 0.5) / cell.height - 0.5;
    const top = Math.floor(v);
    const [upper, lower, share] = [rowAt(top), rowAt(top + 1), v - top];
    for (let at = 0; at < result.length; at++)
      result[at] = upper[at]! + (lower[at]! - upper[at]!) * share;
    return result;
  };
}

/** A field stretched over a picture of the given size. */
export function stretched(field: Pixels, channels: 1 | 3, size: Size): RowReader {
  const cell = { width: size.width / field.width, height: size.height / field.height };
  return enlarged(field, channels, size.width, cell, false);
}

/** A grey tile repeated across a picture, with cells of the given size. */
export function tiled(tile: Pixels, cellSize: number, size: Size): RowReader {
  return enlarged(tile, 1, size.width, { width: cellSize, height: cellSize }, true);
}
