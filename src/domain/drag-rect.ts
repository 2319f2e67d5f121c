import { slideInside } from './crop';
import { centreOf, clamp, rectAround, type Point, type Rect } from './geometry';

const LEAST = 0.05;

/** Which way a corner lies from the centre. */
export interface Corner {
  x: -1 | 1;
  y: -1 | 1;
}

/** Moves one corner while the opposite one stays, inside the picture and to `shape` (`w / h`) if given. */
export function dragCorner(from: Rect, corner: Corner, by: Point, shape: number | null): Rect {
  'worklet';
  const roomX = corner.x > 0 ? 1 - from.x : from.x + from.w;
  const roomY = corner.y > 0 ? 1 - from.y : from.y + from.h;
  let w = clamp(from.w + corner.x * by.x, LEAST, roomX);
  let h = clamp(from.h + corner.y * by.y, LEAST, roomY);
  if (shape !== null) {
    w = Math.min((w + h * shape) / 2, roomX, roomY * shape);
    h = w / shape;
  }
  return {
    x: corner.x > 0 ? from.x : from.x + from.w - w,
    y: corner.y > 0 ? from.y : from.y + from.h - h,
    w,
    h,
  };
}

export function scaleRect(rect: Rect, factor: number): Rect {
  const held = clamp(factor, LEAST / Math.min(rect.w, rect.h), 1 / Math.max(rect.w, rect.h));
  return slideInside(rectAround(centreOf(rect), rect.w * held, rect.h * held));
}
