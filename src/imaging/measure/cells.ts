import type { Pixels } from '@/domain/pixels';

/** A cell's side, in pixels. Only this file visits every pixel; the rest works on cells. */
export const CELL = 4;
/** Each pixel is compared with those this far away, so a wire up to 3 pixels wide is a ridge. */
const REACH = 2;

/** The strongest contrast in each cell along one axis, in 8-bit levels. */
export interface Contrast {
  /** Lighter than both neighbours, as a wire that catches the light is. */
  light: Uint8Array;
  /** Darker than both neighbours. */
  dark: Uint8Array;
  /** Any sharp change. Gradients and soft shadows hardly register. */
  step: Uint8Array;
}

export interface Cells {
  columns: number;
  rows: number;
  /** Each cell's mean colour. */
  red: Uint8Array;
  green: Uint8Array;
  blue: Uint8Array;
  across: Contrast;
  down: Contrast;
  /** Every pixel's brightness. */
  luma: Uint8Array;
  width: number;
  height: number;
}

function readContrast(
  { luma, width, height, columns, rows }: Omit<Cells, 'across' | 'down'>,
  stride: number,
): Contrast {
  const light = new Uint8Array(columns * rows);
  const dark = new Uint8Array(columns * rows);
  const step = new Uint8Array(columns * rows);
  const offset = stride * REACH;
  // Walks every other line along the axis: an edge that crosses one line crosses the next too.
  const nextLine = stride === 1 ? 2 * width : 2;
  const length = stride === 1 ? width : height;
  for (let row = 0, cell = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++, cell++) {
      const position = (stride === 1 ? column : row) * CELL;
      const from = position === 0 ? REACH : 0;
      const to = position + CELL + REACH > length ? length - position - REACH : CELL;
      let line = (row * width + column) * CELL;
      let lightest = 0;
      let darkest = 0;
      let sharpest = 0;
      for (let pass = 0; pass < CELL / 2; pass++, line += nextLine) {
        for (let i = line + from * stride, end = line + to * stride; i < end; i += stride) {
          const here = luma[i]!;
          const a = here - luma[i - offset]!;
          const b = here - luma[i + offset]!;
          const bend = a + b;
          if (bend > 0) {
            if (bend > sharpest) sharpest = bend;
            if (a > lightest && b > lightest) lightest = a < b ? a : b;
          } else {
            if (-bend > sharpest) sharpest = -bend;
            if (a < darkest && b < darkest) darkest = a > b ? a : b;
          }
        }
      }
      light[cell] = lightest;
      dark[cell] = -darkest;
      step[cell] = sharpest > 255 ? 255 : sharpest;
    }
  }
  return { light, dark, step };
}

/** Sums a picture up in cells. Pixels past the last whole cell are left out. */
export function readCells({ data, width, height }: Pixels): Cells {
  const columns = Math.floor(width / CELL);
  const rows = Math.floor(height / CELL);
  const luma = new Uint8Array(width * height);
  const red = new Uint8Array(columns * rows);
  const green = new Uint8Array(columns * rows);
  const blue = new Uint8Array(columns * rows);
  // One read for a pixel, and one sum for red and blue: without a JIT every operation counts.
  const aligned = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, width * height);
  for (let row = 0, cell = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++, cell++) {
      let redBlues = 0;
      let greens = 0;
      for (let y = 0, line = (row * width + column) * CELL; y < CELL; y++, line += width) {
        for (let i = line, end = line + CELL; i < end; i++) {
          const word = words[i]!;
          const redBlue = word & 0xff00ff;
          const g = (word >> 8) & 255;
          luma[i] = ((redBlue & 255) + (redBlue >> 16) + g + g) >> 2;
          redBlues += redBlue;
          greens += g;
        }
      }
      red[cell] = ((redBlues & 0xffff) + 8) >> 4;
      green[cell] = (greens + 8) >> 4;
      blue[cell] = ((redBlues >> 16) + 8) >> 4;
    }
  }
  const grid = { columns, rows, red, green, blue, luma, width, height };
  return { ...grid, across: readContrast(grid, 1), down: readContrast(grid, width) };
}
