import { aspectOf, fitInside, type Size } from '@/domain/geometry';
import type { Box } from '@/domain/pixels';
import { readableBytes } from '../header/bytes';
import { probe } from '../header/read-header';
import type { SheetCell } from '../types';
import type { Mark } from './marks';

/** A contact sheet as plain data: pictures on white, then marks. */
export interface Sheet {
  size: Size;
  quality: number;
  pictures: { jpeg: Uint8Array<ArrayBuffer>; box: Box }[];
  marks: Mark[];
}

const MAX_COLUMNS = 4;
const MAX_HEIGHT = 4096;
/** In pixels, unless the sheet has to shrink to `MAX_HEIGHT`. */
const CELL = 460;
const GAP = 28;
const MARGIN = 38;
const TITLE = 132;
const LABEL = 84;
const INK = '#26221e';
const SKIPPED = '#e2e2e2';

export async function layOutSheet(title: string, cells: SheetCell[]): Promise<Sheet> {
  const columns = Math.max(1, Math.min(MAX_COLUMNS, cells.length));
  const width = 2 * MARGIN + columns * (CELL + GAP) - GAP;
  const height = TITLE + Math.ceil(cells.length / columns) * (CELL + LABEL) + MARGIN / 2;
  const scale = Math.min(1, MAX_HEIGHT / height);
  const box = (x: number, y: number, w: number, h: number): Box => ({
    x: Math.round(x * scale),
    y: Math.round(y * scale),
    width: Math.round(w * scale),
    height: Math.round(h * scale),
  });
  const text = (words: string, within: Box, fontSize: number, bold: boolean): Mark => ({
    kind: 'text',
    text: words,
    box: within,
    fontSize: fontSize * scale,
    bold,
    colour: INK,
  });

  const marks = [text(title, box(MARGIN, 12, width - 2 * MARGIN, TITLE - 24), 40, true)];
  const pictures: Sheet['pictures'] = [];
  for (const [index, cell] of cells.entries()) {
    const x = MARGIN + (index % columns) * (CELL + GAP);
    const y = TITLE + Math.floor(index / columns) * (CELL + LABEL);
    marks.push(text(cell.label, box(x, y + CELL, CELL, LABEL - 10), 27, true));
    if ('jpeg' in cell) {
      const jpeg = new Uint8Array(cell.jpeg);
      const aspect = aspectOf(await probe(readableBytes(jpeg)));
      const { width: w, height: h } = fitInside(aspect, { width: CELL, height: CELL });
      pictures.push({ jpeg, box: box(x + (CELL - w) / 2, y + CELL - h, w, h) });
    } else {
      marks.push(
        { kind: 'box', box: box(x, y, CELL, CELL), radius: 0, colour: SKIPPED },
        text(
          `Skipped\n${cell.skipReason}`.trim(),
          box(x + GAP, y + GAP, CELL - 2 * GAP, CELL - 2 * GAP),
          28,
          false,
        ),
      );
    }
  }
  const whole = box(0, 0, width, height);
  return { size: { width: whole.width, height: whole.height }, quality: 88, pictures, marks };
}
