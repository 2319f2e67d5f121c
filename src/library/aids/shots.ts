import pLimit from 'p-limit';
import type { Shot, Standard } from '@/domain/aids/shot';
import { ownCrop, type Framed } from '@/domain/crop';
import { NO_EDIT } from '@/domain/edit';
import { chain, mapRect, outOf, type Point, type Rect } from '@/domain/geometry';
import { withHints } from '@/domain/subject';
import { frameToSource } from '@/domain/turn';
import type { Library } from '../library';
import { measuresOf } from '../measurements';
import { framed, type Candidate, type Photo, type Slot } from '../model';

function guideOf({ guide }: Slot): Rect | null {
  return guide.type === 'rect' ? guide.rect : null;
}

async function measured(
  library: Library,
  slot: Slot,
  photo: Photo,
  view: Framed,
  tap: Point | null,
): Promise<Shot> {
  const measures = await measuresOf(library, photo);
  const rect = guideOf(slot);
  if (!rect && !tap) return { ...view, measures };
  // The guide was on screen while shooting, so it lies in the centred crop, whatever the crop now.
  const asShot = ownCrop({ ...view, edit: { ...view.edit, crop: null } });
  const guide = rect && mapRect(chain(outOf(asShot), frameToSource(photo, view.edit.turn)), rect);
  return { ...view, measures: withHints(measures, photo, { tap, guide }) };
}

export function shotOf(library: Library, slot: Slot, candidate: Candidate): Promise<Shot> {
  return measured(library, slot, candidate.photo, framed(slot, candidate), candidate.hint);
}

export async function standardOf(library: Library, slot: Slot): Promise<Standard> {
  const { reference: source, ratio } = slot;
  const reference =
    source &&
    (await measured(library, slot, source, { source, edit: NO_EDIT, viewRatio: ratio }, null));
  return { reference, guide: guideOf(slot) };
}

/** Works through items that may each need a photo decoded, as many at once as the host can. */
export function inLanes<T, R>(
  library: Library,
  items: T[],
  work: (item: T) => Promise<R>,
): Promise<R[]> {
  const limit = pLimit(library.renderer.lanes);
  return Promise.all(items.map((item) => limit(() => work(item))));
}
