import { centreOf, clamp, contains, type Point, type Rect, type Size } from './geometry';
import type { Measures, Part } from './measures';

/** Where the maker says that the product is, in fractions of the source. */
export interface Hints {
  tap?: Point | null;
  guide?: Rect | null;
}

/** A lighter part is dust or texture. */
const LEAST_WEIGHT = 14;
/** How heavy a part must be, against the main one, to be product wherever it lies. */
const COMPANION = { inside: 0.07, atEdge: 0.45, tapped: 0.4 };
/** How near a lighter part must lie, against the product's size: to be a hook, or maybe one. */
const NEAR = { hook: 0.035, doubt: 0.14 };
/** The room left for wire that could not be seen, against the product's size. */
const UNSEEN = { plain: 0.015, textured: 0.07 };

function union(boxes: Rect[]): Rect {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.w));
  const bottom = Math.max(...boxes.map((box) => box.y + box.h));
  return { x, y, w: right - x, h: bottom - y };
}

/** The distance between two boxes, in source pixels. */
function gap(a: Rect, b: Rect, { width, height }: Size): number {
  const x = Math.max(0, a.x - b.x - b.w, b.x - a.x - a.w);
  const y = Math.max(0, a.y - b.y - b.h, b.y - a.y - a.h);
  return Math.hypot(x * width, y * height);
}

function lengthOf(box: Rect, { width, height }: Size): number {
  return Math.max(box.w * width, box.h * height);
}

function grow(box: Rect, pixels: number, { width, height }: Size): Rect {
  const x = clamp(box.x - pixels / width, 0, 1);
  const y = clamp(box.y - pixels / height, 0, 1);
  const w = clamp(box.x + box.w + pixels / width, 0, 1) - x;
  return { x, y, w, h: clamp(box.y + box.h + pixels / height, 0, 1) - y };
}

function heaviest(parts: Part[], weigh: (part: Part) => number): Part | undefined {
  return [...parts].sort((a, b) => weigh(b) - weigh(a))[0];
}

/** The part under the tap, with its twin. */
function tappedParts(parts: Part[], tap: Point, source: Size): Part[] {
  const finger = 0.04 * Math.max(source.width, source.height);
  const under = parts.filter(({ box }) => gap(box, { ...tap, w: 0, h: 0 }, source) <= finger);
  const main = heaviest(under, ({ weight, box }) => weight / lengthOf(box, source));
  if (!main) return [];
  const length = lengthOf(main.box, source);
  const alike = (a: number, b: number): boolean => Math.min(a / b, b / a) >= COMPANION.tapped;
  return parts.filter(
    (part) =>
      part === main ||
      (alike(part.weight, main.weight) &&
        alike(lengthOf(part.box, source), length) &&
        (main.atEdge || !part.atEdge) &&
        gap(part.box, main.box, source) < 2 * length),
  );
}

function likelyParts(parts: Part[], guide: Hints['guide']): Part[] {
  // A guide only speaks against what runs out of the photo: half of a pair may lie outside it.
  const stray = ({ box, atEdge }: Part): boolean =>
    atEdge && !!guide && !contains(guide, { ...centreOf(box), w: 0, h: 0 });
  const weigh = (part: Part): number => part.weight * (stray(part) ? 0.1 : 1);
  const main = heaviest(parts, (part) => weigh(part) * (part.atEdge ? COMPANION.atEdge : 1));
  if (!main) return [];
  const inside = heaviest(parts, (part) => (part.atEdge ? 0 : part.weight))!;
  return parts.filter((part) =>
    part.atEdge
      ? part === main || weigh(part) >= COMPANION.atEdge * main.weight
      : part.weight >= COMPANION.inside * Math.max(inside.weight, main.weight / 3),
  );
}

/** Decides which parts are the product. Both boxes are null when it cannot tell. */
export function chooseSubject(
  { parts, plain }: { parts: Part[]; plain: boolean },
  source: Size,
  { tap, guide }: Hints = {},
): Pick<Measures, 'subject' | 'reach'> {
  const solid = parts.filter(({ weight }) => weight >= LEAST_WEIGHT);
  const tapped = tap ? tappedParts(solid, tap, source) : [];
  const chosen = tapped.length > 0 ? tapped : likelyParts(solid, guide);
  if (chosen.length === 0) return { subject: null, reach: null };

  const length = lengthOf(union(chosen.map(({ box }) => box)), source);
  const within = (share: number, of: Part[]): Part[] =>
    parts.filter(
      (part) =>
        of.includes(part) ||
        (!part.atEdge && of.some(({ box }) => gap(box, part.box, source) <= share * length)),
    );
  const product = within(NEAR.hook, chosen);
  const subject = union(product.map(({ box }) => box));
  if (subject.w > 0.97 && subject.h > 0.97) return { subject: null, reach: null };
  const doubtful = union(within(NEAR.doubt, product).map(({ box }) => box));
  const unseen = grow(subject, length * (plain ? UNSEEN.plain : UNSEEN.textured), source);
  return { subject, reach: union([doubtful, unseen]) };
}

/** The measures with the product chosen again under the maker's hints. */
export function withHints(measures: Measures, source: Size, hints: Hints): Measures {
  const { parts, backdrop } = measures;
  return { ...measures, ...chooseSubject({ parts, plain: backdrop.plain }, source, hints) };
}
