import { ownCrop, type Framed } from '../crop';
import { invert, mapRect, outOf, type Rect } from '../geometry';
import type { Measures } from '../measures';
import { sourceToFrame } from '../turn';

/** A photo with its edit and what was measured on it. A reference is a shot with no edit. */
export interface Shot extends Framed {
  measures: Measures;
}

/** What a view's photos should look like. */
export interface Standard {
  reference: Shot | null;
  /** The placement guide's rectangle, in fractions of the picture. */
  guide: Rect | null;
}

/** Why an aid changed nothing, in the maker's words. */
export interface Unsure {
  unsure: string;
}

export function isUnsure<T extends object>(result: T | Unsure): result is Unsure {
  return 'unsure' in result;
}

/** Takes a box in fractions of the source to fractions of the frame. */
export function inFrame({ source, edit }: Framed, box: Rect): Rect {
  return mapRect(sourceToFrame(source, edit.turn), box);
}

/** The product's box in fractions of the cropped picture. It may reach past 0 to 1. */
export function subjectInPicture(shot: Shot): Rect | null {
  const { subject } = shot.measures;
  return subject && mapRect(invert(outOf(ownCrop(shot))), inFrame(shot, subject));
}
