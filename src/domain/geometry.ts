import * as v from 'valibot';

const finite = v.pipe(v.number(), v.finite());
const positive = v.pipe(finite, v.gtValue(0));

export const pointSchema = v.object({ x: finite, y: finite });
export const rectSchema = v.object({ x: finite, y: finite, w: positive, h: positive });

export type Point = v.InferOutput<typeof pointSchema>;
/** A rectangle in fractions of the picture that holds it: 0 to 1 on both axes. */
export type Rect = v.InferOutput<typeof rectSchema>;

/** Whole pixels, or points on screen. */
export interface Size {
  width: number;
  height: number;
}

/** Maps (x, y) to (a·x + c·y + e, b·x + d·y + f), in the order that a canvas takes. */
export type Affine = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export const WHOLE: Rect = { x: 0, y: 0, w: 1, h: 1 };

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function aspectOf(size: Size): number {
  'worklet';
  return size.width / size.height;
}

export function centreOf(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.w / 2, y: rect.y + rect.h / 2 };
}

export function rectAround(centre: Point, w: number, h: number): Rect {
  'worklet';
  return { x: centre.x - w / 2, y: centre.y - h / 2, w, h };
}

export function contains(outer: Rect, inner: Rect, slack = 1e-6): boolean {
  return (
    inner.x >= outer.x - slack &&
    inner.y >= outer.y - slack &&
    inner.x + inner.w <= outer.x + outer.w + slack &&
    inner.y + inner.h <= outer.y + outer.h + slack
  );
}

/** The largest size of the given aspect that fits in `box`. */
export function fitInside(aspect: number, box: Size): Size {
  'worklet';
  const width = Math.min(box.width, box.height * aspect);
  return { width, height: width / aspect };
}

export function mapPoint([a, b, c, d, e, f]: Affine, { x, y }: Point): Point {
  'worklet';
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

/** The bounds of a rectangle after the mapping. */
export function mapRect(matrix: Affine, { x, y, w, h }: Rect): Rect {
  const [a, b, c, d] = matrix;
  return rectAround(
    mapPoint(matrix, { x: x + w / 2, y: y + h / 2 }),
    Math.abs(a) * w + Math.abs(c) * h,
    Math.abs(b) * w + Math.abs(d) * h,
  );
}

/** One mapping that applies the steps in the order given. */
export function chain(...steps: Affine[]): Affine {
  'worklet';
  return steps.reduce(([a, b, c, d, e, f], [g, h, i, j, k, l]) => [
    g * a + i * b,
    h * a + j * b,
    g * c + i * d,
    h * c + j * d,
    g * e + i * f + k,
    h * e + j * f + l,
  ]);
}

export function invert([a, b, c, d, e, f]: Affine): Affine {
  'worklet';
  const det = a * d - b * c;
  return [d / det, -b / det, -c / det, a / det, (c * f - d * e) / det, (b * e - a * f) / det];
}

/** Maps fractions of `rect` to fractions of the picture that holds it. */
export function outOf(rect: Rect): Affine {
  'worklet';
  return [rect.w, 0, 0, rect.h, rect.x, rect.y];
}
