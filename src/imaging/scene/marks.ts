import type { Point } from '@/domain/geometry';
import type { Box } from '@/domain/pixels';

/** A straight line with round ends. */
export interface LineMark {
  kind: 'line';
  from: Point;
  to: Point;
  width: number;
  colour: string;
}

export interface BoxMark {
  kind: 'box';
  box: Box;
  radius: number;
  colour: string;
}

/** Text in the system's font, centred in its box. It wraps, and ends in "…" when the box is full. */
export interface TextMark {
  kind: 'text';
  text: string;
  box: Box;
  fontSize: number;
  bold: boolean;
  colour: string;
}

/** Something drawn on top of a picture, in its pixels. Colours are `#rrggbb` or `#rrggbbaa`. */
export type Mark = LineMark | BoxMark | TextMark;

export const LINE_HEIGHT = 1.3;

export function maxLinesOf({ box, fontSize }: TextMark): number {
  'worklet';
  return Math.max(1, Math.floor(box.height / (fontSize * LINE_HEIGHT)));
}
