import type { Cells } from './cells';

/** Cells that touch, by side or corner. The bounds are cells too, and inclusive. */
export interface Blob {
  cells: Int32Array;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function findBlobs(marks: Uint8Array, { columns, rows }: Cells): Blob[] {
  const waiting = marks.slice();
  const queue = new Int32Array(marks.length);
  const blobs: Blob[] = [];
  let end = 0;
  for (let seed = waiting.indexOf(1); seed >= 0; seed = waiting.indexOf(1, seed)) {
    const start = end;
    let left = columns;
    let right = 0;
    let bottom = 0;
    waiting[seed] = 0;
    queue[end++] = seed;
    for (let next = start; next < end; next++) {
      const cell = queue[next]!;
      const column = cell % columns;
      const row = (cell - column) / columns;
      if (column < left) left = column;
      if (column > right) right = column;
      if (row > bottom) bottom = row;
      const before = column > 0 ? 1 : 0;
      const after = column < columns - 1 ? 1 : 0;
      const last = row < rows - 1 ? cell + columns : cell;
      for (let line = row > 0 ? cell - columns : cell; line <= last; line += columns) {
        for (let other = line - before; other <= line + after; other++) {
          if (waiting[other] === 0) continue;
          waiting[other] = 0;
          queue[end++] = other;
        }
      }
    }
    const top = Math.floor(seed / columns);
    blobs.push({ cells: queue.subarray(start, end), left, top, right, bottom });
  }
  return blobs;
}
