import pLimit from 'p-limit';
import { CancelledError, UnreadablePhotoError } from '@/domain/errors';
import { PHOTO_EXTENSIONS } from '@/domain/photo-format';
import type { IncomingFile } from '@/platform/files/types';
import type { Db } from './db';
import { newId, now } from './ids';
import type { Library } from './library';
import type { Photo } from './model';
import { pictureFile, type Picture } from './pictures';

export interface Arrival {
  file: IncomingFile;
  /**
   * The thumbnail to render before committing, which proves that the whole file decodes. The
   * camera's own files need no proof.
   */
  proof: ((photo: Photo) => Picture) | null;
  /** Inserts the row that uses the photo, and returns its id. */
  attach: (tx: Db, photo: Photo) => Promise<string>;
}

export interface Refusal {
  file: string;
  message: string;
}

export interface IngestOptions {
  signal?: AbortSignal;
  onProgress?: (done: number, total: number) => void;
}

export interface Ingested {
  /** The ids from `attach`, in the order given. */
  ids: string[];
  refused: Refusal[];
}

/**
 * Stores originals untouched, each in a transaction of its own. An unreadable file is refused and
 * the rest go on. Cancelling, or a full disk, keeps the photos that are already in.
 */
export async function ingestPhotos(
  library: Library,
  collectionId: string,
  arrivals: readonly Arrival[],
  { signal, onProgress }: IngestOptions = {},
): Promise<Ingested> {
  const failures: unknown[] = [];
  let done = 0;
  // One lane more than the renderer has keeps it busy while files are being written.
  const outcomes = await pLimit(library.renderer.lanes + 1).map(arrivals, async (arrival) => {
    try {
      if (signal?.aborted || failures.length > 0) return null;
      return await ingestOne(library, collectionId, arrival, signal);
    } catch (error) {
      if (error instanceof UnreadablePhotoError) {
        return { file: arrival.file.name, message: error.message };
      }
      if (!(error instanceof CancelledError)) failures.push(error);
      return null;
    } finally {
      arrival.file.discard();
      onProgress?.(++done, arrivals.length);
    }
  });
  if (failures.length > 0) throw failures[0];
  return {
    ids: outcomes.filter((outcome) => typeof outcome === 'string'),
    refused: outcomes.filter((outcome) => typeof outcome === 'object' && outcome !== null),
  };
}

async function ingestOne(
  library: Library,
  collectionId: string,
  { file, proof, attach }: Arrival,
  signal: AbortSignal | undefined,
): Promise<string> {
  const createdAt = now();
  const { format, width, height, takenAt } = await library.renderer.probe(file);
  const id = newId();
  const photo: Photo = {
    id,
    collectionId,
    path: library.pathFor('photos', `${id}.${PHOTO_EXTENSIONS[format]}`),
    cachePath: library.pathFor('cache', id),
    name: file.name,
    bytes: file.size,
    format,
    width,
    height,
    takenAt: takenAt === null ? null : Math.round(takenAt),
    createdAt,
  };
  const attachedId = await library.store(async (stage) => {
    await stage.reserve([photo.path, photo.cachePath]);
    await stage.write(photo.path, file);
    if (proof) await pictureFile(library, proof(photo), 'thumbnail', { signal });
    return library.write(async (tx) => {
      await tx.insertInto('photo').values(photo).execute();
      return attach(tx, photo);
    });
  });
  library.events.emit('photosAdded', [photo]);
  return attachedId;
}
