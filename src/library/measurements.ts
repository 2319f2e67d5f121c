import { sql } from 'kysely';
import { MEASURES_VERSION, type Measures } from '@/domain/measures';
import { withHints } from '@/domain/subject';
import { measurePhoto } from '@/imaging/measure/measure-photo';
import type { RenderOptions } from '@/imaging/types';
import type { Library } from './library';
import type { Candidate, Photo } from './model';
import { openOriginal } from './pictures';
import { fromJson, toJson } from './schema/json';

/** More than the photos of the largest drop that is usual, at about 3 KB each. */
const REMEMBERED = 1000;
const recent = new WeakMap<Library, Map<string, Promise<Measures>>>();

async function loadOrMeasure(
  library: Library,
  photo: Photo,
  options?: RenderOptions,
): Promise<Measures> {
  const { db, renderer } = library;
  const stored = await db
    .selectFrom('measurement')
    .select('data')
    .where('photoId', '=', photo.id)
    .where('version', '=', MEASURES_VERSION)
    .executeTakeFirst();
  if (stored) return fromJson<Measures>(stored.data);

  const measures = await library.hold([photo.path], async () =>
    measurePhoto(renderer, await openOriginal(library, photo), photo, options),
  );
  // Selected from the photo's row, which may have been deleted meanwhile.
  await sql`INSERT OR REPLACE INTO measurement (photoId, version, data)
    SELECT id, ${MEASURES_VERSION}, ${toJson(measures)} FROM photo WHERE id = ${photo.id}`.execute(
    db,
  );
  return measures;
}

/** A photo's measures, taken on first use. Never call it inside a transaction. */
export function measuresOf(
  library: Library,
  photo: Photo,
  options?: RenderOptions,
): Promise<Measures> {
  const known = recent.get(library) ?? new Map<string, Promise<Measures>>();
  recent.set(library, known);
  const measures =
    known.get(photo.id) ??
    loadOrMeasure(library, photo, options).catch((error: unknown) => {
      known.delete(photo.id);
      throw error;
    });
  // A map keeps the order of insertion, so the first key is the least recently used.
  known.delete(photo.id);
  known.set(photo.id, measures);
  if (known.size > REMEMBERED) known.delete(known.keys().next().value!);
  return measures;
}

/** A candidate's measures, with the product where the maker tapped it. */
export async function candidateMeasures(
  library: Library,
  { photo, hint }: Pick<Candidate, 'photo' | 'hint'>,
): Promise<Measures> {
  const measures = await measuresOf(library, photo);
  return hint ? withHints(measures, photo, { tap: hint }) : measures;
}

/** Measures every new photo in the background. Returns the way to stop. */
export function keepMeasuring(library: Library): () => void {
  const enqueue = (photos: Photo[]): void => {
    for (const photo of photos) {
      library.background.add((signal) => measuresOf(library, photo, { signal, background: true }));
    }
  };
  library.events.on('photosAdded', enqueue);
  return () => library.events.off('photosAdded', enqueue);
}
